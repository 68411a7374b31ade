export * from './amounts';
export * from './bank';
export * from './claims';
export * from './model';
export * from './platform';
export * from './statements';
export * from './withholding';
