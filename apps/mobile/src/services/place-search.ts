import { buildGazetteer, searchPlaces, type FoundPlace } from '@urjapath/domain/places';
import { backend } from './backend';
import { cacheResult } from './cache-result';

export type PlaceSearch = (text: string) => FoundPlace[];

/** Reads and indexes the town list on the first call. */
export const loadPlaceSearch = cacheResult(async (): Promise<PlaceSearch> => {
  const gazetteer = buildGazetteer(await backend().adapters.assets.readTownList());
  return (text) => searchPlaces(gazetteer, text);
});
