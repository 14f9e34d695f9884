import { decodeWith, FrameError, u16Bytes, type Decoded } from './frame';

/** The Record Access Control Point, through which a device is asked for what it has stored. */
export const RACP = {
  opcode: { report: 1, countReply: 5, response: 6 },
  operator: { atLeast: 3, last: 6 },
  /** The time offset on a sensor, and the sequence number on a meter. */
  byPosition: 1,
  code: { success: 1, opcodeUnsupported: 2, operatorUnsupported: 4, noRecords: 6 },
} as const;

export type RacpReply = { requestOpcode: number; responseCode: number } | { count: number };

export function encodeReportFrom(position: number): Uint8Array {
  const { opcode, operator, byPosition } = RACP;
  return Uint8Array.of(opcode.report, operator.atLeast, byPosition, ...u16Bytes(position));
}

export function encodeReportLast(): Uint8Array {
  return Uint8Array.of(RACP.opcode.report, RACP.operator.last);
}

export function decodeRacpReply(bytes: Uint8Array): Decoded<RacpReply> {
  return decodeWith(bytes, (frame) => {
    const opcode = frame.u8();
    frame.u8();
    if (opcode === RACP.opcode.countReply) return { count: frame.u16() };
    if (opcode !== RACP.opcode.response) throw new FrameError('opcode');
    return { requestOpcode: frame.u8(), responseCode: frame.u8() };
  });
}
