import { planTrip } from '@urjapath/domain/planner';
import { tripPolicy } from '@urjapath/domain/policy';
import { HOUR, MINUTE } from '@urjapath/domain/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  atlasOf,
  car,
  daily,
  road,
  station,
  swaps,
  tripTo,
  type Km,
} from '../../../../test/support/trips/builders';
import { exhaustiveMinutes, getPenaltyMinutes } from '../../../../test/support/trips/exhaustive';
import { replay } from '../../../../test/support/trips/replay';

const between = (min: number, max: number) => fc.noBias(fc.integer({ min, max }));
const several = <Item>(item: fc.Arbitrary<Item>, minLength: number, maxLength = minLength) =>
  fc.array(item, { minLength, maxLength, size: 'max' });

const site = fc.record({
  road: between(0, 999),
  share: between(0, 100),
  awayKm: fc.constantFrom(0, 0, 1, 3, 8),
  powerKw: fc.constantFrom(0, 15, 25, 30, 60, 120),
  bookable: fc.boolean(),
  reliability: fc.constantFrom(null, 40, 90, 90),
  hours: fc.constantFrom(null, null, null, daily(6, 22), daily(10, 18), daily(20, 4)),
});

/** A ladder of roads of mixed speeds, with mixed stations beside them. Zero kW is a swap station. */
const worlds = (rungs: number, mostStations: number) =>
  fc
    .record({
      corners: several(fc.tuple(between(-30, 30), between(-25, 25)), 2 * rungs),
      highways: several(fc.constantFrom('motorway', 'trunk', 'primary', 'secondary'), 4 * rungs),
      sites: several(site, mostStations / 2, mostStations),
      batteryKwh: between(30, 70),
      maxDcKw: fc.constantFrom(25, 50, 150),
      startPercent: between(45, 100),
      minPercent: between(5, 30),
      marginPercent: between(0, 30),
      hour: between(0, 23),
    })
    .map(({ corners, highways, sites, batteryKwh, maxDcKw, hour, ...levels }) => {
      const towns = corners.map(([x, y], n): Km =>
        n ? [(n >> 1) * 140 + x, (n % 2) * 70 + y] : [0, 0],
      );
      const links = towns.flatMap((from, n) =>
        towns.slice(n + 1 + (n % 2), n + 3).map((to) => [from, to] as const),
      );
      const pins = sites.map(({ road, share, awayKm, powerKw, ...fields }, n) => {
        const [from, to] = links[road % links.length]!;
        const along = (axis: 0 | 1) => from[axis] + ((to[axis] - from[axis]) * share) / 100;
        return station(
          `s${n}`,
          [along(0), along(1) + awayKm],
          { ...fields, ...(!powerKw && swaps()) },
          { powerKw },
        );
      });
      const trip = tripTo(towns.at(-1)!, levels);
      return {
        roads: links.map((ends, n) => road({ highway: highways[n] }, ...ends)),
        pins,
        trip: { ...trip, departAt: trip.departAt + hour * HOUR },
        vehicle: { ...car, batteryKwh, maxDcKw, swapPackType: 'pack' },
      };
    });

const SLOW = 5 * MINUTE;

test(
  'no plan falls below the minimum or uses a closed station, with roads or without',
  { timeout: SLOW },
  () => {
    let planned = 0;
    fc.assert(
      fc.property(worlds(7, 60), fc.boolean(), ({ roads, pins, trip, vehicle }, mapped) => {
        const atlas = atlasOf(mapped ? roads : [], pins);
        const answer = planTrip(atlas, trip, vehicle);
        if ('gap' in answer) return void expect(answer.gap.km).toBeGreaterThan(answer.gap.rangeKm);
        planned++;
        replay(atlas, answer.plan, vehicle);
      }),
      { seed: 6, numRuns: 100, endOnFailure: true },
    );
    expect(planned).toBeGreaterThan(60);
  },
);

test(
  'plans are within 1% of an exhaustive search, and exist whenever it finds one',
  { timeout: SLOW },
  () => {
    const penalties = { ...tripPolicy.penaltyMinutes, offRoute: 0 };
    let compared = 0;
    fc.assert(
      fc.property(worlds(4, 12), ({ roads, pins, trip, vehicle }) => {
        const atlas = atlasOf(roads, pins);
        const best = exhaustiveMinutes(atlas, trip, vehicle);
        const answer = planTrip(atlas, trip, vehicle, { penalties });
        if ('gap' in answer) return void expect(best).toBe(Infinity);
        const { stops, end } = answer.plan;
        const cost = stops.reduce(
          (sum, { station }) => sum + getPenaltyMinutes(pins.find(({ id }) => id === station.id)!),
          (end.arriveAt - trip.departAt) / MINUTE,
        );
        compared++;
        replay(atlas, answer.plan, vehicle);
        expect(Math.abs(cost / best - 1), `${cost} against ${best}`).toBeLessThan(0.01);
      }),
      { seed: 10, numRuns: 50, endOnFailure: true },
    );
    expect(compared).toBeGreaterThan(25);
  },
);
