// Everything that searches on the phone, the town list included. It loads when first wanted.
export { searchPlaces } from '@urjapath/domain/places';
export {
  buildShard,
  getSearchEntry,
  parseQuery,
  rankAreas,
  shouldStationsLead,
  StationIndex,
} from '@urjapath/domain/search';
