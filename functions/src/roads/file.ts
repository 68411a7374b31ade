import { roadPolicy } from '@urjapath/domain/policy';
import {
  buildRoads,
  edgeRow,
  readRoadFile,
  type EdgeRow,
  type RoadFile,
} from '@urjapath/domain/roads';
import { gunzipSync } from 'node:zlib';

const MEGABYTE = 1024 * 1024;
const USE_FEWER = 'Export fewer kinds of road, or a smaller area.';

export interface BuiltRoads extends Omit<RoadFile, 'lines'> {
  rows: EdgeRow[];
}

/** Reads GeoJSON, gzipped or not. Only the command line imports roads, so errors are sentences. */
export function parseRoadFile(file: Uint8Array): unknown {
  try {
    const gzipped = file[0] === 0x1f && file[1] === 0x8b;
    const maxOutputLength = roadPolicy.maxUnzippedMb * MEGABYTE;
    return JSON.parse(
      new TextDecoder().decode(gzipped ? gunzipSync(file, { maxOutputLength }) : file),
    );
  } catch (cause) {
    throw new Error(whyUnreadable(cause), { cause });
  }
}

function whyUnreadable(cause: unknown): string {
  if (cause instanceof SyntaxError) return `The file is not GeoJSON in UTF-8 (${cause.message}).`;
  return cause instanceof RangeError
    ? `The file unzips to over ${roadPolicy.maxUnzippedMb} MB. ${USE_FEWER}`
    : 'The gzip file is damaged or incomplete.';
}

/** Builds the graph. It needs no database. */
export function roadsFrom(geojson: unknown): BuiltRoads {
  const file = readRoadFile(geojson);
  if (!file) throw new Error('The file is not a GeoJSON FeatureCollection.');
  const { lines, ...facts } = file;
  const edges = buildRoads(lines);
  if (edges.length === 0) {
    throw new Error(
      facts.skipped.bad_position
        ? 'No road in the file lies in India. Positions must be degrees, longitude first.'
        : 'The file has no open main roads: lines with a known `highway` or `class` property.',
    );
  }
  const points = edges.reduce((sum, edge) => sum + edge.points.length, 0);
  if (edges.length > roadPolicy.maxEdges || points > roadPolicy.maxPoints) {
    throw new Error(`The graph would not fit in a function’s memory. ${USE_FEWER}`);
  }
  return { ...facts, rows: edges.map(edgeRow) };
}
