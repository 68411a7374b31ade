export type * from './model';
export * from './rules';
