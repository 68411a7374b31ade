export * from './funding';
export * from './holds';
export * from './model';
export * from './rules';
