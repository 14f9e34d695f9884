import * as z from 'zod';

/** A list in which an item that fails its schema is left out, and costs no other item (S11). */
export function readableItems<T>(item: z.ZodType<T>): z.ZodType<T[]> {
  return z.array(z.unknown()).transform((items) =>
    items.flatMap((sent) => {
      const parsed = item.safeParse(sent);
      return parsed.success ? [parsed.data] : [];
    }),
  );
}

/** A field that counts as absent if it fails its schema. */
export function readableOrAbsent<T>(field: z.ZodType<T>): z.ZodCatch<z.ZodOptional<z.ZodType<T>>> {
  return field.optional().catch(undefined);
}
