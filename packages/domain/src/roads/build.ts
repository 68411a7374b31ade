import { distanceKm } from '../geo';
import { groupBy } from '../groups';
import { simplify } from '../plane';
import { roadPolicy } from '../policy';
import { splitAtJunctions } from './junctions';
import { roadKinds, type RoadEdge, type RoadLine } from './model';
import { Networks } from './networks';

/** Edges between the same junctions whose lengths differ by less than this share are one road. */
const SAME_LENGTH = 0.03;

function lengthKm({ points }: RoadLine): number {
  return points.reduce((km, point, at) => km + distanceKm(point, points[at + 1] ?? point), 0);
}

/** One stretch often carries two road numbers, or is drawn once for each side. */
function withoutTwins(edges: RoadEdge[]): RoadEdge[] {
  const between = groupBy(edges, ({ from, to }) => `${Math.min(from, to)} ${Math.max(from, to)}`);
  return [...between.values()].flatMap((group) => {
    const kept: RoadEdge[] = [];
    for (const edge of group.sort(
      (a, b) => roadKinds.indexOf(a.kind) - roadKinds.indexOf(b.kind),
    )) {
      const km = lengthKm(edge);
      const slack = km * SAME_LENGTH + 2 * roadPolicy.mergeKm;
      if (kept.every((other) => Math.abs(lengthKm(other) - km) > slack)) kept.push(edge);
    }
    return kept;
  });
}

function turn(edge: RoadEdge): void {
  [edge.from, edge.to] = [edge.to, edge.from];
  edge.points.reverse();
}

/** Removes junctions at which a road merely carries on. */
function joinChains(edges: RoadEdge[]): RoadEdge[] {
  const ends = edges.flatMap((edge) => [edge.from, edge.to].map((node) => ({ node, edge })));
  const meeting = groupBy(ends, ({ node }) => node);
  const used = new Set<RoadEdge>();
  function extend(chain: RoadEdge): void {
    for (;;) {
      const here = meeting.get(chain.to) ?? [];
      const next = here.length === 2 && here.find(({ edge }) => !used.has(edge))?.edge;
      if (!next || next.kind !== chain.kind) return;
      if (next.from !== chain.to) turn(next);
      if (next.to === chain.from) return;
      used.add(next);
      chain.to = next.to;
      for (const point of next.points.slice(1)) chain.points.push(point);
    }
  }
  return edges.filter((edge) => {
    if (used.has(edge)) return false;
    used.add(edge);
    extend(edge);
    turn(edge);
    extend(edge);
    return true;
  });
}

function withoutScraps(edges: RoadEdge[]): RoadEdge[] {
  const networks = new Networks(edges.reduce((most, e) => Math.max(most, e.from, e.to), 0) + 1);
  for (const { from, to } of edges) networks.join(from, to);
  const parts = [...groupBy(edges, ({ from }) => networks.of(from)).values()].map((own) => ({
    own,
    km: own.reduce((km, edge) => km + lengthKm(edge), 0),
  }));
  const longest = parts.reduce((most, { km }) => Math.max(most, km), 0);
  const least = Math.min(longest, roadPolicy.leastNetworkKm);
  return parts.flatMap(({ own, km }) => (km >= least ? own : []));
}

/** Turns drawn lines into a graph whose junctions are numbered from zero. */
export function buildRoads(lines: RoadLine[]): RoadEdge[] {
  let edges = splitAtJunctions(lines);
  // Joining chains uncovers more twins, and dropping those leaves more chains.
  for (let before = Infinity; edges.length < before;) {
    before = edges.length;
    edges = joinChains(withoutTwins(edges));
  }
  const numbers = new Map<number, number>();
  function renumber(node: number): number {
    const number = numbers.get(node) ?? numbers.size;
    numbers.set(node, number);
    return number;
  }
  return withoutScraps(edges).map(({ kind, from, to, points }) => ({
    kind,
    from: renumber(from),
    to: renumber(to),
    points: simplify(points, roadPolicy.shapeToleranceKm),
  }));
}
