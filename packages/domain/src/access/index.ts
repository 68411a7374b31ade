export * from './appointments';
export * from './scope';
