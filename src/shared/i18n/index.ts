export * from './createI18n';
export * from './formatters';
export * from './getErrorMessage';
export * from './language';
