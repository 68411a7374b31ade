import type { Pin } from '@urjapath/domain/pins';
import { planTrip, planWithAlternatives } from '@urjapath/domain/planner';
import { bookingFor, totalsOf, type Trip, type TripPlan } from '@urjapath/domain/trips';
import { plainVehicle } from '@urjapath/domain/vehicles';
import { describe, expect, test } from 'vitest';
import {
  at,
  atlasOf,
  car,
  highway,
  planOf,
  sellFuel,
  station,
  tripTo,
  type Km,
} from '../../../../test/support/trips/builders';
import { replay } from '../../../../test/support/trips/replay';

const main = highway([0, 0], [600, 0]);
const createPlace = (where: Km, name = 'Via') => ({ ...at(where), name });
const createStations = (eastKm: number[], fields: Partial<Pin> = {}) =>
  eastKm.map((km) => station(`km${km}`, [km, 0], fields));
const listStopIds = ({ stops }: TripPlan) => stops.map(({ station }) => station.id);

/** Plans 300 km east, and checks the plan by driving it. */
function planAndReplay(pins: Pin[], fields: Partial<Trip>, roads = [main]): TripPlan {
  const atlas = atlasOf(roads, pins);
  const plan = planOf(planTrip(atlas, tripTo([300, 0], fields), car));
  replay(atlas, plan, car);
  return plan;
}

describe('via points', () => {
  const roads = [main, highway([100, 0], [100, 120])];

  test('the route passes each in order', () => {
    const vias = [createPlace([200, 0]), createPlace([100, 50])];
    const plan = planAndReplay(createStations([90, 150, 220]), { vias }, roads);
    expect([...plan.viaKm, plan.end.atKm].map(Math.round)).toEqual([200, 350, 600]);
  });

  test('a stop before one charges for the road beyond it', () => {
    const plan = planAndReplay(createStations([120]), { vias: [createPlace([150, 0])] });
    expect(listStopIds(plan)).toEqual(['km120']);
  });

  test('a round trip can call at one station twice', () => {
    const fields = { vias: [createPlace([200, 0])], destination: createPlace([0, 0]) };
    expect(listStopIds(planAndReplay(createStations([120]), fields))).toEqual(['km120', 'km120']);
  });

  test('one beyond the range gives the gap that includes the way back from it', () => {
    const trip = tripTo([300, 0], { vias: [createPlace([100, 120])] });
    const result = planTrip(atlasOf(roads, createStations([90, 200])), trip, car);
    expect(result).toMatchObject({ gap: { cause: 'range', from: { name: 'km90' } } });
  });
});

describe('chosen stops', () => {
  const pins = [station('fast', [150, 0]), station('slow', [120, 0], {}, { powerKw: 25 })];

  test('an avoided station is neither a stop nor a backup', () => {
    const { stops } = planAndReplay(pins, { avoidedStationIds: ['fast'] });
    expect(stops).toMatchObject([{ station: { id: 'slow' }, backup: null }]);
  });

  test('a required station adds at least the requested charge', () => {
    const requiredStops = [{ stationId: 'slow', viaCount: 0, minGainPercent: 30 }];
    const [stop] = planAndReplay(pins, { requiredStops }).stops;
    expect(stop!.station.id).toBe('slow');
    expect(stop!.leavePercent - stop!.arrivePercent).toBeCloseTo(30);
  });

  test('a required station that is gone is left out', () => {
    const requiredStops = [{ stationId: 'gone', viaCount: 0, minGainPercent: 30 }];
    expect(listStopIds(planAndReplay(pins, { requiredStops }))).toEqual(['fast']);
  });

  test('food and toilets outweigh a slightly faster charger only when preferred', () => {
    const dhaba = station('dhaba', [149, 0], { amenities: ['food', 'restroom'] }, { powerKw: 30 });
    expect(listStopIds(planAndReplay([...pins, dhaba], {}))).toEqual(['fast']);
    expect(listStopIds(planAndReplay([...pins, dhaba], { prefersAmenities: true }))).toEqual([
      'dhaba',
    ]);
  });
});

test.each([10, 40])('the destination keeps its own reserve of %i percent', (endPercent) => {
  const { end } = planAndReplay(createStations([150]), { endPercent });
  expect(end.arrivePercent).toBeCloseTo(endPercent);
});

test('a lower reserve at the destination does not apply to stops', () => {
  const trip = tripTo([300, 0], { endPercent: 5 });
  expect(planTrip(atlasOf([main], createStations([180])), trip, car)).toHaveProperty('gap');
});

describe('breaks', () => {
  test('they are taken at stations, for at least 15 minutes', () => {
    const { stops, end } = planAndReplay(createStations([50, 100, 150, 200, 250]), {
      breakHours: 2,
    });
    expect(Math.max(...[...stops, end].map(({ leg }) => leg.minutes))).toBeLessThanOrEqual(120);
    expect(Math.min(...stops.map(({ minutes }) => minutes))).toBeGreaterThan(14.99);
  });

  test('a stretch with no station gets one at the roadside', () => {
    const { stops } = planAndReplay(createStations([150]), { breakHours: 2 });
    expect(stops[0]!.leg.breakCount).toBe(1);
  });
});

