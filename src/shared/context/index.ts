export * from './account';
export * from './createRequiredContext';
export * from './now';
export * from './preferences';
export * from './records';
export * from './services';
export * from './settings';
export * from './userSession';
