import { partnerFinder } from '@urjapath/domain/lists';
import { stationOf } from '@urjapath/functions/lists/read';
import { expect, it } from 'vitest';
import { readLines } from '../../../test/support/list-files';

/** Reads one row in Delhi, with these cells added or replaced. */
async function read(cells: Record<string, string>) {
  const all = { kind: 'charging', lat: '28.6', lng: '77.2', ...cells };
  const quoted = Object.values(all).map((text) => `"${text.replaceAll('"', '""')}"`);
  const { sites, skipped, doubts } = await readLines([Object.keys(all).join(), quoted.join()]);
  return { ...sites[0]!, remarks: [...skipped, ...doubts].map(({ code }) => code) };
}

it.each<Record<string, string>>([
  { lat: '28.6125° N', lng: 'E 77.25' },
  { lat: `28°36'45"N`, lng: '77° 15′' },
  { lat: '2.86125E+01', lng: '७७.२५' },
  { lat: '', lng: '', Coordinates: '(28.6125, 77.25)' },
])('reads the position %j', async (cells) => {
  expect(await read(cells)).toMatchObject({ lat: expect.closeTo(28.6125, 6), lng: 77.25 });
});

it.each([
  ['Leh', '34.16', '77.58', []],
  ['Attari', '31.6', '74.6', []],
  ['Agartala', '23.83', '91.28', []],
  ['Minicoy', '8.28', '73.06', []],
  ['Campbell Bay', '7.01', '93.93', []],
  ['Lahore', '31.55', '74.34', ['outside_india']],
  ['Kathmandu', '27.71', '85.32', ['outside_india']],
  ['Dhaka', '23.81', '90.41', ['outside_india']],
  ['Jaffna', '9.66', '80.02', ['outside_india']],
  ['the southern hemisphere', '28.6 S', '77.2', ['outside_india']],
  ['swapped columns', '77.2', '28.6', ['swapped_position']],
  ['a narrow column', '28.6', '#######', ['bad_position']],
  ['nothing', 'n/a', '77.2', ['no_position']],
  ['whole degrees', '25', '82', ['rough_position']],
])('judges the position of %s', async (_, lat, lng, remarks) => {
  expect((await read({ lat, lng })).remarks).toEqual(remarks);
});

it.each([
  ['Ring Road, Mob. No. 90000 00001, Agra 282001', 'Ring Road, Agra 282001'],
  ['Ring Road [ 0562-2000001 ] +91 9000000001/9000000002', 'Ring Road'],
  ['Ring Road, email: dealer@pump.example', 'Ring Road'],
  ['Given Name S/o Other Name, House 4, Ring Road', 'House 4, Ring Road'],
  ['S/O Other Name, Given Name, House 4', 'House 4'],
  ['Given Family Family House Lane 2', 'Lane 2'],
  ['Lake Hotel C/o Given Name, Ring Road', 'Lake Hotel, Ring Road'],
  ['Prop:Smt.Given Name, Ring Road', 'Ring Road'],
  ['Mr. Given Name, Kota', 'Kota'],
  ['Prop No. 21, MR 10 Road, Khasra 1477/1183', 'Prop No. 21, MR 10 Road, Khasra 1477/1183'],
  ['NH-7, , City=KOLAR, District=KOLAR, State=Karnataka', 'NH-7'],
])('stores the address "%s" as "%s"', async (address, stored) => {
  const site = await read({ address, phone: '9000000003' });
  expect(site.address).toBe(stored);
  expect(JSON.stringify(site)).not.toContain('9000000');
});

it.each([
  ['CCS-II', '60 kW', [[['ccs2'], 60]]],
  ['GB/T', '15,000', [[['gbt'], 15]]],
  ['Type 2 (7.4kW)', '', [[['type2'], 7.4]]],
  ['CCS2', '99999999', [[['ccs2'], null]]],
  [
    'Combo (CCS-II + CHAdeMo + Type II)',
    '50+50+22',
    [
      [['ccs2', 'chademo'], 50],
      [['type2'], 22],
    ],
  ],
  [
    'Type-II / CCS-II',
    '30+30+22',
    [
      [['ccs2'], 30],
      [['type2'], 22],
    ],
  ],
])('reads the charger %s at "%s"', async (plug, power, chargers) => {
  const { listedChargers } = await read({ plug, power });
  expect(listedChargers.map(({ standards, powerKw }) => [standards, powerKw])).toEqual(chargers);
});

it.each<[Record<string, string>, unknown]>([
  [{ petrol: 'Rs. 102.5/-', cng: '' }, [['petrol', '102.50']]],
  [{ petrol: '', cng: '' }, [['petrol', null]]],
  [{ petrol: 'No', cng: 'Yes' }, [['cng', null]]],
  [{ 'Fuel type': 'CNG', Rate: '86 per kg' }, [['cng', '86.00']]],
  [{ kind: 'CNG station' }, [['cng', null]]],
])('reads the fuels %j', async (cells, offers) => {
  const { fuels } = await read({ kind: 'fuel', ...cells });
  expect(fuels.map(({ fuel, pricePerUnit }) => [fuel, pricePerUnit])).toEqual(offers);
});

