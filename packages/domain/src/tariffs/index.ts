export { chargeBill, estimateBill } from './bill';
export * from './cost';
export * from './explain';
export * from './forecast';
export * from './model';
export * from './pick';
export { readTariff } from './read';
export * from './summary';
export * from './usage';
