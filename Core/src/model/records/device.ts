import * as z from 'zod';
import { timeSchema } from './fields';

export const deviceSchema = z.object({
  kind: z.enum(['patch', 'sensor', 'meter']),
  serial: z.string().min(1).max(64),
  pairedAt: timeSchema,
  expiresAt: timeSchema.optional(),
  reservoirUnits: z.number().min(0).optional(),
  state: z.enum(['pairing', 'active', 'disconnected', 'expired', 'removed']),
  removedAt: timeSchema.optional(),
});
export type Device = z.infer<typeof deviceSchema>;
export type DeviceKind = Device['kind'];
