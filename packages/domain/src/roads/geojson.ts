import { z } from 'zod';
import { contains, type Bounds, type Position } from '../geo';
import type { RoadKind, RoadLine } from './model';

const AROUND_INDIA: Bounds = { south: 5, west: 66, north: 38, east: 99 };
const OSM_CREDIT = '© OpenStreetMap contributors, ODbL';

/** Values of `class`, and of OpenStreetMap's `highway` as India's mappers use it. */
const KINDS = new Map<string, RoadKind>([
  ['expressway', 'expressway'],
  ['motorway', 'expressway'],
  ['nh', 'national'],
  ['trunk', 'national'],
  ['sh', 'state'],
  ['primary', 'state'],
  ['district', 'district'],
  ['local', 'district'],
  ['secondary', 'district'],
  ['tertiary', 'district'],
]);

const word = z.string().trim().toLowerCase().catch('');
const collectionSchema = z.object({
  features: z.array(z.unknown()),
  attribution: z.string().trim().catch(''),
});
const featureSchema = z.object({
  properties: z.object({ class: word, highway: word, status: word }).nullish(),
  geometry: z.object({
    type: z.enum(['LineString', 'MultiLineString']),
    coordinates: z.array(z.unknown()),
  }),
});

export type RoadSkip = 'not_a_line' | 'not_a_main_road' | 'not_open' | 'bad_position';

export interface RoadFile {
  lines: RoadLine[];
  credit: string | null;
  /** Features that were used. */
  roads: number;
  skipped: Partial<Record<RoadSkip, number>>;
}

function readPoints(coordinates: unknown): Position[] | null {
  if (!Array.isArray(coordinates) || coordinates.length < 2) return null;
  const points: Position[] = [];
  for (const pair of coordinates) {
    const [lng, lat]: unknown[] = Array.isArray(pair) ? pair : [];
    if (typeof lat !== 'number' || typeof lng !== 'number') return null;
    points.push({ lat, lng });
  }
  return points.every((point) => contains(AROUND_INDIA, point)) ? points : null;
}

function readFeature(feature: unknown): RoadSkip | { lines: RoadLine[]; fromOsm: boolean } {
  const { data } = featureSchema.safeParse(feature);
  if (!data) return 'not_a_line';
  const { properties: tags, geometry } = data;
  const kind = tags && (KINDS.get(tags.highway.replace(/_link$/, '')) ?? KINDS.get(tags.class));
  if (!kind) return 'not_a_main_road';
  if (tags.status && tags.status !== 'operational') return 'not_open';
  const parts = geometry.type === 'LineString' ? [geometry.coordinates] : geometry.coordinates;
  const lines = parts.map(readPoints).flatMap((points) => (points ? { kind, points } : []));
  return lines.length > 0 ? { lines, fromOsm: tags.highway !== '' } : 'bad_position';
}

/** The open main roads of a FeatureCollection, or null if it is not one. */
export function readRoadFile(json: unknown): RoadFile | null {
  const { data } = collectionSchema.safeParse(json);
  if (!data) return null;
  const file: RoadFile = { lines: [], credit: data.attribution || null, roads: 0, skipped: {} };
  for (const feature of data.features) {
    const road = readFeature(feature);
    if (typeof road === 'string') {
      file.skipped[road] = (file.skipped[road] ?? 0) + 1;
      continue;
    }
    file.roads++;
    for (const line of road.lines) file.lines.push(line);
    if (road.fromOsm) file.credit ??= OSM_CREDIT;
  }
  return file;
}
