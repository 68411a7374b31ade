export * from './help-search';
export * from './tickets';
