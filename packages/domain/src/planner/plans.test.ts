import type { Pin } from '@urjapath/domain/pins';
import { planTrip } from '@urjapath/domain/planner';
import { MINUTE } from '@urjapath/domain/time';
import { bookingFor, totalsOf, type Trip, type TripPlan } from '@urjapath/domain/trips';
import { describe, expect, test } from 'vitest';
import {
  at,
  atlasOf,
  car,
  daily,
  highway,
  planOf,
  station,
  swaps,
  tripTo,
} from '../../../../test/support/trips/builders';

const main = highway([0, 0], [300, 0]);
const answer = (pins: Pin[], trip: Partial<Trip> = {}, roads = [main], vehicle = car) =>
  planTrip(atlasOf(roads, pins), tripTo([300, 0], trip), vehicle);
const plan = (...given: Parameters<typeof answer>) => planOf(answer(...given));
const stopsOf = ({ stops }: TripPlan) => stops.map(({ station }) => station.id);

describe('stops', () => {
  test('300 km on 40 kWh from 80% needs one, and charges no more than it must', () => {
    const { stops, end, credit } = plan([station('half', [150, 0])]);
    expect(stops).toMatchObject([{ warnings: [], waitMinutes: 0, backup: null }]);
    expect(end.atKm).toBeCloseTo(300, 0);
    expect(end.arrivePercent).toBe(20);
    // 140 km of range is 21 kWh in the battery, and 22.6 on the meter.
    expect(stops[0]!.minutes).toBeCloseTo(5 + 27.1, 0);
    expect(stops[0]!.costPaise! / 100).toBeCloseTo(451.6, 0);
    expect(credit).toBe('Surveyors');
  });

  test('a margin for hills can call for a stop where none was needed', () => {
    const destination = { ...at([150, 0]), name: 'Near' };
    const pins = [station('mid', [90, 0])];
    expect(stopsOf(plan(pins, { destination }))).toEqual([]);
    expect(stopsOf(plan(pins, { destination, marginPercent: 20 }))).toEqual(['mid']);
  });

  test('broken chargers and other plugs are passed by', () => {
    const pins = [
      station('broken', [150, 0], {}, { status: 'offline' }),
      station('chademo', [150, 0], {}, { plug: 'chademo' }),
      station('slow', [140, 0], {}, { powerKw: 15 }),
    ];
    const { stops, alongRoute } = plan(pins);
    expect([...stops, ...alongRoute].map(({ station }) => station.id)).toEqual(['slow', 'slow']);
  });

  test('the route leaves the fastest road when that has no charger', () => {
    const roads = [main, highway([0, 0], [140, 50], [300, 0])];
    expect(plan([station('north', [140, 50])], {}, roads).stops).toMatchObject([{ warnings: [] }]);
  });

  test.each([
    ['unreliable', station('flawed', [150, 0], { reliability: 69 })],
    ['unbookable', station('flawed', [150, 0], { bookable: false })],
  ])('a station that is %s loses by 20 minutes that are never shown', (warning, flawed) => {
    const rival = (powerKw: number) => station('sound', [149, 0], {}, { powerKw });
    expect(stopsOf(plan([flawed, rival(30)]))).toEqual(['sound']);
    const forced = plan([flawed, rival(25)]);
    expect(forced.stops).toMatchObject([{ station: { id: 'flawed' }, warnings: [warning] }]);
    expect(forced.end.arriveAt).toBe(plan([station('sound', [150, 0])]).end.arriveAt);
  });

  test('a station with no score ranks between a good one and a bad one', () => {
    const scored = (reliability: number | null) =>
      station(`${reliability}`, [150, 0], { reliability });
    expect(stopsOf(plan([scored(null), scored(70)]))).toEqual(['70']);
    expect(plan([scored(69), scored(null)]).stops).toMatchObject([{ warnings: ['unrated'] }]);
  });

  test('a station up a side road costs its detour both ways, a penalty and a warning', () => {
    const roads = [main, highway([145, 0], [145, 20])];
    const aside = station('aside', [145, 6]);
    const { stops, end } = plan([aside], {}, roads);
    expect(stops).toMatchObject([{ warnings: ['off_route'], detourKm: expect.closeTo(6, 1) }]);
    expect(end.atKm).toBeCloseTo(300 + 12, 0);
    const slower = plan([aside, station('slower', [150, 0], {}, { powerKw: 25 })], {}, roads);
    expect(stopsOf(slower)).toEqual(['slower']);
    expect(slower.end.arriveAt).toBeGreaterThan(end.arriveAt);
  });

  test('it waits for a station to open only when that is quickest', () => {
    const late = station('late', [150, 0], { hours: daily(10, 22) });
    const [stop] = plan([late]).stops;
    expect(stop!.waitMinutes).toBeCloseTo(67, 0);
    expect(bookingFor(stop!)).toEqual({
      stationId: 'late',
      type: 'charge',
      startAt: Date.parse('2030-01-07T10:00:00+05:30'),
      minutes: 33,
      amountPaise: 500_00,
    });
    expect(stopsOf(plan([late, station('open', [149, 0], {}, { powerKw: 25 })]))).toEqual(['open']);
  });

  test('a nearly empty car reaches a charger in town without going by the highway', () => {
    const pins = [station('town', [1, 8]), station('half', [150, 0])];
    const origin = { ...at([0, 8]), name: 'Home' };
    expect(stopsOf(plan(pins, { origin, startPercent: 21 }))).toEqual(['town', 'half']);
  });

  test('a swap vehicle stops where there are packs, and pays for each', () => {
    const auto = {
      ...car,
      body: 'three_wheeler' as const,
      connectorTypes: [],
      swapPackType: 'pack',
      swapPackCount: 2,
    };
    const pins = [
      station('plug', [150, 0]),
      station('empty', [150, 0], swaps(0)),
      station('packs', [120, 0], swaps()),
    ];
    const { stops, end, trip } = plan(pins, {}, [main], auto);
    expect(stops).toMatchObject([
      { station: { id: 'packs', gun: null }, minutes: 5, costPaise: 180_00 },
    ]);
    expect((end.arriveAt - trip.departAt) / MINUTE).toBeCloseTo(5 + (300 / 35) * 60, 0);
  });
});

