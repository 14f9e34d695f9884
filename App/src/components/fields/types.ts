import type { FieldProps } from './Field';

export interface DateTimeFieldProps extends FieldProps {
  mode: 'date' | 'datetime';
  valueMs: number;
  onChange: (atMs: number) => void;
  /** A guide for the picker. Core still checks the value. */
  maxMs?: number;
}

export interface SliderProps {
  label: string;
  /** The value as it is read out, such as "120%". */
  valueText: string;
  value: number;
  min: number;
  max: number;
  step: number;
  onChange: (value: number) => void;
}
