import { buildShard, getSearchEntry } from '@urjapath/domain/search';
import { modeOf } from '@urjapath/domain/stations';
import { newId } from '../../core/ids';
import { packShard, searchIndexes, searchShards, unpackShard } from '../../search/records';
import { layerPins } from '../../tiles/pins';
import type { MigrationStep } from '../step';

/** Copies each station's plugs and fuels from its pin to its search entry. */
export const addSearchSupplies: MigrationStep<{ id: string; content: Uint8Array }> = {
  id: 'search-supplies',
  collection: searchShards,
  pageSize: 1,
  async migrate(work, { id, content }) {
    const { entries } = unpackShard(content);
    const outdated = entries.find((entry) => !entry.supplies);
    if (!outdated) return;
    const mode = modeOf(outdated.kind);
    const pins = new Map((await layerPins(work.server.db, mode)).map((pin) => [pin.id, pin]));
    const updated = entries.map((entry) => {
      const pin = pins.get(entry.id);
      return { ...entry, supplies: pin ? getSearchEntry(pin).supplies : [] };
    });
    work.put(searchShards, { id, content: packShard(buildShard(updated)) });
    work.merge(searchIndexes, mode, { versions: { [id]: newId() } });
  },
};
