import type { Fault } from './steps';

type Damage = Extract<Fault, { do: 'damagedSlot' }>;

/** A string, a number or a boolean after a field's name. */
const FIELD_VALUE = /(?<=":)("[^"]*"|-?[\d.]+|true|false)/g;

/** Cuts one stored slot short, or gives one of its fields the wrong type. Gives the slot's key. */
export function damageSlot(
  stored: Map<string, string>,
  { ofPump, slot, place, cutShort }: Damage,
): string {
  const slots = [...stored.keys()].filter((key) => key.includes('/slot/'));
  const pumpSlots = slots.filter((key) => key.includes('/slot/pump'));
  const keys = ofPump && pumpSlots.length > 0 ? pumpSlots : slots;
  const key = keys[slot % keys.length] ?? '';
  const text = stored.get(key) ?? '';
  const values = [...text.matchAll(FIELD_VALUE)];
  const value = cutShort ? undefined : values[place % values.length];
  stored.set(
    key,
    value
      ? `${text.slice(0, value.index)}[null]${text.slice(value.index + value[0].length)}`
      : text.slice(0, place % text.length),
  );
  return key;
}
