import { searchLocalities } from '@urjapath/domain/localities';
import { modes } from '@urjapath/domain/stations';
import { MINUTE } from '@urjapath/domain/time';
import type { Feature } from '../core/feature';
import { currentIndex } from './reader';
import { writeSearchIndex } from './writer';

/** The index follows the map, so whatever changes a pin, a feed, an import or staff, changes it too. */
export const stationSearch: Feature = {
  handlers: {
    'search.stations': async ({ server }, { text, mode, near }) =>
      (await currentIndex(server, mode)).search(text, near),
    async 'search.localities'({ server }, { text, near }) {
      const indexes = await Promise.all(modes.map((mode) => currentIndex(server, mode)));
      return searchLocalities(indexes, text, near);
    },
  },
  jobs: [{ name: 'search', every: MINUTE, run: writeSearchIndex }],
};
