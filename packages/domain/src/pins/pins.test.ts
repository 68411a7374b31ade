import {
  matchPins,
  noFilter,
  pinOf,
  sortMatches,
  type StationFacts,
  type StationFilter,
} from '@urjapath/domain/pins';
import { simpleTariff } from '@urjapath/domain/tariffs';
import { pinRow, readPin } from '@urjapath/domain/tiles';
import { DAY, HOUR } from '@urjapath/domain/time';
import { describe, expect, it } from 'vitest';
import { listedFacts, stationFacts } from '../../../../test/support/stations';

const TEN_AM = Date.parse('2030-01-07T10:00:00+05:30');

/** As the phone gets it: through a tile. */
const stored = (facts: StationFacts) =>
  readPin(JSON.parse(JSON.stringify(pinRow(pinOf(facts, TEN_AM)))));

const standing = (facts: StationFacts, filter: Partial<StationFilter> = {}, now = TEN_AM) =>
  matchPins([stored(facts)], { ...noFilter, ...filter }, now)[0]?.standing;

const daytime = {
  weekly: [1, 2, 3, 4, 5].map((day) => ({ day, opens: 8 * 60, closes: 17 * 60 })),
  openings: [],
  closings: [{ from: TEN_AM + DAY, until: TEN_AM + 2 * DAY }],
};
const petrol = {
  fuel: 'petrol',
  pricePerUnit: '102.86',
  unit: 'litre',
  available: true,
  updatedAt: 5,
} as const;
const cng = {
  fuel: 'cng',
  pricePerUnit: '89',
  unit: 'kg',
  available: false,
  updatedAt: 9,
} as const;
const pack = { packType: '48V', pricePaise: 90_00, ready: 2, held: 1 };

describe('a station under a filter', () => {
  it('is listed as busy when its 60 kW gun is busy and only a 7 kW socket is free', () => {
    const facts = stationFacts({}, [
      { status: 'charging' },
      { standard: 'type2', powerKw: 7, tariffIds: ['cheap'] },
    ]);
    expect(standing(facts)).toMatchObject({ status: 'available', price: { paise: 11_80 } });
    expect(standing(facts, { minPowerKw: 60 })).toMatchObject({
      status: 'busy',
      price: { paise: 23_60 },
    });
    expect(standing(facts, { minPowerKw: 60, freeNow: true })).toBeUndefined();
    expect(standing(facts, { minPowerKw: 60, plugs: ['type2'] })).toBeUndefined();
  });

  it('counts availability per EVSE', () => {
    const facts = stationFacts({}, [
      { evseKey: 'a' },
      { evseKey: 'a' },
      { evseKey: 'b', status: 'charging' },
      { evseKey: 'b', standard: 'chademo' },
    ]);
    expect(standing(facts)?.chargers).toEqual({ free: 1, total: 2 });
    expect(standing(facts, { plugs: ['chademo'] })?.status).toBe('busy');
  });

  it('has an unknown status, and cannot be booked, when listed or unseen', () => {
    expect(standing(stationFacts(), { bookable: true })).toBeDefined();
    for (const facts of [listedFacts({}), stationFacts({ unseen: true })]) {
      expect(standing(facts, { plugs: ['ccs2'] })?.status).toBe('unknown');
      expect(standing(facts, { bookable: true })).toBeUndefined();
    }
  });

  it('is closed outside its hours, whatever its chargers say', () => {
    const facts = stationFacts({ hours: daytime });
    expect(standing(facts, { openNow: true })?.status).toBe('available');
    expect(standing(facts, {}, TEN_AM + 8 * HOUR)?.status).toBe('closed');
    expect(standing(facts, { openNow: true }, TEN_AM + DAY)).toBeUndefined();
    expect(standing(stationFacts(), { openNow: true })).toBeUndefined();
  });

  it('tells a missing price from a free charge', () => {
    expect(standing(stationFacts({}, [{ tariffIds: [] }]))?.price).toBeNull();
    expect(standing(stationFacts({}, [{ tariffIds: ['free'] }]))?.price?.paise).toBe(0);
  });

  it('follows a time-of-day tariff with no new tile', () => {
    const night = {
      ...simpleTariff('', 10).rates[0]!,
      conditions: [{ kind: 'time_of_day' as const, from: 22 * 60, until: 6 * 60 }],
    };
    const tariff = simpleTariff('standard', 20);
    const facts = { ...stationFacts(), tariffs: [{ ...tariff, rates: [night, ...tariff.rates] }] };
    const prices = [0, 13, 19, 21].map(
      (hours) => standing(facts, {}, TEN_AM + hours * HOUR)?.price?.paise,
    );
    expect(prices).toEqual([23_60, 11_80, 11_80, 23_60]);
  });

  it('takes the status and price of the wanted fuel', () => {
    const facts = stationFacts({ kind: 'fuel', fuels: [petrol, cng] }, []);
    expect(standing(facts)).toMatchObject({
      status: 'available',
      price: { paise: 102_86, per: 'litre' },
    });
    expect(standing(facts, { fuels: ['cng'] })).toMatchObject({
      status: 'offline',
      price: { per: 'kg' },
    });
    expect(standing(facts, { fuels: ['h2'] })).toBeUndefined();
  });

  it('fits a vehicle by its plugs or its pack, and does not count held packs', () => {
    const fit = { plugs: ['type6' as const], fuels: [], packType: '48V' };
    const swap = (held: number) => stationFacts({ kind: 'swap', packs: [{ ...pack, held }] }, []);
    expect(standing(swap(1), { fit })?.status).toBe('available');
    expect(standing(swap(2), { fit })?.status).toBe('busy');
    expect(standing(swap(1), { fit: { ...fit, packType: '60V' } })).toBeUndefined();
    expect(standing(stationFacts(), { fit })).toBeUndefined();
  });
});

it('stores a pin without loss', () => {
  const facts = stationFacts({
    name: 'सिटी "हब"',
    hours: daytime,
    fuels: [cng],
    packs: [pack],
    reliabilityScore: 0,
  });
  expect(stored(facts)).toEqual(pinOf(facts, TEN_AM));
});

it('sorts stations with no price or score last', () => {
  const pins = [
    stationFacts({ id: 'far', lat: 13.2, reliabilityScore: 60 }, [{ tariffIds: ['cheap'] }]),
    stationFacts({ id: 'near' }, [{ tariffIds: [] }]),
    stationFacts({ id: 'middle', lat: 13, reliabilityScore: 95 }),
  ].map(stored);
  const sorted = (order: 'distance' | 'price' | 'reliability') =>
    sortMatches(matchPins(pins, noFilter, TEN_AM), order, pins[1]!).map(({ pin }) => pin.id);
  expect(sorted('distance')).toEqual(['near', 'middle', 'far']);
  expect(sorted('price')).toEqual(['far', 'middle', 'near']);
  expect(sorted('reliability')).toEqual(['middle', 'far', 'near']);
});
