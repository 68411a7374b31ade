export * from './entries';
export * from './station-index';
