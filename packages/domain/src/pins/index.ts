export * from './build';
export * from './filter';
export type * from './model';
export * from './sort';
