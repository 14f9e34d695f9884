import { RACP, u16Bytes } from '@companion/core';

const LARGEST_MANTISSA = 2045;

/** `value` × 10^`exponent` as an SFLOAT, with the profile's words for what is no number. */
export function sfloatBytes(value: number, exponent = 0): number[] {
  if (Number.isNaN(value)) return u16Bytes(0x07ff);
  if (Math.abs(value) > LARGEST_MANTISSA) return u16Bytes(value > 0 ? 0x07fe : 0x0802);
  return u16Bytes((exponent << 12) | (Math.round(value) & 0x0fff));
}

/** What a request to the Record Access Control Point selects, and the response that ends it. */
export function selectRecords<T extends { position: number }>(
  request: Uint8Array,
  records: T[],
): { selected: T[]; response: Uint8Array } {
  const [opcode = 0, operator, filter, low = 0, high = 0] = request;
  const answer = (code: number, selected: T[] = []): { selected: T[]; response: Uint8Array } => ({
    selected,
    response: Uint8Array.of(RACP.opcode.response, 0, opcode, code),
  });
  if (opcode !== RACP.opcode.report) return answer(RACP.code.opcodeUnsupported);
  const isLast = operator === RACP.operator.last;
  const isFrom =
    operator === RACP.operator.atLeast && filter === RACP.byPosition && request.length === 5;
  if (!isLast && !isFrom) return answer(RACP.code.operatorUnsupported);
  const selected = isLast
    ? records.slice(-1)
    : records.filter(({ position }) => position >= low + high * 256);
  return answer(selected.length > 0 ? RACP.code.success : RACP.code.noRecords, selected);
}
