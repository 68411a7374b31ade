import { openSpans } from '@urjapath/domain/hours';
import type { Pin } from '@urjapath/domain/pins';
import type { Atlas } from '@urjapath/domain/planner';
import { minutesPerKm, type Access, type RoadGraph } from '@urjapath/domain/roads';
import { DAY, MINUTE } from '@urjapath/domain/time';
import type { Trip } from '@urjapath/domain/trips';
import type { Vehicle } from '@urjapath/domain/vehicles';
import { chargingMinutes } from './replay';

const PERCENT_STEP = 0.5;
const pace = minutesPerKm(80);

export function getPenaltyMinutes({ bookable, reliability }: Pin): number {
  const bookingPenalty = bookable ? 0 : 20;
  if (reliability === null) return bookingPenalty + 5;
  return bookingPenalty + (reliability >= 70 ? 0 : 20);
}

/** Every path between two doors that no other beats in both distance and time. */
function allDrives(graph: RoadGraph, from: Access, to: Access) {
  type Drive = { km: number; minutes: number };
  const plus = ({ km, minutes }: Drive, edge: number, roadKm: number) => ({
    km: km + Math.abs(roadKm),
    minutes: minutes + graph.cost(pace, edge, Math.abs(roadKm), 0),
  });
  const km = from.streetKm + to.streetKm;
  const streets = { km, minutes: graph.cost(pace, 0, 0, km) };
  const drives = from.edge === to.edge ? [plus(streets, to.edge, to.atKm - from.atKm)] : [];
  function walk(node: number, seen: number[], soFar: Drive) {
    graph.km.forEach((length, edge) => {
      if (!graph.endsOf(edge).includes(node)) return;
      if (edge === to.edge) drives.push(plus(soFar, edge, graph.kmAt(edge, node) - to.atKm));
      const next = graph.otherEnd(edge, node);
      if (!seen.includes(next)) walk(next, [...seen, next], plus(soFar, edge, length));
    });
  }
  for (const node of graph.endsOf(from.edge)) {
    walk(node, [node], plus(streets, from.edge, graph.kmAt(from.edge, node) - from.atKm));
  }
  return drives.filter(
    (one) => !drives.some(({ km, minutes }) => km < one.km && minutes < one.minutes),
  );
}

/** The least time and penalties over every path, order of stops and level of charge. */
export function exhaustiveMinutes(atlas: Atlas, trip: Trip, vehicle: Vehicle): number {
  const map = atlas.onRoads!;
  const percentPerKm = (0.15 * (100 + trip.marginPercent)) / vehicle.batteryKwh!;
  const month = { from: trip.departAt, until: trip.departAt + 30 * DAY };
  const stops = atlas.pins.flatMap((pin) =>
    map.stationSpot(pin).accesses.map((door) => ({
      pin,
      door,
      open: openSpans(pin.hours, month, pin.timeZone).map((span) =>
        [span.from, span.until].map((at) => (at - trip.departAt) / MINUTE),
      ),
      costsByLevel: new Map<number, { clock: number; penalties: number }[]>(),
    })),
  );
  const between = (froms: Access[], tos: Access[]) =>
    froms.flatMap((from) => tos.flatMap((to) => allDrives(map.graph, from, to)));
  const waysFrom = (doors: Access[]) => ({
    toEnd: between(doors, map.endSpot(trip.destination).accesses),
    toStops: stops.map(({ door }) => between(doors, [door])),
  });
  const onward = stops.map(({ door }) => waysFrom([door]));

  let best = Infinity;
  const first = waysFrom(map.endSpot(trip.origin).accesses);
  // A state that improves is moved to the back, and so is tried again.
  const states = new Map([
    ['', { ways: first, percent: trip.startPercent, clock: 0, penalties: 0 }],
  ]);
  for (const { ways, percent, clock, penalties } of states.values()) {
    const inRange = ({ km }: { km: number }) => percent - km * percentPerKm >= trip.minPercent;
    for (const { minutes } of ways.toEnd.filter(inRange))
      best = Math.min(best, clock + minutes + penalties);
    stops.forEach(({ pin, open, costsByLevel }, index) => {
      const kw = pin.chargers[0]?.guns[0]?.powerKw;
      const after = penalties + getPenaltyMinutes(pin);
      for (const drive of ways.toStops[index]!.filter(inRange)) {
        const left = percent - drive.km * percentPerKm;
        for (let level = kw ? 100 : 95; level > left; level -= kw ? PERCENT_STEP : 100) {
          const stay = 5 + (kw ? chargingMinutes(vehicle, kw, left, level) : 0);
          const doneIn = ([opens]: number[]) => Math.max(clock + drive.minutes, opens!) + stay;
          const window = open.find((span) => doneIn(span) <= span[1]!);
          const done = window ? doneIn(window) : Infinity;
          if (done + after >= best) continue;
          // Opening hours depend on the clock alone, so time and penalties are compared separately.
          const costs = costsByLevel.get(level) ?? [];
          if (costs.some((cost) => cost.clock <= done && cost.penalties <= after)) continue;
          costsByLevel.set(level, [
            { clock: done, penalties: after },
            ...costs.filter((cost) => cost.penalties !== after),
          ]);
          const stateKey = `${index} ${level} ${after}`;
          states.delete(stateKey);
          states.set(stateKey, {
            ways: onward[index]!,
            percent: level,
            clock: done,
            penalties: after,
          });
        }
      }
    });
  }
  return best;
}
