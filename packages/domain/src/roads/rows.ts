import type { Position } from '../geo';
import { roadKinds, type RoadEdge, type RoadLine } from './model';

/** Positions are kept to about 11 metres. */
const STEPS_PER_DEGREE = 10_000;

/** An edge as it is stored. Each point is a step north and a step east from the one before. */
export type EdgeRow = [from: number, to: number, kind: number, steps: number[]];

export function edgeRow({ from, to, kind, points }: RoadEdge): EdgeRow {
  const whole = points.flatMap(({ lat, lng }) =>
    [lat, lng].map((degrees) => Math.round(degrees * STEPS_PER_DEGREE)),
  );
  return [
    from,
    to,
    roadKinds.indexOf(kind),
    whole.map((value, at) => value - (whole[at - 2] ?? 0)),
  ];
}

/** One at a time, so that a country's points are never all objects at once. */
export function* linesOf(rows: EdgeRow[]): Generator<RoadLine> {
  for (const [, , kind, steps] of rows) {
    const points: Position[] = [];
    for (let at = 0, north = 0, east = 0; at < steps.length; at += 2) {
      north += steps[at] ?? 0;
      east += steps[at + 1] ?? 0;
      points.push({ lat: north / STEPS_PER_DEGREE, lng: east / STEPS_PER_DEGREE });
    }
    yield { kind: roadKinds[kind] ?? 'estimate', points };
  }
}
