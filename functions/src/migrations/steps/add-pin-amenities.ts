import { modes } from '@urjapath/domain/stations';
import { decodeTile, encodeTile, outlineId } from '@urjapath/domain/tiles';
import { stations } from '../../stations/records';
import { tiles, type StoredTile } from '../../tiles/records';
import type { MigrationStep } from '../step';

/** Release 1.0.0 stored pins without amenities. A listed station has none to add. */
export const addPinAmenities: MigrationStep<StoredTile> = {
  id: 'add-pin-amenities',
  collection: tiles,
  pageSize: 5,
  async migrate(work, document) {
    if (modes.some((mode) => document.id === outlineId(mode))) return;
    const tile = decodeTile(document.content);
    const pins = await Promise.all(
      tile.pins.map(async (pin) => {
        if (pin.listed || pin.amenities.length > 0) return pin;
        const station = await work.getUnlocked(stations, pin.id);
        return station?.amenities.length ? { ...pin, amenities: station.amenities } : pin;
      }),
    );
    if (pins.every((pin, index) => pin === tile.pins[index])) return;
    work.put(tiles, { ...document, content: encodeTile({ ...tile, pins }), writtenAt: work.now });
  },
};