describe('alternatives', () => {
  function listPlans(pins: Pin[], end: Km) {
    const answer = planWithAlternatives(atlasOf([main], pins), tripTo(end), car);
    const plans = 'plan' in answer ? [answer.plan, ...answer.alternatives] : [];
    return plans.map((plan) => [plan.goals, listStopIds(plan)]);
  }

  test('one plan that is best at everything stands alone', () => {
    expect(listPlans(createStations([150]), [300, 0])).toEqual([
      [['fastest', 'cheapest', 'fewest_stops'], ['km150']],
    ]);
  });

  test('a slower, cheaper station makes a cheapest plan', () => {
    const cheap = station('cheap', [140, 0], {}, { powerKw: 25, prices: [[0, 12_00]] });
    expect(listPlans([...createStations([150]), cheap], [300, 0])[1]).toEqual([
      ['cheapest'],
      ['cheap'],
    ]);
  });

  test('an unpriced station is never called cheapest', () => {
    const unpriced = station('unpriced', [140, 0], {}, { prices: [] });
    expect(listPlans([...createStations([150]), unpriced], [300, 0])).toHaveLength(1);
  });

  test('charging to full makes a plan with fewest stops', () => {
    expect(listPlans(createStations([155, 260]), [367, 0])).toEqual([
      [
        ['fastest', 'cheapest'],
        ['km155', 'km260'],
      ],
      [['fewest_stops'], ['km155']],
    ]);
  });
});

describe('a trip under way', () => {
  const planUnderWay = (pins: Pin[], startPercent: number) =>
    planTrip(atlasOf([main], pins), tripTo([200, 0], { startPercent, isUnderWay: true }), car);

  test('may use its reserve to reach the first stop', () => {
    const [stop] = planOf(planUnderWay(createStations([30]), 18)).stops;
    expect(stop!.arrivePercent).toBeCloseTo(6.75, 1);
  });

  test('prefers a slower charger to arriving nearly empty', () => {
    const near = station('near', [8, 0], {}, { powerKw: 15 });
    expect(listStopIds(planOf(planUnderWay([near, ...createStations([38])], 18)))[0]).toBe('near');
  });

  test('is told the nearest station when none is safely in reach', () => {
    expect(planUnderWay(createStations([46, 90]), 18)).toMatchObject({
      gap: { nearest: { station: { id: 'km46' }, km: expect.closeTo(46, 0) } },
    });
  });
});

describe('fuel', () => {
  const cngCar = { ...car, ...plainVehicle('CNG car', 'cng', 'car') };
  function planOnCng(pins: Pin[], petrolKm: number) {
    const trip = tripTo([400, 0], { tank: { rangeKm: 200, kmPerUnit: 25, petrolKm } });
    return planTrip(atlasOf([main], pins), trip, cngCar);
  }
  const createPumps = (...eastKm: number[]) => createStations(eastKm, sellFuel('cng'));

  test('a CNG car stops only where its own fuel is in stock', () => {
    const petrol = station('petrol', [115, 0], sellFuel('petrol'));
    const outOfStock = station('outOfStock', [110, 0], sellFuel('cng', { status: 'offline' }));
    const plan = planOf(planOnCng([petrol, outOfStock, ...createPumps(100, 250)], 0));
    expect(plan.alongRoute.map(({ station }) => station.id)).toEqual(['km100', 'km250']);
  });

  test('a stop fills the tank, and books that much fuel', () => {
    const [stop] = planOf(planOnCng(createPumps(100, 250), 0)).stops;
    // 140 km of range is 5.6 kg at ₹80.
    expect(stop).toMatchObject({ leavePercent: 100, costPaise: expect.closeTo(448_00, -2) });
    expect(bookingFor(stop!)).toMatchObject({ type: 'fuel', fuel: 'cng', amountPaise: 500_00 });
  });

  test('petrol as the reserve lets the CNG run lower, without being burnt', () => {
    const pumps = createPumps(150, 340);
    expect(planOnCng(pumps, 0)).toHaveProperty('gap');
    expect(totalsOf(planOf(planOnCng(pumps, 100))).petrolKm).toBe(0);
  });

  test('petrol bridges only what the CNG cannot', () => {
    const plan = planOf(planOnCng(createPumps(100, 140, 370), 200));
    expect(totalsOf(plan).petrolKm).toBeCloseTo(30, 0);
  });

  test('no alternative saves money or stops by burning more petrol', () => {
    const trip = tripTo([600, 0], { tank: { rangeKm: 200, kmPerUnit: 25, petrolKm: 600 } });
    const atlas = atlasOf([main], createPumps(140, 370, 500));
    expect(planWithAlternatives(atlas, trip, cngCar)).toMatchObject({ alternatives: [] });
  });

  test('petrol that covers each gap, but not both, makes no plan', () => {
    expect(planOnCng(createPumps(180), 70)).toHaveProperty('gap');
  });
});

test('stations along the route leave out the towns at its ends, and are spread out', () => {
  const town = Array.from({ length: 12 }, (_, index) => index + 1);
  const plan = planAndReplay(createStations([...town, 83, 84, 87, 150, 295]), {});
  expect(plan.alongRoute.map(({ station }) => station.id)).toEqual([
    expect.stringMatching(/^km8/),
    'km150',
  ]);
});
