import AsyncStorage from '@react-native-async-storage/async-storage';
import { serverNow } from '@/services/connection';
import { watchDoc } from '@/services/live';
import { createMapService } from './map-service';
import type { SavedTile, TileShelf } from './tile-cache';

const PREFIX = 'tile:';

// A full or unreadable store costs only the offline copy, so the live map carries on without it.
const shelf: TileShelf = {
  load: () =>
    AsyncStorage.getAllKeys()
      .then((keys) => AsyncStorage.multiGet(keys.filter((key) => key.startsWith(PREFIX))))
      .then((entries) =>
        entries.flatMap(([, text]) => (text ? (JSON.parse(text) as SavedTile) : [])),
      )
      .catch(() => []),
  put: (tile) =>
    void AsyncStorage.setItem(PREFIX + tile.id, JSON.stringify(tile)).catch(() => null),
  remove: (id) => void AsyncStorage.removeItem(PREFIX + id).catch(() => null),
};

export const mapService = createMapService({
  watch: (path, listener) => watchDoc(path, listener, 'publicStreamDb'),
  now: serverNow,
  shelf,
});
