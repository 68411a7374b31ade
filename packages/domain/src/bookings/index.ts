export * from './counter';
export * from './model';
export * from './quote';
export * from './slots';
export * from './terms';
export * from './trouble';
