export * from './amenities';
export * from './defaults';
export * from './model';
export * from './reports';
export * from './rules';
export * from './startable';
