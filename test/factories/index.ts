export * from './account';
export * from './mutations';
export * from './records';
