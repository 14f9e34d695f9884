export * from './agree-key';
export * from './driver';
export * from './frames';
export * from './gatt';
export * from './keys';
export * from './messages';
