export * from './purchase';
