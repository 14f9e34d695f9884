import * as z from 'zod';

/** A list in which an item that fails its schema is left out, and costs no other item (S11). */
export function readableItems<T>(item: z.ZodType<T>): z.ZodType<T[]> {
  const whole = z.array(item);
  const keepReadable = (sent: unknown): unknown =>
    Array.isArray(sent) ? sent.filter((one) => item.safeParse(one).success) : sent;
  // The usual list is readable throughout, and is then parsed only once.
  return z.union([whole, z.preprocess(keepReadable, whole)]);
}

/** A field that counts as absent if it fails its schema. */
export function readableOrAbsent<T>(field: z.ZodType<T>): z.ZodOptional<z.ZodType<T | undefined>> {
  return z
    .preprocess((sent) => (field.safeParse(sent).success ? sent : undefined), field.optional())
    .optional();
}
