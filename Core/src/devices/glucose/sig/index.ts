export * from './cgm';
export { appendCrc, dateTimeBytes, e2eCrc, hasBit, u16Bytes, type Decoded } from './frame';
export * from './gatt';
export * from './meter';
export * from './racp';
