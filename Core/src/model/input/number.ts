import { accept, refuse, type Outcome } from '../live';

const DECIMAL = /^(\d{0,6})(?:[.,](\d{0,6}))?$/;
const THOUSANDS = /^[1-9]\d{0,2}[.,]\d{3}$/;

export function isBlank(text: string): boolean {
  return text.trim() === '';
}

/** Reads a number as typed, with a point or a comma. Anything that could mean two things is refused. */
export function parseNumber(text: string): Outcome<number> {
  const trimmed = text.trim();
  if (trimmed === '') return refuse('Enter a number.');
  const [, whole = '', fraction = ''] = DECIMAL.exec(trimmed) ?? [];
  if (whole + fraction === '') return refuse('Use digits and at most one decimal mark.');
  if (THOUSANDS.test(trimmed)) {
    return refuse(`“${trimmed}” could mean thousands. Use at most two decimals.`);
  }
  return accept(Number(`0${whole}.${fraction}0`));
}
