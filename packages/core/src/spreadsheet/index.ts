export * from './formatCellNumber';
export * from './headers';
export * from './protocol';
export * from './vocabulary';
