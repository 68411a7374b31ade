import {
  chooseNewerPin,
  inferConnectorStatus,
  matchPins,
  noFilter,
  pinOf,
  sortMatches,
  type StationFacts,
  type StationFilter,
} from '@urjapath/domain/pins';
import { simpleTariff } from '@urjapath/domain/tariffs';
import { pinRow, readPin } from '@urjapath/domain/tiles';
import { DAY, HOUR, MINUTE } from '@urjapath/domain/time';
import { describe, expect, it } from 'vitest';
import { listedFacts, stationFacts } from '../../../../test/support/stations';

const TEN_AM = Date.parse('2030-01-07T10:00:00+05:30');

/** As the phone gets it: through a tile. */
const stored = (stationDetails: StationFacts) =>
  readPin(JSON.parse(JSON.stringify(pinRow(pinOf(stationDetails, TEN_AM)))));

const standing = (
  stationDetails: StationFacts,
  filter: Partial<StationFilter> = {},
  now = TEN_AM,
) => matchPins([stored(stationDetails)], { ...noFilter, ...filter }, now)[0]?.standing;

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
    const stationDetails = stationFacts({}, [
      { status: 'charging' },
      { standard: 'type2', powerKw: 7, tariffIds: ['cheap'] },
    ]);
    expect(standing(stationDetails)).toMatchObject({
      status: 'available',
      price: { paise: 11_80 },
    });
    expect(standing(stationDetails, { minPowerKw: 60 })).toMatchObject({
      status: 'busy',
      price: { paise: 23_60 },
    });
    expect(standing(stationDetails, { minPowerKw: 60, freeNow: true })).toBeUndefined();
    expect(standing(stationDetails, { minPowerKw: 60, plugs: ['type2'] })).toBeUndefined();
  });

  it('counts availability per EVSE', () => {
    const stationDetails = stationFacts({}, [
      { evseKey: 'a' },
      { evseKey: 'a' },
      { evseKey: 'b', status: 'charging' },
      { evseKey: 'b', standard: 'chademo' },
    ]);
    expect(standing(stationDetails)?.chargers).toEqual({ free: 1, total: 2 });
    expect(standing(stationDetails, { plugs: ['chademo'] })?.status).toBe('busy');
  });

  it('has an unknown status, and cannot be booked, when listed or unseen', () => {
    expect(standing(stationFacts(), { bookable: true })).toBeDefined();
    for (const stationDetails of [listedFacts({}), stationFacts({ unseen: true })]) {
      expect(standing(stationDetails, { plugs: ['ccs2'] })?.status).toBe('unknown');
      expect(standing(stationDetails, { bookable: true })).toBeUndefined();
    }
  });

  it('is closed outside its hours, whatever its chargers say', () => {
    const stationDetails = stationFacts({ hours: daytime });
    expect(standing(stationDetails, { openNow: true })?.status).toBe('available');
    expect(standing(stationDetails, {}, TEN_AM + 8 * HOUR)?.status).toBe('closed');
    expect(standing(stationDetails, { openNow: true }, TEN_AM + DAY)).toBeUndefined();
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
    const stationDetails = {
      ...stationFacts(),
      tariffs: [{ ...tariff, rates: [night, ...tariff.rates] }],
    };
    const prices = [0, 13, 19, 21].map(
      (hours) => standing(stationDetails, {}, TEN_AM + hours * HOUR)?.price?.paise,
    );
    expect(prices).toEqual([23_60, 11_80, 11_80, 23_60]);
  });

  it('takes the status and price of the wanted fuel', () => {
    const stationDetails = stationFacts({ kind: 'fuel', fuels: [petrol, cng] }, []);
    expect(standing(stationDetails)).toMatchObject({
      status: 'available',
      price: { paise: 102_86, per: 'litre' },
    });
    expect(standing(stationDetails, { fuels: ['cng'] })).toMatchObject({
      status: 'offline',
      price: { per: 'kg' },
    });
    expect(standing(stationDetails, { fuels: ['h2'] })).toBeUndefined();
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
  const stationDetails = stationFacts({
    name: 'सिटी "हब"',
    hours: daytime,
    fuels: [cng],
    packs: [pack],
    reliabilityScore: 0,
  });
  expect(stored(stationDetails)).toEqual(pinOf(stationDetails, TEN_AM));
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

const ccs2Car = { plugs: ['ccs2' as const], fuels: [], packType: null };
const cngCar = { plugs: [], fuels: ['cng' as const, 'petrol' as const], packType: null };
const cngInStock = { ...cng, available: true };
const slowGun = { standard: 'type2' as const, powerKw: 7, tariffIds: ['cheap'] };
const createReport = <Value>(value: Value) => ({
  value,
  source: 'staff' as const,
  reportedAt: TEN_AM,
});
const createPump = (fields: Partial<StationFacts['station']>) =>
  stationFacts({ kind: 'fuel', fuels: [petrol, cngInStock], ...fields }, []);

function sortIds(order: 'distance' | 'wait' | 'price', all: StationFacts[], filter = noFilter) {
  const matches = matchPins(all.map(stored), filter, TEN_AM);
  return sortMatches(matches, order, { lat: 12.97, lng: 77.59 }).map(({ pin }) => pin.id);
}

describe('the featured offers', () => {
  it('leave out the price of a fuel that is out of stock', () => {
    const pump = createPump({ fuels: [{ ...petrol, available: false }, cngInStock] });
    expect(standing(pump)).toMatchObject({ status: 'available', price: { paise: 89_00 } });
  });

  it.each(['outoforder', 'charging'] as const)(
    'leave out the power of a gun that is %s',
    (status) => {
      const { featured } = standing(stationFacts({}, [{ status }, slowGun]))!;
      expect(featured.guns).toMatchObject([{ powerKw: 7 }]);
    },
  );

  it('leave out the price of a pack type that has run out', () => {
    const packs = [
      { ...pack, ready: 1 },
      { ...pack, packType: '60V', pricePaise: 140_00 },
    ];
    expect(standing(stationFacts({ kind: 'swap', packs }, []))?.price?.paise).toBe(140_00);
  });

  it("have the price of the gun that fits the driver's vehicle", () => {
    const stationDetails = stationFacts({}, [{}, slowGun]);
    expect(standing(stationDetails, { preferredFit: ccs2Car })?.price?.paise).toBe(23_60);
  });

  it('have the CNG price for a CNG vehicle', () => {
    expect(standing(createPump({}), { preferredFit: cngCar })?.price?.per).toBe('kg');
  });
});

describe('usability', () => {
  it('is false when the only free gun does not fit', () => {
    const stationDetails = stationFacts({}, [{ status: 'charging' }, slowGun]);
    expect(standing(stationDetails, { preferredFit: ccs2Car })).toMatchObject({
      status: 'available',
      isUsable: false,
    });
  });

  it('is false for a free gun that we cannot start', () => {
    const stationDetails = stationFacts({}, [{ startBlocker: 'charger_needs_card' }]);
    expect(standing(stationDetails)).toMatchObject({
      status: 'unknown',
      isUsable: false,
      guns: [{ isUnstartable: true }],
    });
  });

  it.each(['distance', 'price'] as const)('leads when sorting by %s', (order) => {
    const all = [
      stationFacts({ id: 'broken' }, [{ status: 'outoforder', tariffIds: ['free'] }]),
      listedFacts({ id: 'listed', lat: 12.98 }),
      stationFacts({ id: 'busy', lat: 12.99 }, [{ status: 'charging' }]),
      stationFacts({ id: 'free', lat: 13 }),
    ];
    expect(sortIds(order, all)).toEqual(['free', 'busy', 'listed', 'broken']);
  });
});

describe('queue reports', () => {
  const reports = { queue: createReport(20), pressure: createReport('low' as const) };
  const pump = createPump({ fuelReports: { cng: reports, petrol: { queue: createReport(0) } } });

  it('reach a card with the longest wait, its source and its time', () => {
    expect(standing(pump)?.reports).toEqual({ fuel: 'cng', ...reports });
  });

  it('lapse after 45 minutes with no new tile', () => {
    expect(standing(pump, {}, TEN_AM + 45 * MINUTE - 1)?.reports).not.toBeNull();
    expect(standing(pump, {}, TEN_AM + 45 * MINUTE)?.reports).toBeNull();
  });

  it("never give a CNG driver the petrol pump's queue", () => {
    const stationDetails = createPump({ fuelReports: { petrol: { queue: createReport(0) } } });
    expect(standing(stationDetails, { preferredFit: cngCar })?.reports).toBeNull();
  });

  it('are hidden once the fuel is out of stock', () => {
    expect(
      standing(createPump({ fuels: [petrol, cng], fuelReports: { cng: reports } }))?.reports,
    ).toBeNull();
  });

  it('sort by drive plus wait, with unreported stations last', () => {
    const createQueue = (id: string, lat: number, minutes: number) =>
      createPump({ id, lat, fuelReports: { cng: { queue: createReport(minutes) } } });
    const all = [
      createPump({ id: 'unreported' }),
      createQueue('1 km, 40 min', 12.98, 40),
      createQueue('3 km, 10 min', 13, 10),
      createQueue('20 km, no queue', 13.15, 0),
    ];
    expect(sortIds('wait', all)).toEqual([
      '3 km, 10 min',
      '1 km, 40 min',
      '20 km, no queue',
      'unreported',
    ]);
  });
});

it("filters by the feed's, the staff's and drivers' amenities together", () => {
  const stationDetails = stationFacts({
    amenities: ['food'],
    addedAmenities: ['restroom'],
    taggedAmenities: ['lighting'],
  });
  expect(standing(stationDetails, { amenities: ['food', 'restroom', 'lighting'] })).toBeDefined();
  expect(standing(stationDetails, { amenities: ['food', 'easy_access'] })).toBeUndefined();
});

describe("a station's tile pin and its saved details", () => {
  const broken = { status: 'outoforder' as const, statusAt: 10 };
  const working = stationFacts({}, [{}, {}, slowGun]);
  const olderPin = stored(working);
  const newerPin = stored(stationFacts({}, [broken, broken, slowGun]));
  const inferStatuses = (pin: typeof olderPin) =>
    working.connectors.map((connector) => inferConnectorStatus(connector, olderPin, pin));

  it('yield the newer pin, whichever holds it', () => {
    expect(chooseNewerPin(newerPin, olderPin, TEN_AM)).toBe(newerPin);
    expect(chooseNewerPin(olderPin, newerPin, TEN_AM)).toBe(newerPin);
  });

  it('give connectors the status that all guns of their type now share', () => {
    expect(inferStatuses(newerPin)).toEqual(['outoforder', 'outoforder', null]);
  });

  it('give connectors an unknown status where guns of their type now differ', () => {
    expect(inferStatuses(stored(stationFacts({}, [broken, {}, slowGun])))).toEqual([
      'unknown',
      'unknown',
      null,
    ]);
  });
});
