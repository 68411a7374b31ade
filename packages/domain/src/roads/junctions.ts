import type { Position } from '../geo';
import { groupBy } from '../groups';
import { roadPolicy } from '../policy';
import { Lines, type OnLine } from './lines';
import type { RoadEdge, RoadKind, RoadLine } from './model';
import { Networks } from './networks';
import { PointIndex } from './point-index';

interface Joint extends Position {
  node: number;
}

/** Gives joints that lie together one number and one position. */
function merge(joints: Joint[]): void {
  const index = new PointIndex(joints);
  joints.forEach((joint, node) => {
    if (joint.node >= 0) return;
    const { lat, lng } = joint;
    const close = index.near(joint, roadPolicy.mergeKm, Infinity, (other) => other.node < 0);
    for (const other of close) Object.assign(other, { lat, lng, node });
  });
}

/** Splits lines where they cross, and joins their loose ends to the roads nearby. */
export function splitAtJunctions(roads: RoadLine[]): RoadEdge[] {
  const lines = new Lines(roads);
  const networks = new Networks(roads.length);
  const cuts: (OnLine & { joint: Joint })[] = [];
  const links: { kind: RoadKind; ends: [Joint, Joint] }[] = [];

  function cut({ line, atKm }: OnLine): Joint {
    const { lat, lng } = lines.positionAt(line, atKm);
    const joint = { lat, lng, node: -1 };
    cuts.push({ line, atKm, joint });
    return joint;
  }
  function link(a: OnLine, b: OnLine, kind: RoadKind): void {
    links.push({ kind, ends: [cut(a), cut(b)] });
    networks.join(a.line, b.line);
  }
  const othersNear = ({ line, atKm }: OnLine, km: number) =>
    lines.near(lines.positionAt(line, atKm), km).filter((other) => other.line !== line);

  for (const [a, b] of lines.crossings()) link(a, b, 'district');
  const ends = roads.flatMap(({ kind }, line) =>
    [0, lines.lengthKm(line)].map((atKm) => ({ line, atKm, kind })),
  );
  for (const end of ends) {
    cut(end);
    const touched = othersNear(end, roadPolicy.touchKm);
    for (const other of touched) link(end, other, end.kind);
    const [nearest] = touched.length > 0 ? [] : othersNear(end, roadPolicy.bridgeKm);
    if (nearest) link(end, nearest, 'estimate');
  }
  // The two sides of a divided road end together, so neither looked loose.
  for (const end of ends) {
    const apart = othersNear(end, roadPolicy.bridgeKm).find(
      (other) => networks.of(other.line) !== networks.of(end.line),
    );
    if (apart) link(end, apart, 'estimate');
  }

  merge(cuts.map(({ joint }) => joint));
  const edges: RoadEdge[] = [];
  function add(kind: RoadKind, from: Joint, to: Joint, inner: Position[] = []): void {
    if (from.node === to.node) return;
    edges.push({ kind, from: from.node, to: to.node, points: [from, ...inner, to] });
  }
  const cutsOf = groupBy(cuts, ({ line }) => line);
  roads.forEach(({ kind }, line) => {
    (cutsOf.get(line) ?? [])
      .sort((a, b) => a.atKm - b.atKm)
      .reduce((last, next) => {
        add(kind, last.joint, next.joint, lines.slice(line, last.atKm, next.atKm).slice(1, -1));
        return next;
      });
  });
  for (const { kind, ends: joints } of links) add(kind, ...joints);
  return edges;
}
