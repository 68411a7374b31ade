export * from './forecast';
export type * from './model';
export * from './progress';
export * from './replan';
export * from './route';
export * from './rules';
export * from './watch';
