import type { Bounds } from '@urjapath/domain/geo';
import type { Feature, FeatureCollection, Geometry } from 'geojson';

// No street data is at hand offline. A bent lattice, the same at every visit, gives close views a
// sense of scale and movement, and the map's credit line says that it is schematic.

export const STREETS_FROM_ZOOM = 10;
const LANES_FROM_ZOOM = 12;
const BLOCK_DEGREES = 0.003;
const BLOCKS_PER_ROAD = 6;

function corner(x: number, y: number): number[] {
  const east =
    x + 1.6 * Math.sin(y / 7 + x / 19) + 0.9 * Math.sin(x / 2.3) + 0.3 * Math.sin(y / 1.7 + x / 3);
  const north =
    y + 1.6 * Math.sin(x / 8 - y / 17) + 0.9 * Math.sin(y / 2.7) + 0.3 * Math.sin(x / 1.9 - y / 3);
  return [east * BLOCK_DEGREES, north * BLOCK_DEGREES];
}

/** From 0 to 1, fixed for each block. */
const luck = (x: number, y: number) =>
  Math.abs(Math.sin(x * 12.9898 + y * 78.233) * 43758.5453) % 1;

export function streetsIn({ south, west, north, east }: Bounds, zoom: number): FeatureCollection {
  const features: Feature[] = [];
  const add = (sort: string, geometry: Geometry) =>
    features.push({ type: 'Feature', geometry, properties: { sort } });
  const step = zoom >= LANES_FROM_ZOOM ? 1 : BLOCKS_PER_ROAD;
  // Half a view more on each side, so that a pan finds streets already drawn.
  function blocks(from: number, to: number): number[] {
    const [first, count] = [
      (1.5 * from - 0.5 * to) / BLOCK_DEGREES,
      (2 * (to - from)) / BLOCK_DEGREES,
    ];
    const length = zoom < STREETS_FROM_ZOOM ? 0 : count / step + 8;
    return Array.from({ length }, (_, index) => (Math.floor(first / step) + index - 4) * step);
  }
  for (const x of blocks(west, east)) {
    for (const y of blocks(south, north)) {
      const [here, right, up] = [corner(x, y), corner(x + step, y), corner(x, y + step)];
      for (const [across, to] of [
        [y, right],
        [x, up],
      ] as const) {
        const sort = across % BLOCKS_PER_ROAD === 0 ? 'road' : 'lane';
        if (sort === 'road' || luck(x + across, y) > 0.2)
          add(sort, { type: 'LineString', coordinates: [here, to] });
      }
      if (step === 1 && luck(x, y) < 0.05) {
        add('park', {
          type: 'Polygon',
          coordinates: [[here, right, corner(x + 1, y + 1), up, here]],
        });
      }
    }
  }
  return { type: 'FeatureCollection', features };
}
