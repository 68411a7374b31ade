import { expect, test } from 'vitest';
import { inferStateCode } from '.';
import { gstStates } from '../input';
import { listTowns } from '../places/gazetteer';
import { townList } from '../towns';

test.each([
  { lat: 12.97, lng: 77.6, city: 'Bangalore', address: 'Residency Road', expected: '29' },
  { lat: 28.63, lng: 77.22, city: '', address: '', expected: '07' },
  { lat: 28.505, lng: 77.09, city: 'Gurugram', address: 'Old Delhi Road', expected: '06' },
  { lat: 28.59, lng: 77.31, city: '', address: 'Sector 1, Uttar Pradesh 201301', expected: '09' },
  { lat: 30.73, lng: 76.78, city: 'Chandigarh', address: 'Sector 17', expected: '04' },
])(
  'a station at $lat, $lng ($city, $address) is in state $expected',
  ({ expected, ...station }) => {
    expect(inferStateCode(station)).toBe(expected);
  },
);

test('the state of every town has a GST code', () => {
  const states = new Set(listTowns(townList).map(({ place }) => place.state));
  expect([...states].filter((state) => !Object.values(gstStates).includes(state))).toEqual([]);
});
