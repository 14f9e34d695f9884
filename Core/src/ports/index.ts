export * from './alert-channel';
export * from './backend';
export type * from './clock';
export type * from './notifier';
export type * from './radio';
export type * from './random';
export type * from './storage';
