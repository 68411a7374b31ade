export { sampleNetworks, syntheticNetwork } from './charging';
export { showcase } from './showcase';
export type { WorldSize } from './sites';
