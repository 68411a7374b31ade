import { MINUTE } from '@urjapath/domain/time';
import type { Feature } from '../core/feature';
import { sitesChanged } from '../tiles/sites';
import { currentIndex } from './reader';
import { queueChanges, writeSearchIndex } from './writer';

/** The index follows the map, so whatever changes a pin, a feed, an import or staff, changes it too. */
export const stationSearch: Feature = {
  handlers: {
    'search.stations': async ({ server }, { text, mode, near }) =>
      (await currentIndex(server, mode)).search(text, near),
  },
  listeners: [
    sitesChanged.listen((work, { layer, changes }) => queueChanges(work, layer, changes)),
  ],
  jobs: [{ name: 'search', every: MINUTE, run: writeSearchIndex }],
};
