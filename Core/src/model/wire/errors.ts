import * as z from 'zod';

export const errorReplySchema = z.object({ error: z.string() });

/** False for an account that the server merely lacks, as after a restore from a backup (S12). */
export const deletedReplySchema = z.object({ deleted: z.boolean() });
