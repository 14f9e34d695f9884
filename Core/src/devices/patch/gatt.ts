import type { Characteristic } from '../../ports';

export const PATCH_SERVICE = '8f3d0001-52c4-4b6e-9a17-6c0e7d41b2a9';

/** The phone writes here. */
export const PATCH_REQUESTS: Characteristic = {
  service: PATCH_SERVICE,
  uuid: '8f3d0002-52c4-4b6e-9a17-6c0e7d41b2a9',
};

/** The patch notifies here. */
export const PATCH_REPORTS: Characteristic = {
  service: PATCH_SERVICE,
  uuid: '8f3d0003-52c4-4b6e-9a17-6c0e7d41b2a9',
};

/** The protocol's version. Only a bonded phone may read it, so reading it makes the phone bond. */
export const PATCH_VERSION: Characteristic = {
  service: PATCH_SERVICE,
  uuid: '8f3d0004-52c4-4b6e-9a17-6c0e7d41b2a9',
};
