import { emptyBill, type Paise } from '../money';
import { chargingPolicy } from '../policy';
import type { Station } from '../stations';
import { priceSummary } from '../tariffs';
import type { Instant } from '../time';
import type { Session, SessionFailure } from './model';

export type SessionTerms = Pick<
  Session,
  'id' | 'userId' | 'connector' | 'tariff' | 'prepaidPaise'
> &
  Partial<Pick<Session, 'extras' | 'target' | 'batteryKwh' | 'bookedFrom' | 'refundOn'>> & {
    station: Pick<Station, 'id' | 'name' | 'operatorId' | 'timeZone'>;
    vehicle?: Record<'batteryKwh' | 'maxAcKw' | 'maxDcKw', number | null> | null;
  };

/** The fields of a session that has not started and has no optional terms. */
export const initialSessionFields = {
  extras: emptyBill,
  target: null,
  bookedFrom: null,
  refundOn: 'any_failure',
  vehicleLimitKw: null,
  batteryKwh: null,
  status: 'awaiting_payment',
  failure: null,
  stopReason: null,
  costPaise: 0,
  metered: emptyBill,
  energyWh: 0,
  floorWh: 0,
  hasTotalFallen: false,
  powerKw: null,
  batteryPercent: null,
  idle: false,
  readingAt: null,
  readingInterval: null,
  paceSample: null,
  energyIncreasedAt: null,
  isPolled: false,
  awaitingPlug: false,
  awaitingRecord: false,
  isOverrunning: false,
  incident: null,
  sentWarnings: [],
  startSentAt: null,
  startBy: null,
  startedAt: null,
  stopAt: null,
  plannedStopReason: null,
  expectedEndAt: null,
  stopAskedAt: null,
  settleAt: null,
  endedAt: null,
  dueAt: null,
} satisfies Partial<Session>;

export function createSession({ station, vehicle, ...terms }: SessionTerms, now: Instant): Session {
  const { connector, tariff, userId } = terms;
  const plan = { startAt: now, powerKw: connector.powerKw };
  return {
    ...initialSessionFields,
    ...terms,
    guestViewUntil: userId ? null : now + chargingPolicy.guestViewFor,
    stationId: station.id,
    stationName: station.name,
    operatorId: station.operatorId,
    timeZone: station.timeZone,
    perKwhPaise: priceSummary(tariff, plan, station.timeZone).perKwhPaise,
    vehicleLimitKw: (connector.current === 'DC' ? vehicle?.maxDcKw : vehicle?.maxAcKw) ?? null,
    batteryKwh: terms.batteryKwh ?? vehicle?.batteryKwh ?? null,
    quotedAt: now,
  };
}

export function isDriverFailure(failure: SessionFailure | null): boolean {
  return failure === 'not_plugged_in' || failure === 'cancelled' || failure === 'unconfirmed';
}

export function isFailureRefunded({ refundOn }: Session, failure: SessionFailure): boolean {
  return refundOn === 'charger_fault' ? !isDriverFailure(failure) : refundOn !== 'never';
}

/** The frozen tariff's prices at the time of the last reading. */
export function getSessionPrices({ tariff, timeZone, connector, readingAt, quotedAt }: Session) {
  return priceSummary(
    tariff,
    { startAt: readingAt ?? quotedAt, powerKw: connector.powerKw },
    timeZone,
  );
}

/** The idle fee so far and its rate per minute, with GST. Null if the tariff has none. */
export function getIdleFee(session: Session): { feePaise: Paise; ratePaise: Paise } | null {
  const ratePaise = getSessionPrices(session).idlePerMinutePaise;
  const feePaise = session.metered.lines
    .filter(({ code }) => code === 'idle')
    .reduce((sum, line) => sum + line.netPaise + line.taxPaise, 0);
  return ratePaise > 0 ? { feePaise, ratePaise } : null;
}
