export * from './ratios';
