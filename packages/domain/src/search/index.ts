export * from './entries';
export * from './keywords';
export * from './localities';
export * from './rank';
export * from './station-index';
