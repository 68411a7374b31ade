import type { Position } from '../geo';

// Over a few kilometres the earth is flat enough, and flat sums are many times quicker.

export const KM_PER_DEGREE = 111.195;

/** How wide a degree of longitude is, in degrees of latitude. */
export const narrowing = (lat: number) => Math.cos((lat * Math.PI) / 180);

export function boxAround({ lat, lng }: Position, km: number) {
  const high = km / KM_PER_DEGREE;
  const wide = high / narrowing(lat);
  return [lng - wide, lat - high, lng + wide, lat + high] as const;
}

/** How far along a segment, from 0 to 1, it comes nearest to (0, 0). */
export function nearestShare(x: number, y: number, dx: number, dy: number): number {
  return Math.min(1, Math.max(0, -(x * dx + y * dy) / (dx * dx + dy * dy || 1)));
}

/** Douglas and Peucker's method: drops the points that move a line by less than the tolerance. */
export function simplify<Point extends Position>(points: Point[], toleranceKm: number): Point[] {
  const kept = new Set([0, points.length - 1]);
  const spans: [number, number][] = [[0, points.length - 1]];
  for (const [first, last] of spans) {
    const [start, end] = [points[first], points[last]];
    if (!start || !end) continue;
    const scale = narrowing(start.lat);
    const dx = (end.lng - start.lng) * scale;
    const dy = end.lat - start.lat;
    let farthest = -1;
    let most = (toleranceKm / KM_PER_DEGREE) ** 2;
    for (let at = first + 1; at < last; at++) {
      const { lat, lng } = points[at] ?? start;
      const x = (start.lng - lng) * scale;
      const y = start.lat - lat;
      const share = nearestShare(x, y, dx, dy);
      const away = (x + share * dx) ** 2 + (y + share * dy) ** 2;
      if (away <= most) continue;
      farthest = at;
      most = away;
    }
    if (farthest < 0) continue;
    kept.add(farthest);
    spans.push([first, farthest], [farthest, last]);
  }
  return points.filter((_, at) => kept.has(at));
}
