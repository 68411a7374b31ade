export * from './counter';
export * from './fill-code';
export * from './model';
export * from './moves';
export * from './quote';
export * from './slots';
export * from './terms';
export * from './trouble';
