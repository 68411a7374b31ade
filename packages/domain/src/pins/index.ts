export * from './build';
export * from './filter';
export type * from './model';
export { tariffOf } from './price';
export * from './sort';
