export * from './audit';
export * from './labels';
export * from './reference';
export * from './remedies';
export * from './schemas';
export * from './stations';
export * from './totals';
export * from './views';