describe('backups', () => {
  const stop = station('stop', [150, 0]);
  const slow = (id: string, east: number, fields = {}) =>
    station(id, [east, 0], fields, { powerKw: 15 });

  test('one is open, and within reach of the charge on arrival', () => {
    const pins = [stop, slow('shut', 155, { hours: daily(18, 22) }), slow('next', 180)];
    expect(plan(pins).stops[0]!.backup).toMatchObject({
      station: { id: 'next' },
      km: expect.closeTo(30, 0),
      arrivePercent: expect.closeTo(12.5, 0),
    });
  });

  test('with none in reach, it is the last station before the stop', () => {
    const { backup } = plan([stop, slow('far', 210), slow('earlier', 80)]).stops[0]!;
    expect(backup).toMatchObject({ station: { id: 'earlier' }, arrivePercent: null });
  });
});

describe('gaps', () => {
  test('a stretch beyond the range is named by its two stations', () => {
    expect(answer([station('last', [40, 0]), station('next', [280, 0])])).toMatchObject({
      gap: {
        cause: 'range',
        from: { name: 'last' },
        to: { name: 'next' },
        km: expect.closeTo(240, 0),
        rangeKm: expect.closeTo(213, 0),
      },
    });
  });

  test('a first station out of reach is told apart', () => {
    expect(answer([station('first', [200, 0])])).toMatchObject({
      gap: { cause: 'first_stop', from: { name: 'Start' }, to: { name: 'first' } },
    });
  });

  test('no straight line joins two networks of real roads', () => {
    const islands = [highway([0, 0], [130, 0]), highway([170, 0], [300, 0])];
    const pins = [station('west', [125, 0]), station('east', [175, 0])];
    expect(answer(pins, {}, islands)).toMatchObject({ gap: { cause: 'no_road' } });
  });
});

describe('without road data', () => {
  const pins = [80, 150, 220].map((east) => station(`km${east}`, [east, 0]));

  test.each([
    ['at all', []],
    ['for most of the trip', [highway([0, 0], [60, 0])]],
  ])('%s, the whole plan is an estimate', (_, roads) => {
    const estimate = plan(pins, {}, roads);
    expect(estimate.end.atKm).toBeCloseTo(390, 0);
    expect(totalsOf(estimate).estimatedKm).toBeCloseTo(estimate.end.atKm);
    expect(estimate.credit).toBeNull();
  });

  test('for the last stretch, only that is an estimate', () => {
    const { stops, end } = plan(pins, {}, [highway([0, 0], [260, 0])]);
    expect(stops[0]!.leg.estimatedKm).toBeCloseTo(0, 1);
    expect(end.leg.estimatedKm).toBeCloseTo(52, 0);
  });

  test('or stations, a short trip is still planned', () => {
    expect(plan([], { destination: { ...at([100, 0]), name: 'Near' } }, []).end.atKm).toBeCloseTo(
      130,
      0,
    );
  });
});
