import type { Characteristic } from '../../ports';

const uuid = (index: number): string => `8f3d000${index}-52c4-4b6e-9a17-6c0e7d41b2a9`;

export const PATCH_SERVICE = uuid(1);
/** The phone writes here. */
export const PATCH_REQUESTS: Characteristic = { service: PATCH_SERVICE, uuid: uuid(2) };
/** The patch notifies here. */
export const PATCH_REPORTS: Characteristic = { service: PATCH_SERVICE, uuid: uuid(3) };
/** The protocol's version. Only a bonded phone may read it, so reading it makes the phone bond. */
export const PATCH_VERSION: Characteristic = { service: PATCH_SERVICE, uuid: uuid(4) };
