export * from './location';
export * from './plugs';
export * from './source';
