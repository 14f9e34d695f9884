import type { ReactNode } from 'react';
import type { SliderProps } from './types';

export function Slider({ label, valueText, onChange, ...range }: SliderProps): ReactNode {
  return (
    <input
      type="range"
      aria-label={label}
      aria-valuetext={valueText}
      className="h-11 w-full accent-accent-ink scheme-light-dark"
      onChange={({ target }) => onChange(target.valueAsNumber)}
      {...range}
    />
  );
}
