export * from './location';
export * from './plugs';
export * from './report';
export * from './source';
