import { bytesToHex } from '@noble/hashes/utils.js';
import * as z from 'zod';
import { LIMITS, type Range } from '../limits';
import type { Random } from '../random';

export const timeSchema = z.iso.datetime({
  offset: true,
  error: 'Use an ISO 8601 time with its zone, such as 2026-06-01T12:00:00Z.',
});

export const idSchema = z.string().min(LIMITS.idLength.min).max(LIMITS.idLength.max);

export const nameSchema = z
  .string()
  .trim()
  .min(LIMITS.nameLength.min, 'Enter a name.')
  .max(LIMITS.nameLength.max, `Use at most ${LIMITS.nameLength.max} characters.`);

export const simulatedSchema = z.boolean().optional();

export function numberWithin(range: Range): z.ZodNumber {
  return z.number().min(range.min).max(range.max);
}

export function newId(random: Random): string {
  return bytesToHex(random.bytes(10));
}

export function isSimulatedSerial(serial: string): boolean {
  return serial.startsWith('SIM-');
}
