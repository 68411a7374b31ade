import { pinOf } from '@urjapath/domain/pins';
import { mapPolicy } from '@urjapath/domain/policy';
import { EMPTY_OUTLINE, outlineId, tileId } from '@urjapath/domain/tiles';
import { afterEach, beforeAll, beforeEach, expect, it, vi } from 'vitest';
import { createMapService, type MapSources } from '@/services/map/map-service';
import type { SavedTile } from '@/services/map/tile-cache';
import { listedSpiral } from '../../../../../test/support/stations';
import { Layer, put } from '../../../../../test/support/tile-layer';

type Listener = Parameters<MapSources['watch']>[1];

const layer = new Layer();
const around = (lat: number, lng: number, half: number) => ({
  south: lat - half,
  north: lat + half,
  west: lng - half,
  east: lng + half,
});
const town = around(13.2, 77.8, 0.1);

function getTile(id: string) {
  const key = id.slice(tileId('electric', '').length);
  return {
    id,
    content: id === outlineId('electric') ? layer.outlineText : layer.contents.get(key)!,
  };
}

function answer(id: string, listener: Listener) {
  listener.onData(getTile(id));
}

async function launch(saved = new Map<string, SavedTile>(), server = answer) {
  const open = new Map<string, Listener>();
  const reads: string[] = [];
  const service = createMapService({
    now: Date.now,
    shelf: {
      load: async () => [...saved.values()],
      put: (tile) => saved.set(tile.id, tile),
      remove: (id) => saved.delete(id),
    },
    watch(path, listener) {
      const id = path.replace('tiles/', '');
      reads.push(id);
      open.set(id, listener);
      void Promise.resolve().then(() => server(id, listener));
      return () => open.delete(id);
    },
  });
  await service.restored;
  return { service, saved, open, reads };
}

beforeAll(
  async () => void (await layer.apply(listedSpiral(8000).map((facts) => put(pinOf(facts, 0))))),
);
beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

it('reads nothing on going back to a view, and stops listening some time after the map is left', async () => {
  const { service, reads, open } = await launch();
  const first = await service.load('electric', town);
  await service.load('electric', around(20, 80, 15));
  reads.length = 0;
  expect(await service.load('electric', town)).toEqual(first);
  expect(reads).toEqual([]);
  service.hide();
  vi.advanceTimersByTime(mapPolicy.watchAfterLeaving);
  expect(open.size).toBe(0);
});

it('shows a changed tile without being asked', async () => {
  const { service, open } = await launch();
  const [pin] = (await service.load('electric', town)).pins;
  await layer.apply([put({ ...pin!, reliability: 88 })]);
  [...open].forEach(([id, listener]) => answer(id, listener));
  expect(service.current().pins.find(({ id }) => id === pin!.id)?.reliability).toBe(88);
});

it.each<[string, typeof answer]>([
  ['fails', (_id, listener) => listener.onDrop()],
  ['finds nothing', (_id, listener) => listener.onData(null)],
  [
    'has an empty layer',
    (id, listener) =>
      listener.onData(id === outlineId('electric') ? { id, content: EMPTY_OUTLINE } : null),
  ],
])(
  'shows saved stations at once after a restart, and keeps them when the server %s',
  async (_name, server) => {
    const before = await launch();
    const { pins } = await before.service.load('electric', town);
    expect(pins.length).toBeGreaterThan(0);

    const { service, saved } = await launch(new Map(before.saved), server);
    const loading = service.load('electric', town);
    expect(service.current()).toMatchObject({ state: 'loading', pins });
    await vi.advanceTimersByTimeAsync(1000);
    expect(await loading).toMatchObject({ state: 'stale', pins });
    expect(saved).toEqual(before.saved);
  },
);

it('keeps its saved tiles and its listeners within their caps', async () => {
  const { service, saved, open, reads } = await launch();
  for (const { station } of listedSpiral(150))
    await service.load('electric', around(station.lat, station.lng, 0.05));
  expect(new Set(reads).size).toBeGreaterThan(saved.size);
  expect([...saved.values()].map(({ content }) => content).join('').length).toBeLessThanOrEqual(
    mapPolicy.savedTileChars,
  );
  expect(saved.has(outlineId('electric'))).toBe(true);
  expect(open.size).toBeLessThanOrEqual(mapPolicy.watchedTiles);
});

it('asks for nothing while offline, and catches up afterwards', async () => {
  const { service, open } = await launch();
  const { pins } = await service.load('electric', town);
  service.setOnline(false);
  expect(await service.load('electric', town)).toMatchObject({ state: 'stale', pins });
  expect(open.size).toBe(0);
  service.setOnline(true);
  expect(await service.load('electric', town)).toMatchObject({ state: 'live', pins });
});

const readTile = async (path: string) => getTile(path.replace('tiles/', ''));

it('shows prefetched stations before any listener opens', async () => {
  const { service, reads } = await launch();
  await service.prefetch('electric', Promise.resolve(town), readTile);
  service.showSaved('electric', town);
  const { pins } = service.current();
  expect(reads).toEqual([]);
  expect(pins).toEqual((await service.load('electric', town)).pins);
});

it('keeps a listener’s tile when an older prefetch arrives after it', async () => {
  const { service, saved } = await launch();
  await service.prefetch('electric', Promise.resolve(town), async () => {
    await service.load('electric', town);
    return { id: outlineId('electric'), content: 'older' };
  });
  expect(saved.get(outlineId('electric'))?.content).toBe(layer.outlineText);
});

it('loads through listeners after a failed prefetch', async () => {
  const { service } = await launch();
  await service.prefetch('electric', Promise.resolve(town), () =>
    Promise.reject(new Error('offline')),
  );
  expect((await service.load('electric', town)).pins).not.toEqual([]);
});
