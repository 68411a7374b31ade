export { findHeader, likeliestHeader, listFields } from './columns';
export * from './model';
export { partnerFinder } from './partners';
export { readPosition } from './position';
export * from './problems';
export { readTables } from './read';
export { listedStation } from './station';
