import * as z from 'zod';
import { simulatedSchema, timeSchema } from './fields';

const trendSchema = z.enum(['up2', 'up', 'flat', 'down', 'down2']);
export type Trend = z.infer<typeof trendSchema>;

export const glucoseSchema = z.object({
  /** As the device sent it, so it can lie outside the range that is shown as a number. */
  valueMgdl: z.number().int().min(0).max(2000),
  trend: trendSchema,
  /** The source gave no rate of change, so `trend` says nothing and no arrow is shown. */
  trendUnknown: z.boolean().optional(),
  source: z.enum(['sensor', 'meter', 'manual']),
  takenAt: timeSchema,
  /** Why its device says not to rely on it. It is shown and can alarm, but is never dosed from. */
  flag: z.enum(['calibration', 'temperature']).optional(),
  /** It may be much older than `takenAt` says. It can raise an alarm, but is never fresh (A6). */
  ageUnsure: z.boolean().optional(),
  simulated: simulatedSchema,
});
export type GlucoseReading = z.infer<typeof glucoseSchema>;
