export * from './fit';
export * from './model';
export * from './presets';
export * from './schema';
export * from './typed';
