export * from './funding';
export * from './model';
export * from './rules';
