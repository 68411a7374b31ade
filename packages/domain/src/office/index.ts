export { remedyByKind, type Remedy } from '../message-codes';
export * from './audit';
export * from './date-range';
export * from './labels';
export * from './reference';
export * from './schemas';
export * from './stations';
export * from './totals';
export * from './views';
