/** A little-endian unsigned integer of that many bytes, one byte naming a choice, or a list of u16. */
type Field = 1 | 2 | 4 | readonly string[] | { readonly count: number };

type ValueOf<F> = F extends number ? number : F extends readonly (infer S)[] ? S : number[];

/** Kinds of message, each a code byte followed by its fields in the order written. */
export type Layouts = Record<string, { code: number; fields: Record<string, Field> }>;

export type MessageOf<L extends Layouts> = {
  [K in keyof L]: { kind: K } & {
    -readonly [F in keyof L[K]['fields']]: ValueOf<L[K]['fields'][F]>;
  };
}[keyof L];

export interface Codec<Message> {
  /** Throws on a value that its field cannot hold, so nothing is ever truncated into another dose. */
  encode(messages: Message[]): Uint8Array;
  /** Undefined unless the bytes are exactly a run of whole messages. */
  decode(bytes: Uint8Array): Message[] | undefined;
}

function writeUint(out: number[], value: unknown, width: number): void {
  if (typeof value !== 'number' || !Number.isInteger(value) || value < 0 || value >= 256 ** width) {
    throw new RangeError(`A field of ${width} bytes cannot hold this value`);
  }
  for (let byte = 0; byte < width; byte++) out.push((value >>> (8 * byte)) & 0xff);
}

function writeField(out: number[], field: Field, value: unknown): void {
  if (typeof field === 'number') return writeUint(out, value, field);
  if (!('count' in field)) return writeUint(out, field.indexOf(value as string), 1);
  for (let index = 0; index < field.count; index++) writeUint(out, (value as unknown[])[index], 2);
}

export function createCodec<L extends Layouts>(layouts: L): Codec<MessageOf<L>> {
  const kinds = Object.entries(layouts).map(([kind, { code, fields }]) => ({
    kind,
    code,
    fields: Object.entries(fields),
  }));

  return {
    encode(messages) {
      const out: number[] = [];
      for (const message of messages as Record<string, unknown>[]) {
        const layout = kinds.find(({ kind }) => kind === message.kind);
        writeUint(out, layout?.code, 1);
        for (const [name, field] of layout?.fields ?? []) writeField(out, field, message[name]);
      }
      return new Uint8Array(out);
    },

    decode(bytes) {
      let offset = 0;
      const readUint = (width: number): number => {
        let value = 0;
        for (let byte = 0; byte < width; byte++) value += (bytes[offset++] ?? 0) * 256 ** byte;
        return value;
      };
      const readField = (field: Field): unknown => {
        if (typeof field === 'number') return readUint(field);
        if (!('count' in field)) return field[readUint(1)];
        return Array.from({ length: field.count }, () => readUint(2));
      };

      const messages: Record<string, unknown>[] = [];
      while (offset < bytes.length) {
        const code = readUint(1);
        const layout = kinds.find((candidate) => candidate.code === code);
        if (!layout) return undefined;
        const message: Record<string, unknown> = { kind: layout.kind };
        for (const [name, field] of layout.fields) {
          message[name] = readField(field);
          if (message[name] === undefined) return undefined;
        }
        messages.push(message);
      }
      return offset === bytes.length ? (messages as MessageOf<L>[]) : undefined;
    },
  };
}
