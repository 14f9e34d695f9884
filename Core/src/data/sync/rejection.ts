import type { RejectionCode } from '../../model';

const WHY: Record<RejectionCode, string> = {
  invalid: 'The server could not read this entry.',
  timeOutOfRange: 'The date of this entry is wrong, so the server did not take it.',
  notDeletable: 'This came from a device, so it cannot be deleted.',
  idTaken: 'The server holds a different entry in its place.',
  conflict: 'This entry was changed on another phone at the same moment.',
  simulated: 'This is simulated, and this account uses a real device.',
  accountFull: 'This account is full. Tell whoever runs your server.',
};

/** A record's `rejected` mark, in a patient's words. */
export function describeRejection(rejected: string): string {
  const why = Object.hasOwn(WHY, rejected) ? WHY[rejected as RejectionCode] : WHY.invalid;
  return `${why} It is saved on this phone only.`;
}
