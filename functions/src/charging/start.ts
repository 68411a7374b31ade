import { isCharging, sessionTransitions, type Session } from '@urjapath/domain/charging';
import { emptyBill } from '@urjapath/domain/money';
import { chargingPolicy } from '@urjapath/domain/policy';
import { move } from '@urjapath/domain/states';
import type { Station } from '@urjapath/domain/stations';
import { priceSummary } from '@urjapath/domain/tariffs';
import type { Work } from '../core/work';
import { requestStart } from '../networks/commands';
import { purchases } from '../purchases/records';
import { setOrderStatus } from '../purchases/status';
import { failSession } from './end';
import { holdOf, holdWhileCharging } from './holds';
import { sessions } from './records';

export type SessionTerms = Pick<
  Session,
  'id' | 'userId' | 'connector' | 'tariff' | 'prepaidPaise'
> &
  Partial<Pick<Session, 'extras'>> & {
    station: Pick<Station, 'id' | 'name' | 'operatorId' | 'timeZone'>;
  };

/** Stores a session under its purchase's id. It exists before payment, so it can be watched. */
export function openSession(work: Work, { station, ...terms }: SessionTerms): Session {
  const plan = { startAt: work.now, powerKw: terms.connector.powerKw };
  return work.create(sessions, {
    extras: emptyBill,
    ...terms,
    guestViewUntil: terms.userId ? null : work.now + chargingPolicy.guestViewFor,
    stationId: station.id,
    stationName: station.name,
    operatorId: station.operatorId,
    timeZone: station.timeZone,
    perKwhPaise: priceSummary(terms.tariff, plan, station.timeZone).perKwhPaise,
    status: 'awaiting_payment',
    failure: null,
    stopReason: null,
    costPaise: 0,
    metered: emptyBill,
    energyWh: 0,
    powerKw: null,
    batteryPercent: null,
    idle: false,
    readingAt: null,
    awaitingRecord: false,
    startedAt: null,
    stopAt: null,
    stopAskedAt: null,
    endedAt: null,
    dueAt: null,
  });
}

/** Sends the start command for a paid session, and gives the network a minute. */
export async function startSession(work: Work, session: Session): Promise<Session> {
  const { id, connector, userId } = session;
  await work.patch(purchases, id, { hasSession: true });
  const hold = await holdOf(work, connector.evseKey);
  if (hold.offSale) return failSession(work, session, 'inoperative');
  if (isCharging(hold)) return failSession(work, session, 'occupied');

  holdWhileCharging(work, hold, id);
  await setOrderStatus(work, id, 'starting');
  work.put(sessions, {
    ...session,
    status: move(sessionTransitions, session.status, 'starting'),
    dueAt: work.now + chargingPolicy.startTimeout,
  });
  await requestStart(work, { purchaseId: id, connector, userId });
  return work.need(sessions, id);
}
