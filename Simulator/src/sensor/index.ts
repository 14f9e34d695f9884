export * from './sensor';
export * from './synthetic-day';
