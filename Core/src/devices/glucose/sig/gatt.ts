import type { Characteristic } from '../../../ports';

function sigUuid(short: string): string {
  return `0000${short}-0000-1000-8000-00805f9b34fb`;
}

function sigCharacteristic(service: string, short: string): Characteristic {
  return { service, uuid: sigUuid(short) };
}

export const CGM_SERVICE = sigUuid('181f');
export const CGM_MEASUREMENT = sigCharacteristic(CGM_SERVICE, '2aa7');
export const CGM_FEATURE = sigCharacteristic(CGM_SERVICE, '2aa8');
export const CGM_STATUS = sigCharacteristic(CGM_SERVICE, '2aa9');
export const CGM_SESSION_START = sigCharacteristic(CGM_SERVICE, '2aaa');
export const CGM_RECORDS = sigCharacteristic(CGM_SERVICE, '2a52');

export const METER_SERVICE = sigUuid('1808');
export const METER_MEASUREMENT = sigCharacteristic(METER_SERVICE, '2a18');
export const METER_FEATURE = sigCharacteristic(METER_SERVICE, '2a51');
export const METER_RECORDS = sigCharacteristic(METER_SERVICE, '2a52');

/** A meter may lack any of these three. Some give their time in the Glucose service itself. */
export const METER_CONTEXT = sigCharacteristic(METER_SERVICE, '2a34');
export const METER_DATE_TIME = sigCharacteristic(METER_SERVICE, '2a08');
export const CURRENT_TIME = sigCharacteristic(sigUuid('1805'), '2a2b');
