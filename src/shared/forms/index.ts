export * from './FormTextField';
export * from './inputSchemas';
export * from './pickEditedFields';
export * from './translateIssue';
export * from './useDiscardGuard';
export * from './useZodForm';
