export * from './auto-stop';
export * from './holds';
export * from './meter';
export * from './model';
export * from './pace';
export * from './prepaid';
export * from './schedule';
export * from './session';
