// OCPI objects for tests, each valid until its overrides say otherwise.

const last_updated = '2025-01-01T00:00:00Z';

export const aConnector = (overrides: object = {}): any => ({
  id: '1',
  standard: 'IEC_62196_T2_COMBO',
  format: 'CABLE',
  power_type: 'DC',
  max_voltage: 500,
  max_amperage: 120,
  max_electric_power: 60_000,
  tariff_ids: ['1'],
  last_updated,
  ...overrides,
});

export const anEvse = (uid: string, overrides: object = {}): any => ({
  uid,
  evse_id: `IN*ABC*${uid}`,
  status: 'AVAILABLE',
  connectors: [aConnector()],
  last_updated,
  ...overrides,
});

export const aLocation = (id: string, overrides: object = {}): any => ({
  country_code: 'IN',
  party_id: 'ABC',
  id,
  publish: true,
  name: `Site ${id}`,
  address: '1 Station Road',
  city: 'Pune',
  country: 'IND',
  coordinates: { latitude: '18.520400', longitude: '73.856700' },
  time_zone: 'Asia/Kolkata',
  evses: [anEvse(`E${id}`)],
  last_updated,
  ...overrides,
});

export const aTariff = (price: unknown, overrides: object = {}): any => ({
  country_code: 'IN',
  party_id: 'ABC',
  id: '1',
  currency: 'INR',
  elements: [{ price_components: [{ type: 'ENERGY', price, vat: 18, step_size: 1 }] }],
  last_updated,
  ...overrides,
});

export const officeHours = {
  twentyfourseven: false,
  regular_hours: [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({
    weekday,
    period_begin: '08:00',
    period_end: '17:00',
  })),
};
