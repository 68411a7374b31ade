import { distanceKm, type Position } from '../geo';
import { sumBy } from '../groups';
import { narrowing, nearestShare } from '../plane';
import { tripPolicy } from '../policy';
import type { Leg, RoutePoint, TripPlan, TripStop } from './model';

/** Two passes of one road are equally near, give or take the route's simplification. */
const SAME_ROAD_KM = 0.2;
/** A backup this close along the route is neither before nor after its stop. */
const BESIDE_KM = 1;

/** Measures `points` as the continuation of a route from `from`, so that they add up to `length`. */
export function extendRoute(
  from: RoutePoint,
  points: Position[],
  length: Pick<Leg, 'km' | 'minutes'>,
): RoutePoint[] {
  const steps = points.map((point, index) => distanceKm(points[index - 1] ?? from, point));
  const totalKm = sumBy(steps, (km) => km);
  let coveredKm = 0;
  return points.map(({ lat, lng }, index) => {
    coveredKm += steps[index] ?? 0;
    const share = totalKm > 0 ? coveredKm / totalKm : 1;
    return {
      lat,
      lng,
      km: from.km + share * length.km,
      minutes: from.minutes + share * length.minutes,
    };
  });
}

function interpolate(from: RoutePoint, to: RoutePoint, share: number): RoutePoint {
  const interpolateField = (field: keyof RoutePoint) =>
    from[field] + (to[field] - from[field]) * share;
  return {
    lat: interpolateField('lat'),
    lng: interpolateField('lng'),
    km: interpolateField('km'),
    minutes: interpolateField('minutes'),
  };
}

/** The point that is `value` km or minutes from the origin, or else the nearer end. */
export function getRoutePoint(
  { route }: TripPlan,
  value: number,
  unit: 'km' | 'minutes' = 'km',
): RoutePoint {
  const index = route.findIndex((point) => point[unit] > value);
  const to = route.at(index);
  if (!to) throw new Error('plan.route is empty.');
  const from = route[index - 1];
  return from ? interpolate(from, to, (value - from[unit]) / (to[unit] - from[unit])) : to;
}

/** The point between `fromKm` and `toKm` that is nearest to `position`. Of two passes, the first. */
export function locateOnRoute(plan: TripPlan, position: Position, fromKm = 0, toKm = Infinity) {
  const start = getRoutePoint(plan, fromKm);
  const points = [
    ...plan.route.filter(({ km }) => km > fromKm && km < toKm),
    getRoutePoint(plan, toKm),
  ];
  const scale = narrowing(position.lat);
  const matches = points.map((to, index) => {
    const from = points[index - 1] ?? start;
    const [x, y] = [(from.lng - position.lng) * scale, from.lat - position.lat];
    const point = interpolate(
      from,
      to,
      nearestShare(x, y, (to.lng - from.lng) * scale, to.lat - from.lat),
    );
    return { atKm: point.km, awayKm: distanceKm(position, point) };
  });
  const nearest = matches.reduce((best, match) => (match.awayKm < best.awayKm ? match : best));
  return matches.find(({ awayKm }) => awayKm <= nearest.awayKm + SAME_ROAD_KM) ?? nearest;
}

/** Where `backup` lies on the two legs beside `stop`. */
export function locateBackup(plan: TripPlan, stop: TripStop, backup: Position) {
  const next = plan.stops.find(({ atKm }) => atKm > stop.atKm) ?? plan.end;
  const { atKm, awayKm } = locateOnRoute(plan, backup, stop.atKm - stop.leg.km, next.atKm);
  if (awayKm > tripPolicy.nearRouteKm) return { atKm, side: 'off_route' } as const;
  if (Math.abs(atKm - stop.atKm) < BESIDE_KM) return { atKm, side: 'beside' } as const;
  return { atKm, side: atKm < stop.atKm ? 'before' : 'after' } as const;
}
