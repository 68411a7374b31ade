import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';
import {
  bookingStatusOf,
  isOlder,
  objectKey,
  patchSession,
  readCdr,
  readDateTime,
  readNumber,
  readSession,
  standingCdr,
} from '.';
import { id } from '../schemas';

const seeded = { seed: 221 };
const at = (minute: number) => new Date(Date.UTC(2030, 0, 7, 10, minute)).toISOString();
const period = (minute: number, volumes: Record<string, number>) => ({
  start_date_time: at(minute),
  dimensions: Object.entries(volumes).map(([type, volume]) => ({ type, volume })),
});
const session = (fields: object = {}) => ({
  id: 'S1',
  status: 'ACTIVE',
  kwh: 2,
  start_date_time: at(0),
  last_updated: at(10),
  ...fields,
});

describe('values', () => {
  afterEach(() => vi.unstubAllEnvs());

  it.each([
    '2019-01-28T12:00:00',
    '2019-01-28T12:00:00Z',
    '2019-01-28T12:00:00.000000',
    '2019-01-28T17:30:00+05:30',
    ' 2019-01-28 12:00:00z ',
  ])('reads %s as noon UTC in India', (text) => {
    vi.stubEnv('TZ', 'Asia/Kolkata');
    expect(readDateTime(text)).toBe(Date.UTC(2019, 0, 28, 12));
  });

  it('takes no junk for a time or a number', () => {
    for (const junk of ['', ' ', null, true, [], '0x10', '1,5', '2019-13-01T00:00:00']) {
      expect([readDateTime(junk), readNumber(junk)]).toEqual([null, null]);
    }
    expect([' 12.50', 7, '-.5'].map(readNumber)).toEqual([12.5, 7, -0.5]);
  });
});

describe('keys', () => {
  const party = { countryCode: 'IN', partyId: 'ABC' };
  const anyId = fc.string({ unit: 'binary', maxLength: 200, size: 'max' });

  it('ignores case, and nothing else', () => {
    expect(objectKey('n1', { countryCode: 'in', partyId: 'abc' }, 'loc1')).toBe(
      objectKey('n1', party, 'LOC1'),
    );
    const long = 'x'.repeat(100);
    const ids = [['A~B'], ['A', 'B'], ['A%7eB'], ['A/B'], [`${long}1`], [`${long}2`]];
    expect(new Set(ids.map((parts) => objectKey('n1', party, ...parts))).size).toBe(ids.length);
  });

  it('makes a document id of any ids', () => {
    fc.assert(
      fc.property(anyId, anyId, anyId, anyId, anyId, (countryCode, partyId, ...ids) => {
        expect(
          id.safeParse(objectKey('0123456789', { countryCode, partyId }, ...ids)).success,
        ).toBe(true);
      }),
      seeded,
    );
  });
});

describe('sessions', () => {
  const [p1, p2] = [period(0, { ENERGY: 2 }), period(10, { ENERGY: 3 })];

  it('counts a period once, however often it is patched in', () => {
    const once = patchSession(session({ charging_periods: [p1] }), {
      kwh: 5,
      charging_periods: [p2],
    });
    const twice = patchSession(once, { charging_periods: [p1, p2] });
    const { usage } = readSession(patchSession(twice, { kwh: null, charging_periods: [] }))!;
    expect(usage.periods.map(({ energyWh }) => energyWh)).toEqual([2000, 3000]);
    expect(usage.energyWh).toBe(5000);
  });

  it('tells an older update by its stamp, then by its progress', () => {
    const older = (fields: object) =>
      isOlder(readSession(session(fields))!, readSession(session())!);
    expect([{ last_updated: at(9), kwh: 9 }, { kwh: 1 }, { status: 'PENDING' }].map(older)).toEqual(
      [true, true, true],
    );
    expect([{ last_updated: at(11) }, { kwh: 3 }, { status: 'COMPLETED' }].map(older)).toEqual([
      false,
      false,
      false,
    ]);
  });

  it('reads power, state of charge and parking', () => {
    const charging_periods = [
      period(0, { ENERGY: 2, STATE_OF_CHARGE: 64 }),
      period(4, { PARKING_TIME: 0.1, POWER: 0 }),
    ];
    expect(readSession(session({ charging_periods }))).toMatchObject({
      powerKw: 0,
      batteryPercent: 64,
      usage: { periods: [{ chargingSeconds: 240 }, { chargingSeconds: 0, idleSeconds: 360 }] },
    });
  });

  it('never lets periods hold more energy than the meter', () => {
    fc.assert(
      fc.property(fc.nat(90_000), fc.array(fc.nat(50_000)), (wh, volumes) => {
        const charging_periods = volumes.map((volume, minute) =>
          period(minute, { ENERGY: volume / 1000 }),
        );
        const { periods } = readSession(session({ kwh: wh / 1000, charging_periods }))!.usage;
        expect(periods.reduce((sum, { energyWh }) => sum + energyWh, 0)).toBeLessThanOrEqual(wh);
      }),
      seeded,
    );
  });
});

describe('CDRs', () => {
  it('keeps the parking time of one that has no periods', () => {
    const cdr = {
      start_date_time: at(0),
      end_date_time: at(45),
      total_energy: '5',
      total_parking_time: 0.25,
    };
    expect(readCdr(cdr)?.usage.periods).toMatchObject([
      { energyWh: 5000, chargingSeconds: 1800 },
      { energyWh: 0, idleSeconds: 900 },
    ]);
  });

  it('lets the larger stand until it is credited', () => {
    const first = { id: 'a', credits: null, energyWh: 10_000 };
    const credit = { id: 'a-C', credits: 'A', energyWh: 10_000 };
    const second = { id: 'b', credits: null, energyWh: 5000 };
    expect(standingCdr([second, first])).toBe(first);
    expect(standingCdr([second, first, credit])).toBe(second);
    expect(standingCdr([credit, first])).toBeNull();
  });
});

it('does not take a booking’s old period for a hold on the new one', () => {
  const wanted = { from: Date.parse(at(30)), until: Date.parse(at(60)) };
  const statusAfter = (request_status: string) =>
    bookingStatusOf(
      {
        reservation_status: 'RESERVED',
        period: { start_date_time: at(0), end_date_time: at(30) },
        booking_requests: [{ request_status }],
      },
      wanted,
    );
  expect(['PENDING', 'DECLINED'].map(statusAfter)).toEqual([null, 'refused']);
});
