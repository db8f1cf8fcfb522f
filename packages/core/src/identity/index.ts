export * from './appleSignIn';
export * from './passwords';
