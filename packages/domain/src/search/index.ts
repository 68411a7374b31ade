export * from './entries';
export * from './keywords';
export * from './rank';
export * from './station-index';
