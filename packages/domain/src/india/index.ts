import { contains, type Bounds, type Position } from '../geo';

/**
 * A loose fence around the mainland, as longitude and latitude, clockwise from Kutch. It is drawn
 * wide, to catch mistyped positions without losing a border town. It is no border and is never shown.
 */
const FENCE = `
  67.9,23.6 68.6,24.5 70.6,24.7 69.9,25.9 69.2,27 70.3,28.3 71.7,28.2 73.1,30.1 73.8,30.6
  74.42,31.1 74.44,31.9 74.55,32.5 73.4,33 73.2,34.6 72.3,35.9 73.6,37.1 75.5,37.2 78,35.8
  79.5,36.2 80.6,35.5 79.4,33.6 79.8,32.5 79,31.8 81.2,30.3 80.6,29.7 80.3,28.95 81.9,28
  83.4,27.6 84.3,27.65 85.1,27 86.2,26.8 87.9,26.6 87.9,28 88.9,28.3 89.1,27.1 90.5,27.05
  91.8,27 91.4,27.9 92.6,28.3 94.5,29.5 96.3,29.6 97.6,28.3 97.3,26.9 96.1,27 95.3,26.4
  94.9,25 94.3,23.6 93.6,23.8 93.3,22 92.5,21.7 92.1,23.4 91.7,22.75 91.2,23 91.05,23.9
  91.5,24.35 92.1,24.7 92.05,25 89.7,25.1 89.6,25.85 88.6,26.1 88.45,25.9 89.15,25.3 88.5,24.8
  88.35,24.55 88.85,24.3 89.2,21.4 87.5,21.2 86.8,19.9 85.2,19.1 82.7,17 82.4,16.2 80.5,15.3
  80.6,13.2 80.1,11.6 80.05,10.2 79.4,9.7 79.6,9 78.5,8.7 77.6,7.8 76.3,8.7 74.4,12.9 72.9,16.6
  72.4,20.3 70.8,20.45 68.7,22.1`
  .trim()
  .split(/\s+/)
  .map((corner) => corner.split(',').map(Number) as [lng: number, lat: number]);

const LAKSHADWEEP: Bounds = { south: 8, west: 71.6, north: 12.5, east: 74 };
const ANDAMAN_AND_NICOBAR: Bounds = { south: 6.6, west: 92.1, north: 13.8, east: 94.4 };

export function liesInIndia(position: Position): boolean {
  if (contains(LAKSHADWEEP, position) || contains(ANDAMAN_AND_NICOBAR, position)) return true;
  const { lat, lng } = position;
  const crossedGoingEast = FENCE.filter(([x1, y1], corner) => {
    const [x2, y2] = FENCE[(corner + 1) % FENCE.length] ?? [x1, y1];
    return y1 > lat !== y2 > lat && lng < x1 + ((x2 - x1) * (lat - y1)) / (y2 - y1);
  });
  return crossedGoingEast.length % 2 === 1;
}
