import * as z from 'zod';

/** The terms of a suggestion, and the settings it was made under. */
export const calculationSchema = z.object({
  carbsU: z.number(),
  correctionU: z.number(),
  activeU: z.number(),
  carbRatio: z.number(),
  sensitivity: z.number(),
  targetHigh: z.number(),
});
export type Calculation = z.infer<typeof calculationSchema>;
