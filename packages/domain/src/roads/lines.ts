import Flatbush from 'flatbush';
import { boundsOf, distanceKm, type Position } from '../geo';
import { boxAround, KM_PER_DEGREE, narrowing, nearestShare } from '../plane';
import { roadPolicy } from '../policy';
import { isEstimated, type RoadLine } from './model';

/** Segments that share one box in the index. */
const RUN = 6;

export interface OnLine {
  line: number;
  atKm: number;
}

/** Many lines in flat arrays, which take a fraction of the memory of objects, with an index. */
export class Lines {
  private readonly lat: Float64Array;
  private readonly lng: Float64Array;
  /** How far each point is along its line. */
  private readonly along: Float64Array;
  private readonly firstPoint = [0];
  private readonly runLine: number[] = [];
  private readonly runPoint: number[] = [];
  private readonly index: Flatbush | null;

  constructor(lines: Iterable<RoadLine>) {
    const [lat, lng, along]: [number[], number[], number[]] = [[], [], []];
    for (const { kind, points } of lines) {
      const winding = isEstimated(kind) ? roadPolicy.winding : 1;
      let km = 0;
      points.forEach((point, at) => {
        if (at % RUN === 0 && at < points.length - 1) {
          this.runLine.push(this.firstPoint.length - 1);
          this.runPoint.push(lat.length);
        }
        km += distanceKm(points[Math.max(at - 1, 0)] ?? point, point) * winding;
        lat.push(point.lat);
        lng.push(point.lng);
        along.push(km);
      });
      this.firstPoint.push(lat.length);
    }
    this.lat = new Float64Array(lat);
    this.lng = new Float64Array(lng);
    this.along = new Float64Array(along);
    this.index = this.runLine.length > 0 ? new Flatbush(this.runLine.length) : null;
    this.runLine.forEach((_, run) => this.index?.add(...this.boxOf(run)));
    this.index?.finish();
  }

  lengthKm(line: number): number {
    return this.along[this.lastPoint(line)] ?? 0;
  }

  /** The nearest point of each line within reach, nearest first. */
  near(from: Position, withinKm: number): (OnLine & { awayKm: number })[] {
    const { lat, lng } = this;
    const scale = narrowing(from.lat);
    const nearest = new Map<number, OnLine & { awayKm: number }>();
    for (const run of this.index?.search(...boxAround(from, withinKm)) ?? []) {
      const { line, first, last } = this.runOf(run);
      let least = nearest.get(line)?.awayKm ?? withinKm;
      for (let point = first; point < last; point++) {
        const x = ((lng[point] ?? 0) - from.lng) * scale;
        const y = (lat[point] ?? 0) - from.lat;
        const dx = ((lng[point + 1] ?? 0) - from.lng) * scale - x;
        const dy = (lat[point + 1] ?? 0) - from.lat - y;
        const share = nearestShare(x, y, dx, dy);
        const awayKm = Math.sqrt((x + share * dx) ** 2 + (y + share * dy) ** 2) * KM_PER_DEGREE;
        if (awayKm >= least) continue;
        least = awayKm;
        nearest.set(line, { line, atKm: between(this.along, point, share), awayKm });
      }
    }
    return [...nearest.values()].sort((a, b) => a.awayKm - b.awayKm);
  }

  /** Every place where two lines cross or touch. */
  *crossings(): Generator<[OnLine, OnLine]> {
    for (let run = 0; run < this.runLine.length; run++) {
      const own = this.runOf(run);
      for (const found of this.index?.search(...this.boxOf(run)) ?? []) {
        const other = this.runOf(found);
        if (other.line <= own.line) continue;
        for (let a = own.first; a < own.last; a++) {
          for (let b = other.first; b < other.last; b++) {
            const [shareA, shareB] = [this.cutShare(a, b), this.cutShare(b, a)];
            if (!(shareA >= 0 && shareA <= 1 && shareB >= 0 && shareB <= 1)) continue;
            yield [
              { line: own.line, atKm: between(this.along, a, shareA) },
              { line: other.line, atKm: between(this.along, b, shareB) },
            ];
          }
        }
      }
    }
  }

  positionAt(line: number, km: number): Position {
    const point = this.segmentAt(line, km);
    const start = this.along[point] ?? 0;
    const share = (km - start) / ((this.along[point + 1] ?? 0) - start || 1);
    return { lat: between(this.lat, point, share), lng: between(this.lng, point, share) };
  }

  /** The shape between two distances along a line, in the order given. */
  slice(line: number, fromKm: number, toKm: number): Position[] {
    if (toKm < fromKm) return this.slice(line, toKm, fromKm).reverse();
    const inner = this.points(this.segmentAt(line, fromKm) + 1, this.segmentAt(line, toKm));
    return [this.positionAt(line, fromKm), ...inner, this.positionAt(line, toKm)];
  }

  private lastPoint(line: number): number {
    return (this.firstPoint[line + 1] ?? 0) - 1;
  }

  private points(first: number, last: number): Position[] {
    const points: Position[] = [];
    for (let at = first; at <= last; at++) {
      points.push({ lat: this.lat[at] ?? 0, lng: this.lng[at] ?? 0 });
    }
    return points;
  }

  private runOf(run: number) {
    const line = this.runLine[run] ?? 0;
    const first = this.runPoint[run] ?? 0;
    return { line, first, last: Math.min(first + RUN, this.lastPoint(line)) };
  }

  private boxOf(run: number) {
    const { first, last } = this.runOf(run);
    const { west, south, east, north } = boundsOf(this.points(first, last));
    return [west, south, east, north] as const;
  }

  private segmentAt(line: number, km: number): number {
    let low = this.firstPoint[line] ?? 0;
    let high = this.lastPoint(line);
    while (high - low > 1) {
      const middle = (low + high) >> 1;
      if ((this.along[middle] ?? 0) <= km) low = middle;
      else high = middle;
    }
    return low;
  }

  /** How far along segment `a` the line through segment `b` cuts it. Not finite for parallels. */
  private cutShare(a: number, b: number): number {
    const { lat, lng } = this;
    const dx = rise(lng, b, b + 1);
    const dy = rise(lat, b, b + 1);
    return (
      (rise(lng, a, b) * dy - rise(lat, a, b) * dx) /
      (rise(lng, a, a + 1) * dy - rise(lat, a, a + 1) * dx)
    );
  }
}

function rise(values: Float64Array, from: number, to: number): number {
  return (values[to] ?? 0) - (values[from] ?? 0);
}

function between(values: Float64Array, at: number, share: number): number {
  return (values[at] ?? 0) + share * rise(values, at, at + 1);
}
