export interface Position {
  lat: number;
  lng: number;
}

const EARTH_RADIUS_KM = 6371.0088;
const RADIANS = Math.PI / 180;

/** Great-circle distance. */
export function distanceKm(from: Position, to: Position): number {
  const chord =
    Math.sin(((to.lat - from.lat) * RADIANS) / 2) ** 2 +
    Math.cos(from.lat * RADIANS) *
      Math.cos(to.lat * RADIANS) *
      Math.sin(((to.lng - from.lng) * RADIANS) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(chord));
}

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

export function contains(bounds: Bounds, { lat, lng }: Position): boolean {
  return lat >= bounds.south && lat <= bounds.north && lng >= bounds.west && lng <= bounds.east;
}

export function overlaps(a: Bounds, b: Bounds): boolean {
  return a.south <= b.north && b.south <= a.north && a.west <= b.east && b.west <= a.east;
}

export function centreOf(bounds: Bounds): Position {
  return { lat: (bounds.south + bounds.north) / 2, lng: (bounds.west + bounds.east) / 2 };
}

/** The smallest box around one or more positions. */
export function boundsOf(positions: Position[]): Bounds {
  return positions.reduce(
    (box, { lat, lng }) => ({
      south: Math.min(box.south, lat),
      west: Math.min(box.west, lng),
      north: Math.max(box.north, lat),
      east: Math.max(box.east, lng),
    }),
    { south: 90, west: 180, north: -90, east: -180 },
  );
}

export function getBoundsAround({ lat, lng }: Position, radiusKm: number): Bounds {
  const latSpan = radiusKm / (EARTH_RADIUS_KM * RADIANS);
  const lngSpan = latSpan / Math.cos(lat * RADIANS);
  return { south: lat - latSpan, west: lng - lngSpan, north: lat + latSpan, east: lng + lngSpan };
}

/** Zero inside the box. */
export function distanceToBoundsKm(from: Position, bounds: Bounds): number {
  return distanceKm(from, {
    lat: Math.min(Math.max(from.lat, bounds.south), bounds.north),
    lng: Math.min(Math.max(from.lng, bounds.west), bounds.east),
  });
}

/** To about a metre. */
export function roundPosition({ lat, lng }: Position): Position {
  return { lat: Math.round(lat * 1e5) / 1e5, lng: Math.round(lng * 1e5) / 1e5 };
}

export function weightedCentre(points: (Position & { count: number })[]): Position {
  const total = points.reduce((sum, point) => sum + point.count, 0);
  const mean = (axis: keyof Position) =>
    points.reduce((sum, point) => sum + point[axis] * point.count, 0) / total;
  return { lat: mean('lat'), lng: mean('lng') };
}
