import { expect, test } from 'vitest';
import { aConnector, aLocation, anEvse, officeHours } from '../../../../test/support/locations';
import { readLocation, readPlug, tidy, type Listing } from '.';

const NOON = Date.parse('2030-01-07T12:00:00+05:30');
const sender = {
  id: 'net',
  name: 'Net',
  parties: [{ countryCode: 'IN', partyId: 'ABC', name: 'Alpha' }],
};
const read = (overrides: object, now = NOON) =>
  readLocation(tidy(aLocation('1', overrides)), sender, now) as Listing;
const readConnector = (overrides: object, location = {}) =>
  read({ ...location, evses: [anEvse('E', { connectors: [aConnector(overrides)] })] })
    .connectors[0];

test.each([
  ['ccs2', ['IEC_62196_T2_COMBO', 'CCS-II', 'ccs 2', 'CCS Type 2']],
  ['ccs1', ['IEC_62196_T1_COMBO', 'CCS1']],
  ['type2', ['IEC_62196_T2', 'Type-II AC', 'type 2']],
  ['type1', ['IEC_62196_T1']],
  ['chademo', ['CHAdeMO']],
  ['bharat_ac', ['IEC_60309_2_single_16', 'AC_001', 'IEC_60309', 'Bharat AC-001']],
  ['bharat_dc', ['DC_001', 'Bharat DC-001']],
  ['lev_ac', ['LEV AC', 'IS_17017_22_1']],
  ['type6', ['IEC_62196_6', 'IS 17017-2-6', 'Type 6']],
  ['type7', ['IS_17017_2_7', 'is_17017_2_s7', 'LECCS']],
  ['socket_15a', ['DOMESTIC_M', 'DOMESTIC_F', '15 A socket']],
  ['other', ['PANTOGRAPH_TOP_DOWN', 'IEC_60309_2_three_32', '']],
])('%s has many spellings', (plug, names) => {
  expect(names.map((name) => readPlug(name))).toEqual(names.map(() => plug));
});

test('a plug’s meaning depends on its voltage and its country', () => {
  expect(readConnector({ standard: 'GBT_DC', max_voltage: 72 })?.standard).toBe('bharat_dc');
  expect(readConnector({ standard: 'GB_T_20234_T3', max_voltage: null })?.standard).toBe(
    'bharat_dc',
  );
  expect(readConnector({ standard: 'GBT_DC', max_voltage: 750 })?.standard).toBe('gbt');
  expect(readConnector({ standard: 'DOMESTIC_F' }, { country: 'DEU' })?.standard).toBe('other');
  expect(readConnector({ power_type: 'AC_3_PHASE' })?.current).toBe('DC');
});

test.each([
  ['IEC_62196_T2', 'AC_3_PHASE', 230, 32, 22, 22],
  ['IEC_62196_T2', 'AC_3_PHASE', 230, 32, '22000', 22],
  ['IEC_62196_T2', 'AC_3_PHASE', 230, 32, null, 22.1],
  ['IEC_62196_T2', 'AC_3_PHASE', 400, 32, 0, 22.2],
  ['IEC_62196_T2', 'AC_1_PHASE', 230, 32, null, 7.4],
  ['DOMESTIC_M', 'AC', 230, 15, 750, 0.8],
  ['IEC_62196_T2_COMBO', 'DC', 1000, 300, 240, 240],
  ['IEC_62196_T2_COMBO', 'AC_3_PHASE', 400, 150, null, 60],
  ['IEC_62196_T2_COMBO', 'DC', 1000, 1000, null, 400],
  ['IEC_62196_6', 'DC', 60, 15, 900, 0.9],
  ['CHADEMO', 'DC', 0, 0, null, 0],
])(
  '%s, %s at %s V and %s A, stating %s, gives %s kW',
  (standard, power_type, max_voltage, max_amperage, max_electric_power, kw) => {
    expect(
      readConnector({ standard, power_type, max_voltage, max_amperage, max_electric_power })
        ?.powerKw,
    ).toBe(kw);
  },
);

