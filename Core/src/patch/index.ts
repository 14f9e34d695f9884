export * from './gatt';
