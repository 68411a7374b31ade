import { planTrip } from '@urjapath/domain/planner';
import { parseRoadFile, roadsFrom } from '@urjapath/functions/roads/file';
import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import {
  atlasOf,
  car,
  geojson,
  highway,
  planOf,
  road,
  tripTo,
  type Km,
} from '../../../../test/support/trips/builders';

const read = (file: string | Uint8Array) => roadsFrom(parseRoadFile(Buffer.from(file)));
const legTo = (end: Km, ...roads: object[]) =>
  planOf(planTrip(atlasOf(roads, []), tripTo(end), car)).end.leg;
const text = JSON.stringify(geojson(highway([0, 0], [50, 0])));

test('roads are split where they cross', () => {
  const cross = [highway([0, 0], [100, 0]), highway([50, -50], [50, 50])];
  expect(roadsFrom(geojson(...cross)).rows).toHaveLength(4);
  expect(legTo([50, 50], ...cross).km).toBeCloseTo(100, 0);
});

test('the pieces and both sides of one road become one edge', () => {
  const pieces = [0, 10, 20].flatMap((x) => [
    highway([x, 0], [x + 10, 0]),
    highway([x + 10, 0.03], [x, 0.03]),
  ]);
  expect(roadsFrom(geojson(...pieces)).rows).toHaveLength(1);
});

test('a small hole is bridged, as an estimate', () => {
  const leg = legTo([100, 0], highway([0, 0], [48, 0]), highway([52, 0], [100, 0]));
  expect(leg.estimatedKm).toBeCloseTo(5.2, 1);
});

test('a longer expressway beats a shorter district road', () => {
  const district = road({ class: 'district' }, [0, 0], [100, 0]);
  const expressway = road({ class: 'expressway' }, [0, 0], [50, 40], [100, 0]);
  expect(legTo([100, 0], district, expressway).km).toBeGreaterThan(125);
});

test('every feature is used or counted as skipped, and OpenStreetMap is credited', () => {
  const line: Km[] = [
    [0, 0],
    [9, 0],
  ];
  const file = geojson(
    road({ highway: ' Motorway_link ' }, ...line),
    road({ highway: 'footway' }, ...line),
    road({ highway: 'construction' }, ...line),
    road({ class: 'nh', status: 'planned' }, ...line),
    {
      properties: { class: 'nh' },
      geometry: {
        type: 'LineString',
        coordinates: [
          [15, 75],
          [15, 76],
        ],
      },
    },
    { geometry: { type: 'Point', coordinates: [75, 15] } },
    null,
  );
  expect(roadsFrom(file)).toMatchObject({
    roads: 1,
    skipped: { not_a_main_road: 2, not_open: 1, bad_position: 1, not_a_line: 2 },
    credit: '© OpenStreetMap contributors, ODbL',
  });
  expect(roadsFrom({ ...file, attribution: 'Surveyors' }).credit).toBe('Surveyors');
});

test('gzip and a byte order mark change nothing', () => {
  expect(read(gzipSync(`\uFEFF${text}`))).toEqual(read(text));
});

test.each([
  ['', /not GeoJSON/],
  ['[]', /not a GeoJSON FeatureCollection/],
  ['{"features":[]}', /no open main roads/],
  [text.replaceAll('75', '8350000'), /longitude first/],
  [gzipSync(text).subarray(0, 40), /damaged or incomplete/],
])('bad file %# is refused with its cause', (file, cause) => {
  expect(() => read(file)).toThrow(cause);
});