it.each(['1.17', '10250', '-100', 'ask'])('skips a row whose petrol costs %s', async (petrol) => {
  expect(await read({ kind: 'fuel', petrol })).toEqual({ remarks: ['bad_price'] });
});

it.each([
  '2026-08-02',
  '02/08/2026',
  '2 Aug 2026',
  '02-Aug-26',
  '46236',
  '2026-08-02T00:00:00.000Z',
])('dates a price by the list’s %s, not by the import', async (date) => {
  const site = await read({ kind: 'fuel', petrol: '100', date });
  expect(stationOf(site, Date.parse('2030-01-01')).fuels[0]!.updatedAt).toBe(
    Date.parse('2026-08-02T00:00+05:30'),
  );
});

it('reads opening hours, and says when it cannot', async () => {
  const weekly = async (hours: string) => (await read({ hours })).hours?.weekly;
  expect(await weekly('24 x 7')).toBeNull();
  expect(await weekly('12:00 AM - 11:59 PM')).toBeNull();
  expect(await weekly('6 am to 12:30 PM')).toContainEqual({ day: 7, opens: 360, closes: 750 });
  expect(await weekly('Sun–Mon 18:00-02:00; Tue closed')).toEqual([
    { day: 1, opens: 1080, closes: 120 },
    { day: 7, opens: 1080, closes: 120 },
  ]);
  expect(await read({ hours: '6-10' })).toMatchObject({ hours: null, remarks: ['bad_hours'] });
});

it('makes one site of an operator’s chargers at one position, in any order', async () => {
  const rows = [
    'IOCL,AGRA,27.18,78.01,CCS,60,2',
    'Indian Oil Corporation Ltd.,Agra,27.180001,78.01,Type II,7,1',
    'iocl,Agra,27.18,78.01,CCS-II,60,1',
    'Other Charge,Agra,27.18,78.01,CCS,60,1',
  ];
  const titles =
    'CPO Name,City/Village,Latitude,Longitude,Connector,Connector Rating,No. of Connector';
  const { sites, merged } = await readLines([titles, ...rows]);
  expect(merged).toBe(2);
  expect(sites).toMatchObject([
    {
      name: 'Indian Oil, Agra',
      listedChargers: [
        { powerKw: 60, count: 3 },
        { powerKw: 7, count: 1 },
      ],
    },
    { name: 'Other Charge, Agra', kind: 'charging' },
  ]);
  expect((await readLines([titles, ...rows.reverse()])).sites.reverse()).toEqual(sites);
});

it('keeps fuel dealers at one position apart, and joins one dealer’s fuels', async () => {
  const { sites } = await readLines([
    'name,lat,lng,fuel',
    'East Fuels,27.1,78,Petrol',
    'West Fuels,27.1,78,Petrol',
    'EAST FUELS,27.1,78,CNG',
  ]);
  expect(sites.map(({ fuels }) => fuels.length)).toEqual([2, 1]);
  expect(sites[0]!.key).not.toBe(sites[1]!.key);
});

it('takes a listed site for a partner’s when it is very near, or near and the same operator’s', () => {
  const partner = {
    kind: 'charging',
    name: 'Mall',
    operatorName: 'Tata Power Co. Ltd',
    lat: 20,
    lng: 78,
  } as const;
  const find = partnerFinder([partner]);
  const at = (metres: number, fields = {}) =>
    find({
      ...partner,
      name: 'Listed',
      operatorName: 'Landlord',
      lat: 20 + metres / 111_200,
      ...fields,
    });
  expect([at(20), at(140, { operatorName: 'TATA POWER' })]).toEqual([partner, partner]);
  expect(
    [at(40), at(160, { operatorName: 'TATA POWER' }), at(0, { kind: 'swap' })].filter(Boolean),
  ).toEqual([]);
});

it.each(['CCS2@60kW; Type2@3.3kW x2', '1 x CCS2 (60 kW), 2 × Type 2 (3.3 kW)'])(
  'gives each plug of "%s" its own power and count',
  async (plug) => {
    expect((await read({ plug, power: '60' })).listedChargers).toEqual([
      { standards: ['ccs2'], powerKw: 60, count: 1 },
      { standards: ['type2'], powerKw: 3.3, count: 2 },
    ]);
  },
);

it.each(['CCS2@60kW; Type2', 'CCS2; Type2'])(
  'leaves the AC power of "%s" unknown',
  async (plug) => {
    const { listedChargers } = await read({ plug, power: '60' });
    expect(listedChargers.map(({ powerKw }) => powerKw)).toEqual([60, null]);
  },
);

it.each(['\\N', 'NULL', '(null)', '<NA>', 'undefined'])(
  'reads %s as an empty cell',
  async (mark) => {
    const site = await read({ name: mark, plug: mark, power: mark });
    expect(site).toMatchObject({ name: 'Charging station', listedChargers: [], remarks: [] });
  },
);

it.each([
  ['Public Parking, Block C, Tilak Marg, New Delhi 110001', 'EESL, Tilak Marg'],
  ['Near Metro Gate, Karol Bagh, Delhi', 'EESL, Karol Bagh'],
  ['', 'EESL, Delhi'],
])('names a nameless site at "%s" by its street', async (address, expected) => {
  expect((await read({ operator: 'EESL', address, city: 'Delhi' })).name).toBe(expected);
});
