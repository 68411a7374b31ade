export * from './occupancy';
export * from './visits';
export * from './watches';
