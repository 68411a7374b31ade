export * from './cdrs';
export * from './commands';
export * from './keys';
export * from './sessions';
export * from '../ocpi-values';
