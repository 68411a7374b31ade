export * from './read';
export * from './settle';
