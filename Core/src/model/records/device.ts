import * as z from 'zod';
import { timeSchema } from './fields';

export const deviceSchema = z.object({
  kind: z.enum(['patch', 'sensor', 'meter']),
  serial: z.string().min(1).max(64),
  pairedAt: timeSchema,
  expiresAt: timeSchema.optional(),
  reservoirUnits: z.number().min(0).optional(),
  state: z.enum(['pairing', 'active', 'disconnected', 'expired', 'removed']),
  /** A patch only: when its phone last heard it, kept to within ten minutes (A8). */
  lastHeardAt: timeSchema.optional(),
  /** A patch only: why it has stopped delivering. */
  condition: z.enum(['occluded', 'empty', 'expired', 'stopped']).optional(),
  removedAt: timeSchema.optional(),
});
export type Device = z.infer<typeof deviceSchema>;
export type DeviceKind = Device['kind'];
