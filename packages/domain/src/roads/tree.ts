import FlatQueue from 'flatqueue';
import type { Position } from '../geo';
import { inSpace, type RoadGraph } from './graph';
import type { Access, Pace, Spot, Way } from './model';
import { wayThrough, type Step } from './ways';

const [UNSEEN, QUEUED, SETTLED] = [0, 1, 2];

/**
 * The cheapest ways from one spot, found only as far as they are asked for: an A* search that can
 * be resumed. Every answer is exact, and those towards its aim come soonest. It is made once and
 * planted again for each search, which saves allocating arrays the size of the country.
 */
export class RoadTree {
  private readonly state: Uint8Array;
  private readonly costs: Float64Array;
  /** The edge that leads to each node. At a root, the complement of its access's position. */
  private readonly via: Int32Array;
  private readonly queue = new FlatQueue<number>();
  private pace: Pace = new Float64Array();
  private roots: Access[] = [];
  private aim = { x: 0, y: 0, z: 0, leastPerKm: 0 };

  constructor(private readonly graph: RoadGraph) {
    this.state = new Uint8Array(graph.nodeCount);
    this.costs = new Float64Array(graph.nodeCount);
    this.via = new Int32Array(graph.nodeCount);
  }

  plant(from: Spot, pace: Pace, towards?: Position): this {
    const [x, y, z] = inSpace(towards ?? from);
    this.aim = { x, y, z, leastPerKm: towards ? Math.min(...pace) : 0 };
    this.pace = pace;
    this.roots = from.accesses;
    this.state.fill(UNSEEN);
    this.queue.clear();
    from.accesses.forEach((access, at) => {
      for (const node of this.graph.endsOf(access.edge)) {
        this.offer(node, this.graph.costToDoor(pace, access, node), ~at);
      }
    });
    return this;
  }

  /** Infinite where no road leads, or once all that is left to try costs `limit` or more. */
  costTo(node: number, limit = Infinity): number {
    while (this.state[node] !== SETTLED) {
      if ((this.queue.peekValue() ?? Infinity) >= limit) return Infinity;
      this.settleNext();
    }
    return this.costs[node] ?? Infinity;
  }

  /** The cheapest way to a door: by which `node` of its edge, or straight from a `root` on it. */
  arrival(door: Access, limit = Infinity) {
    const { graph, pace } = this;
    const best = {
      cost: Infinity,
      node: -1,
      root: this.roots.find(({ edge }) => edge === door.edge),
    };
    if (best.root) {
      const { atKm, streetKm } = best.root;
      best.cost = graph.cost(pace, door.edge, Math.abs(atKm - door.atKm), streetKm + door.streetKm);
    }
    for (const node of graph.endsOf(door.edge)) {
      const cost = this.costTo(node, limit) + graph.costToDoor(pace, door, node);
      if (cost >= best.cost) continue;
      best.cost = cost;
      best.node = node;
    }
    return best;
  }

  /** The last edge on the way to a node whose cost is known. Negative at a root. */
  edgeInto(node: number): number {
    return this.via[node] ?? -1;
  }

  /** The cheapest way that costs less than `limit`. A tree with an aim must be aimed at this spot. */
  wayTo({ accesses }: Spot, limit = Infinity): Way | null {
    let best = null;
    for (const door of accesses) {
      const toBeat: number = best?.cost ?? limit;
      const arrival = this.arrival(door, toBeat);
      if (arrival.cost < toBeat) best = { ...arrival, door };
    }
    if (!best) return null;

    const steps: Step[] = [];
    let { node, root } = best;
    while (node >= 0) {
      const edge = this.edgeInto(node);
      root = edge < 0 ? this.roots[~edge] : undefined;
      steps.push({ node, edge: root?.edge ?? edge });
      node = root ? -1 : this.graph.otherEnd(edge, node);
    }
    return root ? wayThrough(this.graph, root, steps.reverse(), best.door) : null;
  }

  private offer(node: number, cost: number, via: number): void {
    if (this.state[node] !== UNSEEN && cost >= (this.costs[node] ?? 0)) return;
    const { aim } = this;
    const { space } = this.graph;
    const x = (space[3 * node] ?? 0) - aim.x;
    const y = (space[3 * node + 1] ?? 0) - aim.y;
    const z = (space[3 * node + 2] ?? 0) - aim.z;
    this.state[node] = QUEUED;
    this.costs[node] = cost;
    this.via[node] = via;
    this.queue.push(node, cost + Math.sqrt(x * x + y * y + z * z) * aim.leastPerKm);
  }

  private settleNext(): void {
    const { graph, state, pace } = this;
    const node = this.queue.pop() ?? 0;
    if (state[node] === SETTLED) return;
    state[node] = SETTLED;
    const cost = this.costs[node] ?? 0;
    const end = graph.firstLink[node + 1] ?? 0;
    for (let link = graph.firstLink[node] ?? 0; link < end; link++) {
      const edge = graph.links[link] ?? 0;
      const next = graph.otherEnd(edge, node);
      if (state[next] === SETTLED) continue;
      this.offer(next, cost + graph.cost(pace, edge, graph.km[edge] ?? 0, 0), edge);
    }
  }
}
