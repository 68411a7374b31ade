import type { Position } from '../geo';
import { groupBy } from '../groups';
import type { Pin } from '../pins';
import { roadPolicy, tripPolicy } from '../policy';
import {
  edgeRow,
  PointIndex,
  RoadGraph,
  RoadTree,
  straightRoads,
  type Access,
  type Spot,
} from '../roads';
import { oneOfEachSort } from './offers';

export interface Roads {
  graph: RoadGraph;
  credit: string | null;
}

/** A graph with the stations joined to it. */
export class RoadMap {
  /** A plan runs to its end without a pause, so all plans can share these. */
  readonly trees: Record<'outward' | 'homeward' | 'bound' | 'local', RoadTree>;
  /** The stations on each edge, nearest to it first. */
  readonly doors: Map<number, { pin: Pin; access: Access }[]>;
  private readonly spots = new Map<string, Spot>();

  constructor(
    readonly graph: RoadGraph,
    pins: Pin[],
    earlier?: RoadMap | null,
  ) {
    const tree = () => new RoadTree(graph);
    this.trees = { outward: tree(), homeward: tree(), bound: tree(), local: tree() };
    const known = earlier?.graph === graph ? earlier : this;
    const doors = pins.flatMap((pin) => {
      const spot = known.stationSpot(pin);
      this.spots.set(pin.id, spot);
      return spot.accesses.map((access) => ({ pin, access }));
    });
    doors.sort((a, b) => a.access.streetKm - b.access.streetKm);
    this.doors = groupBy(doors, ({ access }) => access.edge);
  }

  /** A station joins its nearest road, and any bigger road close by. */
  stationSpot({ id, lat, lng }: Pin): Spot {
    const known = this.spots.get(id);
    if (known?.lat === lat && known.lng === lng) return known;
    let biggest = Infinity;
    const near = this.nearest({ lat, lng }, [tripPolicy.nearRouteKm, tripPolicy.coveredKm]);
    const accesses = near.filter(({ edge }) => {
      const before = biggest;
      biggest = Math.min(biggest, this.graph.kind[edge] ?? 0);
      return biggest < before;
    });
    return { lat, lng, accesses };
  }

  endSpot({ lat, lng }: Position): Spot {
    const { joinEndsKm, coveredKm } = tripPolicy;
    const near = this.nearest({ lat, lng }, [joinEndsKm, coveredKm, roadPolicy.longestEstimateKm]);
    const longest = (near[0]?.streetKm ?? 0) + joinEndsKm * roadPolicy.bends.straight;
    return { lat, lng, accesses: near.filter(({ streetKm }) => streetKm <= longest) };
  }

  private nearest(position: Position, radiiKm: number[]): Access[] {
    for (const km of radiiKm) {
      const accesses = this.graph.accessesNear(position, km);
      if (accesses.length > 0) return accesses;
    }
    return [];
  }
}

/** All that plans are made from. Given the `earlier` one, it joins only new stations to the roads. */
export class Atlas {
  readonly stations: PointIndex<Pin>;
  readonly sorts: Pin[];
  readonly onRoads: RoadMap | null;
  private straight?: RoadMap;

  constructor(
    readonly roads: Roads | null,
    readonly pins: Pin[],
    earlier?: Atlas,
  ) {
    this.stations = new PointIndex(pins);
    this.sorts = oneOfEachSort(pins);
    this.onRoads = roads && new RoadMap(roads.graph, pins, earlier?.onRoads);
  }

  /** For trips outside the road data. */
  get onStraightLines(): RoadMap {
    this.straight ??= new RoadMap(new RoadGraph(straightRoads(this.pins).map(edgeRow)), this.pins);
    return this.straight;
  }
}
