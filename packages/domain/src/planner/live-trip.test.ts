import type { Booking } from '@urjapath/domain/bookings';
import { planTrip } from '@urjapath/domain/planner';
import { MINUTE } from '@urjapath/domain/time';
import {
  bookingFor,
  estimateLevel,
  extrapolateProgress,
  findReplacementStop,
  forecastTrip,
  getNextTarget,
  isRunningLow,
  leaveStop,
  listBookingConflicts,
  listReplanAttempts,
  listWatchedStops,
  locateBackup,
  matchBookings,
  recordLevel,
  recordPosition,
  startProgress,
  type TripPlan,
  type TripStop,
} from '@urjapath/domain/trips';
import { describe, expect, test } from 'vitest';
import {
  at,
  atlasOf,
  car,
  highway,
  planOf,
  station,
  tripTo,
  type Km,
} from '../../../../test/support/trips/builders';

const atlas = atlasOf(
  [highway([0, 0], [450, 0])],
  [
    station('spare', [120, 0], {}, { powerKw: 30 }),
    station('first', [150, 0]),
    station('second', [300, 0]),
  ],
);
const plan = planOf(planTrip(atlas, tripTo([450, 0]), car));
const [first, second] = plan.stops as [TripStop, TripStop];
const getTime = (minutes: number) => plan.trip.departAt + minutes * MINUTE;

/** Each fix is a position and the minutes since departure. The plan assumes 52 km/h. */
function drive(fixes: [Km, number][], failedIds: string[] = [], driven: TripPlan = plan) {
  return fixes.reduce(
    (progress, [where, minutes]) =>
      recordPosition(driven, progress, at(where), getTime(minutes), failedIds),
    startProgress(driven, getTime(0)),
  );
}

function getDelayMinutes(fixes: [Km, number][]): number {
  const progress = drive(fixes);
  return (
    (forecastTrip(plan, progress, progress.locatedAt).stops[0]!.arriveAt - first.arriveAt) / MINUTE
  );
}

function createBooking(stop: TripStop, fields: Partial<Booking> = {}) {
  const { stationId, type, startAt: slotStart } = bookingFor(stop);
  return {
    stationId,
    type,
    slotStart,
    tripId: 'trip',
    state: 'confirmed',
    moveCount: 0,
    ...fields,
  } as Booking;
}

describe('progress', () => {
  test('a stop that is behind the driver is no longer the target', () => {
    expect(getNextTarget(plan, drive([[[295, 0], 400]]))).toMatchObject({ id: 'second' });
  });

  test('a driver at a stop has arrived, and has not left', () => {
    expect(drive([[[150.2, 0], 170]])).toMatchObject({ stopIndex: 0, arrivedAt: getTime(170) });
  });

  test('a parallel road counts as progress, off the route', () => {
    expect(drive([[[200, 15], 240]])).toMatchObject({ stopIndex: 1, isOffRoute: true });
  });

  test('a position far from the route passes no stop', () => {
    expect(drive([[[450, 900], 1]])).toMatchObject({ atKm: 0, stopIndex: 0, isOffRoute: true });
  });

  test('a round trip tells the way out from the way back', () => {
    const vias = [{ ...at([60, 0]), name: 'Turn' }];
    const roundTrip = planOf(planTrip(atlas, tripTo([0, 0], { vias }), car));
    const outward: [Km, number][] = [[[40, 0], 45]];
    expect(getNextTarget(roundTrip, drive(outward, [], roundTrip)).name).toBe('Turn');
    expect(drive([...outward, [[30, 0], 105]], [], roundTrip).atKm).toBeCloseTo(90, 0);
  });

  test.each([
    [60, 52],
    [600, 150],
  ])('after %i minutes with no position, a replan starts at km %i', (minutes, expectedKm) => {
    expect(extrapolateProgress(plan, drive([]), getTime(minutes)).atKm).toBeCloseTo(expectedKm, 0);
  });

  test('passing a failed stop adds no charge', () => {
    expect(estimateLevel(plan, drive([[[160, 0], 185]], ['first']))).toBeCloseTo(20, 0);
  });

  test('the stops that the server watches do not change with the position', () => {
    expect(listWatchedStops(plan, drive([[[90, 0], 150]]))).toEqual(
      listWatchedStops(plan, drive([])),
    );
  });
});

