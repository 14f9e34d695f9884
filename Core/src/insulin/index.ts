export * from './basal';
export * from './calculator';
export * from './pairing';
export * from './pump';
