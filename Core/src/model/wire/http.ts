import * as z from 'zod';

export const errorReplySchema = z.object({ error: z.string() });

/** False for an account that the server merely lacks, as after a restore from a backup (S12). */
export const deletedReplySchema = z.object({ deleted: z.boolean() });

/**
 * The server's date in milliseconds, on each reply to a good token. A proxy or a Wi-Fi sign-in page
 * sends a `Date` header of its own, but never this one.
 */
export const SERVER_TIME_HEADER = 'companion-time';