describe('arrival times', () => {
  test('stay as planned at the planned pace', () => {
    expect(getDelayMinutes([[[52, 0], 60]])).toBeCloseTo(0, 0);
  });

  test('follow a slower pace for the rest of the leg', () => {
    expect(getDelayMinutes([[[52, 0], 75]])).toBeGreaterThan(35);
  });

  test('count a lunch once, and not as a slow pace', () => {
    expect(
      getDelayMinutes([
        [[52, 0], 60],
        [[52, 0], 120],
        [[65, 0], 135],
      ]),
    ).toBeCloseTo(60, 0);
  });
});

describe('a reported level', () => {
  function leaveFirstStopWith(percent: number) {
    const charged = recordLevel(drive([[[150, 0], 173]]), percent, getTime(200));
    const progress = leaveStop(plan, charged, getTime(200), []);
    return { progress, forecast: forecastTrip(plan, progress, getTime(200)) };
  }

  test('above the plan shortens the next stop', () => {
    const next = leaveFirstStopWith(100).forecast.stops[1]!;
    expect(next.arrivePercent).toBeCloseTo(43.75, 0);
    expect(next.minutes).toBeLessThan(second.minutes - 10);
  });

  test('well under the plan calls for a replan', () => {
    const { progress, forecast } = leaveFirstStopWith(60);
    expect(isRunningLow(plan, forecast, progress)).toBe(true);
  });
});

describe('bookings', () => {
  const late = drive([[[0, 0], 40]]);
  const listMoves = (...bookings: Booking[]) =>
    listBookingConflicts(plan, late, bookings, getTime(40)).map(({ move }) => move);

  test('running late moves every later one', () => {
    expect(listMoves(createBooking(first), createBooking(second))).toEqual(['due', 'due']);
  });

  test('a last move waits until its slot is near', () => {
    expect(listMoves(createBooking(first, { moveCount: 2 }))).toEqual(['deferred']);
  });

  test('one from outside the trip matches a stop only near its arrival', () => {
    const today = createBooking(first, { tripId: null });
    const tomorrow = createBooking(second, { tripId: null, slotStart: getTime(30 * 60) });
    expect(matchBookings(plan, 'trip', [today, tomorrow])).toEqual([today, undefined]);
  });
});

describe('replanning', () => {
  const from = { progress: drive([[[60, 0], 70]]), percent: 55, name: 'Here' };
  const attempts = listReplanAttempts(plan, {
    bookedStationIds: ['second'],
    avoidedStationIds: ['first'],
    from,
  });

  test('tries to keep the booked stops before it gives them up', () => {
    const requiredIds = attempts.map(({ requiredStops }) =>
      requiredStops.map(({ stationId }) => stationId),
    );
    expect(requiredIds).toEqual([['second'], []]);
  });

  test('replaces a failed stop from where the driver is', () => {
    const next = planOf(planTrip(atlas, attempts[0]!, car));
    expect(findReplacementStop(plan, next, first)).toMatchObject({
      station: { id: 'spare' },
      atKm: expect.closeTo(60, 0),
    });
  });

  test('"Charge here instead" takes the place of the nearest stop', () => {
    const [trip] = listReplanAttempts(plan, {
      bookedStationIds: [],
      substitute: { stationId: 'spare', atKm: 120 },
    });
    const { stops } = planOf(planTrip(atlas, trip!, car));
    expect(stops.map(({ station }) => station.id)).toEqual(['spare', 'second']);
  });
});

test('a backup that the driver passes on the way is said to be before its stop', () => {
  expect(locateBackup(plan, first, first.backup!.station).side).toBe('before');
});
