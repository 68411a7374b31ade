import Flatbush from 'flatbush';
import { distanceKm, type Position } from '../geo';
import { KM_PER_DEGREE, narrowing } from '../plane';

export class PointIndex<Item extends Position> {
  private readonly index: Flatbush | null;

  constructor(private readonly items: Item[]) {
    this.index = items.length > 0 ? new Flatbush(items.length) : null;
    for (const { lat, lng } of items) this.index?.add(lng, lat);
    this.index?.finish();
  }

  /** Roughly nearest first. */
  near(from: Position, km: number, most = Infinity, wanted: (item: Item) => boolean = () => true) {
    const degrees = km / KM_PER_DEGREE / narrowing(from.lat);
    const found = this.index?.neighbors(from.lng, from.lat, most, degrees, (at) => {
      const item = this.items[at];
      return item && wanted(item) && distanceKm(from, item) <= km;
    });
    return (found ?? []).map((at) => this.items[at]).filter((item) => item !== undefined);
  }
}
