import * as z from 'zod';

export const errorReplySchema = z.object({ error: z.string() });
