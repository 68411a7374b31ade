// Everything that searches on the phone, the town list included. It loads when first wanted.
export { searchPlaces } from '@urjapath/domain/places';
export {
  buildShard,
  entryOf,
  parseQuery,
  rankAreas,
  shouldStationsLead,
  StationIndex,
} from '@urjapath/domain/search';
