export * from './holds';
export * from './meter';
export * from './model';
export * from './prepaid';
