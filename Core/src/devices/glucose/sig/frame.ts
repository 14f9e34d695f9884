import crc16kermit from 'crc/calculators/crc16kermit';

/** A decoder never throws: a frame that it cannot trust comes back as an error. */
export type Decoded<T> = { ok: true; value: T } | { ok: false; error: FrameFlaw };

type FrameFlaw = 'length' | 'crc' | 'opcode';

export class FrameError extends Error {
  constructor(readonly flaw: FrameFlaw) {
    super(`Bad frame: ${flaw}`);
  }
}

const SFLOAT_SPECIALS: Record<number, number> = {
  0x07fe: Infinity,
  0x07ff: NaN,
  0x0800: NaN,
  0x0801: NaN,
  0x0802: -Infinity,
};

/** CRC-16/MCRF4XX, which is KERMIT started from 0xFFFF. */
export function e2eCrc(bytes: Uint8Array): number {
  return crc16kermit(bytes, 0xffff);
}

export function appendCrc(bytes: readonly number[]): Uint8Array {
  return Uint8Array.of(...bytes, ...u16Bytes(e2eCrc(Uint8Array.from(bytes))));
}

export function u16Bytes(value: number): number[] {
  return [value & 0xff, (value >> 8) & 0xff];
}

/** `localMs` is a zoneless time, counted as if it were UTC. */
export function dateTimeBytes(localMs: number): number[] {
  const at = new Date(localMs);
  const time = [at.getUTCHours(), at.getUTCMinutes(), at.getUTCSeconds()];
  return [...u16Bytes(at.getUTCFullYear()), at.getUTCMonth() + 1, at.getUTCDate(), ...time];
}

export function hasBit(bits: number, bit: number): boolean {
  return ((bits >> bit) & 1) === 1;
}

/** Reads little-endian fields in turn, and throws a `FrameError` past the end. */
export class FrameReader {
  private at = 0;

  constructor(private readonly bytes: Uint8Array) {}

  get left(): number {
    return this.bytes.length - this.at;
  }

  u8(): number {
    const byte = this.bytes[this.at];
    if (byte === undefined) throw new FrameError('length');
    this.at += 1;
    return byte;
  }

  s8(): number {
    return (this.u8() << 24) >> 24;
  }

  u16(): number {
    return this.u8() | (this.u8() << 8);
  }

  s16(): number {
    return (this.u16() << 16) >> 16;
  }

  u24(): number {
    return this.u16() | (this.u8() << 16);
  }

  sfloat(): number {
    const word = this.u16();
    // Built from its decimal form, so that 1234e-2 is the nearest number to 12.34.
    return SFLOAT_SPECIALS[word] ?? Number(`${(word << 20) >> 20}e${(word << 16) >> 28}`);
  }

  /** A zoneless time, counted as if it were UTC. Undefined when the device does not know it. */
  dateTime(): number | undefined {
    const [year, month, day] = [this.u16(), this.u8(), this.u8()];
    const localMs = Date.UTC(year, month - 1, day, this.u8(), this.u8(), this.u8());
    return year === 0 || month === 0 || day === 0 ? undefined : localMs;
  }

  /** Takes what is left as the CRC of all before it, and says whether there was one. */
  endWithCrc(required: boolean): boolean {
    if (this.left === 0 && !required) return false;
    if (this.left !== 2) throw new FrameError(this.left === 0 ? 'crc' : 'length');
    if (e2eCrc(this.bytes.subarray(0, this.at)) !== this.u16()) throw new FrameError('crc');
    return true;
  }
}

export function decodeWith<T>(bytes: Uint8Array, read: (frame: FrameReader) => T): Decoded<T> {
  try {
    return { ok: true, value: read(new FrameReader(bytes)) };
  } catch (error) {
    if (error instanceof FrameError) return { ok: false, error: error.flaw };
    throw error;
  }
}
