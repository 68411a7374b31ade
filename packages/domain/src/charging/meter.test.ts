import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import type { Connector } from '../stations';
import { simpleTariff } from '../tariffs';
import { IST_ZONE, MINUTE, SECOND } from '../time';
import {
  createSession,
  estimateProgress,
  getDueStopReason,
  isClosingReadingReliable,
  isMeterSilent,
  withReading,
  type MeterReading,
  type Session,
  type SessionTerms,
} from '.';

const start = Date.UTC(2027, 0, 7, 6);
/** What ₹200 buys at ₹20 plus GST. */
const PREPAID_KWH = 8.4746;

const getTime = (minutes: number) => start + minutes * MINUTE;

function createReading(minutes: number, kwh: number, changes: Partial<MeterReading> = {}) {
  const energyWh = Math.round(kwh * 1000);
  const usage = { startAt: start, endAt: getTime(minutes), energyWh, periods: [] };
  return { usage, powerKw: null, batteryPercent: null, isPulled: false, ...changes };
}

/** A ₹200 session on a 120 kW charger, after its opening reading and `readings`. */
function charge(readings: Parameters<typeof createReading>[], terms: Partial<SessionTerms> = {}) {
  const created = createSession(
    {
      id: 'session',
      userId: null,
      station: { id: 'station', name: 'Station', operatorId: 'operator', timeZone: IST_ZONE },
      connector: { current: 'DC', powerKw: 120 } as Connector,
      tariff: simpleTariff('tariff', 20),
      prepaidPaise: 200_00,
      ...terms,
    },
    start,
  );
  let session: Session = { ...created, startSentAt: start, startedAt: start };
  for (const reading of [createReading(0, 0), ...readings.map((args) => createReading(...args))]) {
    session = withReading(session, reading, reading.usage.endAt);
  }
  return session;
}

function expectStopNear({ stopAt }: Session, minutes: number) {
  expect(Math.abs(stopAt! - getTime(minutes))).toBeLessThan(5 * SECOND);
}

describe('the planned stop', () => {
  test('is within seconds of the money running out, at any steady power and interval', () => {
    const powers = fc.integer({ min: 3, max: 30 });
    const intervals = fc.constantFrom(0.5, 1, 5, 15);
    fc.assert(
      fc.property(powers, intervals, (powerKw, interval) => {
        const endMinutes = (60 * PREPAID_KWH) / powerKw;
        const last = Math.floor(endMinutes / interval) * interval;
        const times = [last - interval, last];
        expectStopNear(charge(times.map((time) => [time, (time * powerKw) / 60])), endMinutes);
      }),
      { seed: 847, numRuns: 25 },
    );
  });

  test('assumes the vehicle’s limit before the first reading', () => {
    const vehicle = { batteryKwh: 24, maxAcKw: 7.2, maxDcKw: 30 };
    expectStopNear(charge([], { vehicle }), (60 * PREPAID_KWH) / 30);
  });

  test('assumes a typical vehicle if none is known, even if the charger reports no power yet', () => {
    expectStopNear(charge([[0.02, 0, { powerKw: 0 }]]), PREPAID_KWH);
  });

  test('assumes the charger’s power once the meter is silent', () => {
    const session = charge([
      [1, 0.2],
      [2, 0.4],
    ]);
    expectStopNear(session, 2 + (PREPAID_KWH - 0.4) / 2);
    expect(getDueStopReason(session, session.stopAt!)).toBe('meter_silent');
  });

  test('ignores a pulled total that only has a newer timestamp', () => {
    const restamped = charge([
      [10, 5],
      [14, 5, { isPulled: true }],
    ]);
    expect(restamped).toEqual(charge([[10, 5]]));
  });

  test('does not exist for a free charge', () => {
    const session = charge([[60, 90]], { tariff: simpleTariff('free', 0) });
    expect(session).toMatchObject({ stopAt: null, costPaise: 0 });
  });
});

describe('a target level', () => {
  const terms = { batteryKwh: 30, prepaidPaise: 900_00, target: { percent: 80, energyWh: 10_000 } };

  test.each([
    ['the reported level, before the estimated energy', 8, 80, 'target_reached'],
    ['the estimated energy if no level is reported', 10, null, 'target_reached'],
    ['no energy while the reported level is lower', 11, 70, null],
  ])('stops the charge at %s', (_name, kwh, batteryPercent, expected) => {
    const session = charge([[20, kwh, { batteryPercent }]], terms);
    expect(getDueStopReason(session, getTime(20))).toBe(expected);
  });
});

describe('a meter', () => {
  test('has 15 minutes until its interval is measured', () => {
    const session = charge([[1, 0.1]]);
    expect([16, 20].map((minutes) => isMeterSilent(session, getTime(minutes)))).toEqual([
      false,
      true,
    ]);
  });

  test('is silent once it has missed its own interval', () => {
    const session = charge([
      [5, 1],
      [10, 2],
    ]);
    expect([16, 17].map((minutes) => isMeterSilent(session, getTime(minutes)))).toEqual([
      false,
      true,
    ]);
  });

  test('is extrapolated on screen once its reading is a minute old', () => {
    const session = charge([[5, 2]]);
    expect(estimateProgress(session, getTime(5.5))).toMatchObject({ isEstimate: false });
    expect(estimateProgress(session, getTime(7.5))).toEqual({
      isEstimate: true,
      energyWh: 3000,
      costPaise: 70_80,
    });
  });
});

describe('the total', () => {
  test.each([
    ['never falls', 5, 5000],
    ['falls from more than the charger could deliver', 5000, 1000],
  ])('%s', (_name, firstKwh, expectedWh) => {
    const session = charge([
      [5, firstKwh],
      [6, 1],
    ]);
    expect(session.energyWh).toBe(expectedWh);
  });

  test.each([
    ['higher', 6, true],
    ['stale', 5, false],
    ['lower', 4, false],
    ['zero', 0, false],
  ])('of a closing reading that is %s (%i kWh) is reliable: %s', (_name, kwh, expected) => {
    const closing = createReading(8, kwh);
    expect(isClosingReadingReliable(charge([[5, 5]]), closing, getTime(8))).toBe(expected);
  });
});
