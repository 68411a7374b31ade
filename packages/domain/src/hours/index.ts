export * from './open';
export * from './week';
