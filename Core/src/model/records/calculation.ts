import * as z from 'zod';
import { glucoseUnitSchema } from './accounts';
import { hoursSchema } from './carb-ratio';

/**
 * The terms of a suggestion, and the figures that it was worked out from. Those are the figures
 * that the patient saw: in mmol/L, each is the printed one times 18, so it need not be whole.
 */
export const calculationSchema = z.object({
  carbsU: z.number(),
  correctionU: z.number(),
  /** All that was subtracted, `injectedU` and `unconfirmedU` included. */
  activeU: z.number(),
  /** The part of `activeU` that was given by pen or syringe. */
  injectedU: z.number().optional(),
  /** The part of `activeU` that a removed patch may or may not have given. */
  unconfirmedU: z.number().optional(),
  carbRatio: z.number(),
  /** The hours of the patch's day for which that ratio held. Absent if it held all day. */
  carbRatioHours: hoursSchema.optional(),
  sensitivity: z.number(),
  targetHigh: z.number(),
  /** The bolus's own `glucoseMgdl` where absent. */
  glucoseMgdl: z.number().optional(),
  /** The patient typed the glucose into the form. */
  glucoseTyped: z.boolean().optional(),
  /** The unit that the figures were printed in: mg/dL where absent. */
  glucoseUnit: glucoseUnitSchema.optional(),
});
export type Calculation = z.infer<typeof calculationSchema>;
