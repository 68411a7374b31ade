export * from './build';
export * from './filter';
export type * from './model';
export * from './newer';
export { priceAt, tariffOf } from './price';
export * from './sort';
