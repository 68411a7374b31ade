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

/** The nearest alone may be the far side of a divided road, or the old road beside a bypass. */
const ROADS_PER_STATION = 2;

export interface Roads {
  graph: RoadGraph;
  credit: string | null;
}

/** A graph with the stations joined to it. */
export class RoadMap {
  /** The stations on each edge, nearest to it first. */
  readonly doors: Map<number, { pin: Pin; access: Access }[]>;
  private readonly spots = new Map<string, Spot>();
  private readonly trees: Map<string, RoadTree>;

  constructor(
    readonly graph: RoadGraph,
    pins: Pin[],
    earlier?: RoadMap | null,
  ) {
    this.trees = earlier?.graph === graph ? earlier.trees : new Map<string, RoadTree>();
    const known = earlier?.graph === graph ? earlier : this;
    const doors = pins.flatMap((pin) => {
      const spot = known.stationSpot(pin);
      this.spots.set(pin.id, spot);
      return spot.accesses.map((access) => ({ pin, access }));
    });
    doors.sort((a, b) => a.access.streetKm - b.access.streetKm);
    this.doors = groupBy(doors, ({ access }) => access.edge);
  }

  /** A plan runs to its end without a pause, so all plans share the tree of each `purpose`. */
  getTree(purpose: string): RoadTree {
    const tree = this.trees.get(purpose) ?? new RoadTree(this.graph);
    this.trees.set(purpose, tree);
    return tree;
  }

  /** A station joins its nearest roads, and the nearest of any bigger roads close by. */
  stationSpot(pin: Pin): Spot {
    const known = this.knownSpot(pin);
    if (known) return known;
    const kindOf = ({ edge }: Access) => this.graph.kind[edge] ?? 0;
    const accesses: Access[] = [];
    for (const access of this.nearest(pin, [tripPolicy.nearRouteKm, tripPolicy.coveredKm])) {
      const asBig = accesses.filter((other) => kindOf(other) <= kindOf(access));
      if (asBig.length < ROADS_PER_STATION) accesses.push(access);
    }
    return { lat: pin.lat, lng: pin.lng, accesses };
  }

  knownSpot({ id, lat, lng }: Pin): Spot | undefined {
    const spot = this.spots.get(id);
    return spot?.lat === lat && spot.lng === lng ? spot : undefined;
  }

  endSpot({ lat, lng }: Position): Spot {
    const { joinEndsKm, coveredKm } = tripPolicy;
    const near = this.nearest({ lat, lng }, [joinEndsKm, coveredKm, roadPolicy.longestEstimateKm]);
    const longest = (near[0]?.streetKm ?? 0) + joinEndsKm * roadPolicy.winding;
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
  private straight?: { map: RoadMap; pins: Pin[] };

  constructor(
    readonly roads: Roads | null,
    readonly pins: Pin[],
    earlier?: Atlas,
  ) {
    this.stations = new PointIndex(pins);
    this.sorts = oneOfEachSort(pins);
    this.onRoads = roads && new RoadMap(roads.graph, pins, earlier?.onRoads);
    this.straight = earlier?.straight;
  }

  /** For trips outside the road data. Its lines are drawn again only for a new station. */
  get onStraightLines(): RoadMap {
    const { pins, straight } = this;
    if (straight?.pins === pins) return straight.map;
    const graph =
      straight && pins.every((pin) => straight.map.knownSpot(pin))
        ? straight.map.graph
        : new RoadGraph(straightRoads(pins).map(edgeRow));
    this.straight = { map: new RoadMap(graph, pins, straight?.map), pins };
    return this.straight.map;
  }
}
