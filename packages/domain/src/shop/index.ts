export * from './cart';
export * from './model';
export * from './schemas';
