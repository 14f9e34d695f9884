export * from './alert-channel';
export * from './backend';
export type * from './notifier';
export type * from './radio';
export type * from './screen-lock';
export type * from './sound';
export type * from './storage';
