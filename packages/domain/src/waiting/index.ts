export * from './occupancy';
export * from './visits';
export {
  getChargerTarget,
  getTargetFilter,
  getTargetKey,
  isTargetAvailable,
  watchTargetSchema,
  type StationWatch,
  type WatchTarget,
} from './watches';
