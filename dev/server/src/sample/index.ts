export { sampleNetworks, syntheticNetwork } from './charging';
export { joinNetwork, seedWorld, visitStaffedStations } from './seed';
export { showcase } from './showcase';
export { staffedShowcase } from './staffed';
