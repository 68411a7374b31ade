export * from './fault-kinds';
export * from './help-search';
export * from './tickets';
