export * from './fit';
export * from './model';
export * from './schema';