test('statuses map to ours, and an EVSE that is not there is not listed', () => {
  const statuses = [
    'available',
    'BLOCKED',
    'RESERVED',
    'INOPERATIVE',
    'constructor',
    null,
    'PLANNED',
    'REMOVED',
  ];
  const location = {
    opening_times: officeHours,
    evses: statuses.map((status, at) => anEvse(`${at}`, { status })),
  };
  expect(read(location).connectors.map(({ status }) => status)).toEqual([
    'available',
    'charging',
    'reserved',
    'outoforder',
    'unknown',
    'unknown',
  ]);
  expect(read(location, Date.parse('2030-01-08T00:00:00+05:30')).connectors[3]?.status).toBe(
    'unknown',
  );
});

test.each([
  [{ id: '#NA' }, 'no_id'],
  [{ publish: false }, 'not_published'],
  [{ publish: 'false' }, 'not_published'],
  [{ evses: null }, 'no_evse_in_service'],
  [{ evses: [anEvse('E', { status: 'REMOVED' })] }, 'no_evse_in_service'],
  [{ evses: 'many' }, 'no_connectors'],
  [{ evses: [anEvse('E', { connectors: [null] })] }, 'no_connectors'],
  [{ coordinates: { latitude: '', longitude: '' } }, 'no_position'],
  [{ coordinates: { latitude: 0, longitude: 0 } }, 'no_position'],
  [{ coordinates: { latitude: 185.2, longitude: 73 } }, 'no_position'],
])('%j is skipped as %s', (overrides, reason) => {
  expect(read(overrides)).toBe(reason);
});

test('an untidy location reads like a clean one', () => {
  const { tariff_ids, max_electric_power, ...connector } = aConnector({
    id: 1,
    tariffId: 1,
    maxElectricPower: '60',
  });
  const coordinates = { latitude: '18,5204', longitude: 73.8567 };
  const untidy = read({
    id: 1,
    party_id: null,
    publish: null,
    time_zone: 'India/Pune',
    coordinates: { latitude: 18.5204, longitude: 18.5204 },
    evses: [null, anEvse('E1', { coordinates, connectors: [connector, connector, 7] })],
  });
  expect(untidy).toEqual(read({}));
});

test('opening hours keep what can be read', () => {
  const opening_times = {
    regular_hours: [{ weekday: '5', period_begin: '6:30', period_end: '24:00' }, { weekday: 9 }],
    exceptional_closings: [
      { period_begin: '2030-01-07T06:30:00', period_end: '2030-01-07T06:30:01Z' },
    ],
  };
  expect(read({ opening_times }).station.hours).toEqual({
    weekly: [{ day: 5, opens: 390, closes: 0 }],
    openings: [],
    closings: [{ from: NOON, until: NOON + 1000 }],
  });
  expect(read({ opening_times: { twentyfourseven: false } }).station.hours).toBeNull();
});

test('an Indian site with latitude and longitude exchanged is corrected', () => {
  const { station } = read({
    country: 'IND',
    coordinates: { latitude: '73.8567', longitude: '18.5204' },
  });
  expect(station).toMatchObject({ lat: 18.5204, lng: 73.8567 });
});

test('an Indian site with a position abroad is skipped with the reason', () => {
  expect(read({ country: 'IND', coordinates: { latitude: '52.1', longitude: '5.1' } })).toBe(
    'outside_india',
  );
});

test('a connector with no id is listed without an address for commands', () => {
  expect(readConnector({ id: null })).toMatchObject({ status: 'available', ocpi: null });
});

test('an impossible power is unknown', () => {
  const impossible = { max_electric_power: 9e9, max_voltage: 400_000, max_amperage: 32_000 };
  expect(readConnector(impossible).powerKw).toBe(0);
});
