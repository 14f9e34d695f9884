const KB = 1024;
const MB = 1024 * KB;

/** What one client can make the server hold or do. Each is far above any real use. */
export const SERVER_LIMITS = {
  /** Any request but an upload or a list of receipts. */
  bodyBytes: 16 * KB,
  /** A list of receipts, and any message on a socket. */
  receiptBytes: 256 * KB,
  /** Opening brackets, so objects and lists. A thousand of the largest records have 51,000. */
  bracketsPerBody: 60_000,
  /** Bodies that have begun to arrive and are not answered yet. */
  pendingBytesPerAccount: 16 * MB,
  pendingBytes: 48 * MB,
  waitingRequestsPerAccount: 200,
  waitingSignIns: 500,
  /** Fields and list items in one record, at any depth. The largest basal program has 160. */
  valuesPerRecord: 300,
  /** In any list of a record. The server keeps an alarm's `seenBy` and `receivedBy` to this too. */
  itemsPerList: 50,
  /** With a point of its trace for each minute, a status takes about a third of this. */
  statusBytes: 32 * KB,
  /** One account's records, as JSON. Five-minute readings would fill it in over 30 years. */
  accountBytes: 1024 * MB,
  historyRecords: 10_000,
  historyBytes: 4 * MB,
  /** Of one patient's alarms, so many of the newest can wait for a phone that is away. */
  waitingAlarms: 10_000,
  signInsPerAccount: 100,
  socketsPerAccount: 20,
  socketsWithoutHello: 1000,
  /** Active shares and open invites together. */
  sharesPerPatient: 20,
  invitesPerDay: 50,
  endedSharesKept: 200,
  patientsPerCaregiver: 100,
} as const;
