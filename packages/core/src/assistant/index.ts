export * from './actions';
export * from './redaction/redactContactData';
export * from './request';
export * from './response';
