import { contains } from '@urjapath/domain/geo';
import { sumBy } from '@urjapath/domain/groups';
import { matchPins, noFilter, pinOf, type Pin } from '@urjapath/domain/pins';
import { mapPolicy } from '@urjapath/domain/policy';
import { fuels, plugs } from '@urjapath/domain/stations';
import { arrange, countIn, pathOf, planView } from '@urjapath/domain/tiles';
import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import { listedFacts, listedSpiral, stationFacts } from '../../../../test/support/stations';
import { Layer, put, remove } from '../../../../test/support/tile-layer';

const between = (min: number, max: number) =>
  fc.integer({ min: min * 1e4, max: max * 1e4 }).map((n) => n / 1e4);
const byId = (pins: Iterable<Pin>) => [...pins].sort((a, b) => a.id.localeCompare(b.id));

const anyPin = fc
  .record({
    id: fc.nat(250).map(String),
    lat: fc.oneof(between(8, 35), between(28, 29)),
    lng: fc.oneof(between(68, 97), between(77, 78)),
    listedChargers: fc.array(
      fc.record({
        standards: fc.subarray([...plugs], { minLength: 1, maxLength: 2 }),
        powerKw: fc.option(fc.nat(150)),
        count: fc.constant(1),
      }),
      { maxLength: 3 },
    ),
  })
  .map((fields) => pinOf(listedFacts(fields), 0));

it('holds each station once, and counts it in clusters as the filter would, through any adds, moves and removals', async () => {
  const round = fc.uniqueArray(fc.tuple(anyPin, fc.nat(4)), {
    selector: ([pin]) => pin.id,
    maxLength: 200,
    size: 'max',
  });
  const anyFilter = fc.record({
    plugs: fc.subarray([...plugs], { maxLength: 3 }),
    minPowerKw: fc.constantFrom(0, ...mapPolicy.powerSteps),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(round, { maxLength: 4 }), anyFilter, async (rounds, wanted) => {
      const layer = new Layer();
      const expected = new Map<string, Pin>();
      for (const changes of rounds) {
        const edits = changes.flatMap(([pin, stays]) => {
          const before = expected.get(pin.id);
          if (stays) expected.set(pin.id, pin);
          else expected.delete(pin.id);
          const left = before && (!stays || pathOf(before) !== pathOf(pin));
          return [...(stays ? [put(pin)] : []), ...(left ? [remove(before)] : [])];
        });
        await layer.apply(edits);
        expect(await layer.apply(edits)).toEqual([]);
      }
      const keys = [...layer.outline.keys()];
      expect(keys.sort()).toEqual([...layer.contents.keys()].sort());
      expect(byId(keys.flatMap((key) => layer.tile(key).pins))).toEqual(byId(expected.values()));
      const filter = { ...noFilter, ...wanted };
      for (const key of keys.filter((each) => layer.outline.get(each) === 'branch')) {
        const beneath = [...expected.values()].filter((pin) => pathOf(pin).startsWith(key));
        expect(sumBy(layer.tile(key).cells, (cell) => countIn(cell, filter))).toBe(
          matchPins(beneath, filter, 0).length,
        );
      }
      await layer.apply([...expected.values()].map(remove));
      expect([layer.contents.size, layer.outline.size]).toEqual([0, 0]);
    }),
    { seed: 5, numRuns: 25 },
  );
});

it('counts clusters by fuel', async () => {
  const layer = new Layer();
  const pins = listedSpiral(200).map(({ station }, index) => {
    const offer = {
      fuel: fuels[index % 4]!,
      pricePerUnit: null,
      unit: 'kg',
      available: true,
      updatedAt: 0,
    } as const;
    return pinOf(listedFacts({ ...station, listedChargers: [], fuels: [offer] }), 0);
  });
  await layer.apply(pins.map(put));
  expect(
    sumBy(layer.tile('').cells, (cell) => countIn(cell, { ...noFilter, fuels: ['cng', 'h2'] })),
  ).toBe(100);
});

it('keeps a tile small when a feed puts thousands of stations on one spot', async () => {
  const layer = new Layer();
  const pin = pinOf(listedFacts({ lat: 0, lng: 0 }), 0);
  await layer.apply(Array.from({ length: 6000 }, (_, index) => put({ ...pin, id: String(index) })));
  expect(layer.contents.get(pathOf(pin))!.length).toBeLessThan(100_000);
});

describe('a layer of 5,000 stations', () => {
  const layer = new Layer();
  const pins = [...listedSpiral(4999), stationFacts()].map((facts) => pinOf(facts, 0));
  beforeAll(async () => void (await layer.apply(pins.map(put))));

  it('reads and writes one tile for a change of status', async () => {
    layer.reads = 0;
    const written = await layer.apply([put(pinOf(stationFacts({}, [{ status: 'charging' }]), 0))]);
    expect([layer.reads, written.length]).toEqual([1, 1]);
  });

  it('covers each station of any view once, within the budget of reads', () => {
    const { outline } = layer;
    const paths = pins.map(pathOf);
    fc.assert(
      fc.property(between(12, 14), between(77, 78), between(-9, 5), (lat, lng, scale) => {
        const half = 2 ** scale;
        const view = {
          south: lat - 2 * half,
          north: lat + 2 * half,
          west: lng - half,
          east: lng + half,
        };
        const { drawn, all } = planView(outline, view);
        expect(all.length).toBeLessThanOrEqual(mapPolicy.tilesPerView);
        const inView = paths.filter((_, index) => contains(view, pins[index]!));
        expect(
          inView.filter((path) => drawn.filter((key) => path.startsWith(key)).length !== 1),
        ).toEqual([]);
      }),
      { seed: 5, numRuns: 100 },
    );
  });

  it('loses no station when overlapping pins join, and parts them all at street level', () => {
    const matches = matchPins(
      pins.filter((_, index) => index % 20 === 0),
      noFilter,
      0,
    );
    for (const zoom of [3, 7, 11]) {
      const { single, clusters } = arrange(matches, [], noFilter, zoom);
      expect(single.length + sumBy(clusters, ({ count }) => count)).toBe(matches.length);
    }
    expect(arrange(matches, [], noFilter, 15).clusters).toEqual([]);
  });
});

describe('a city of listed sites with one partner station', () => {
  const view = { south: 12.7, west: 77.4, north: 13.2, east: 77.8 };
  const listedPins = listedSpiral(3000).map((facts) => pinOf(facts, 0));
  const partnerPin = pinOf(stationFacts({ lat: 13.05, lng: 77.65 }), 0);

  function listLoadedIds(layer: Layer): string[] {
    return planView(layer.outline, view).all.flatMap((key) =>
      layer.tile(key).pins.map(({ id }) => id),
    );
  }

  it("loads the partner's pin although its part of the view is clustered", async () => {
    const layer = new Layer();
    await layer.apply([...listedPins, { ...partnerPin, listed: true }].map(put));
    expect(listLoadedIds(layer)).not.toContain(partnerPin.id);

    await layer.apply([put(partnerPin)]);
    expect(listLoadedIds(layer)).toContain(partnerPin.id);
  });

  it('marks a cluster as usable only if it holds a usable station', () => {
    const getUsability = (pins: Pin[]) =>
      arrange(matchPins(pins, noFilter, 0), [], noFilter, 5).clusters.map(
        ({ isUsable }) => isUsable,
      );
    expect(getUsability(listedPins.slice(0, 10))).toEqual([false]);
    expect(getUsability([...listedPins.slice(0, 10), partnerPin])).toEqual([true]);
  });
});
