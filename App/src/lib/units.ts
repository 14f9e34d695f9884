import { glucoseUnitSchema } from '@companion/core';

export const GLUCOSE_UNIT_OPTIONS = glucoseUnitSchema.options.map((unit) => ({
  value: unit,
  label: unit,
}));
