export * from './bill';
export * from './rupees';
