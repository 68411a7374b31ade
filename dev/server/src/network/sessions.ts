import { HOUR, MINUTE, SECOND } from '@urjapath/domain/time';
import { randomUUID } from 'node:crypto';
import { powerKwOf, type Spot } from './catalogue';
import { cdrLocation, evseOf, issueCdr } from './cdrs';
import { rounded, totalCost } from './cost';
import type { Charge, Cpo, Start } from './cpo';
import { obstacleTo, takeUpHolds } from './holds';
import {
  dateTime,
  fold,
  instantOf,
  objectsIn,
  stampAfter,
  type ChargingPeriod,
  type WireSession,
} from './wire';

const BATTERY = { wh: 60_000, percentAtStart: 20 };
const ROOM_WH = (BATTERY.wh * (100 - BATTERY.percentAtStart)) / 100;
const DEMO = { stepWh: 250, every: 1.5 * SECOND, untilWh: 5000 };
const RUNNING_READING_GAP = 5 * SECOND;
/** A healthy meter reports even when no energy flows, or the eMSP would take it for a silent one. */
const RESTING_READING_GAP = 30 * SECOND;
const RARE_READING_INTERVAL = 5 * MINUTE;
const PLUG_IN_TIMEOUT = 10 * MINUTE;

export function connectorAt({ evse }: Spot, id?: string) {
  return objectsIn(evse.connectors).find((one) => id === undefined || fold(one.id) === fold(id));
}

/** Null when the EVSE cannot take this driver. */
export function beginCharge(cpo: Cpo, start: Start): Charge | null {
  const spot = cpo.catalogue.spot(start);
  const connector = spot && connectorAt(spot, start.connectorId);
  if (!spot || !connector || obstacleTo(cpo, spot, start.token.uid)) return null;
  const now = cpo.clock.now();
  const tariff = cpo.catalogue.tariffOf(spot.party, connector);
  const id = randomUUID();
  const charge: Charge = {
    session: {
      ...spot.party,
      id,
      start_date_time: dateTime(now),
      kwh: 0,
      cdr_token: start.token,
      auth_method: start.method,
      authorization_reference: start.reference,
      location_id: spot.locationId,
      evse_uid: spot.evseUid,
      connector_id: String(connector.id),
      currency: tariff?.currency ?? 'INR',
      charging_periods: [],
      status: start.pending ? 'PENDING' : 'ACTIVE',
      last_updated: dateTime(now),
    },
    tariff,
    cdrLocation: cdrLocation(spot, connector),
    wh: 0,
    meteredAt: now,
    powerKw: Math.min(powerKwOf(connector), cpo.vehicleKw),
    meter: cpo.meter,
    idle: false,
    ...start.pending,
  };
  cpo.state.charges[id] = charge;
  takeUpHolds(cpo, spot, start.token.uid);
  pushSession(cpo, charge, 'PUT', charge.session);
  cpo.catalogue.setStatus(spot, 'CHARGING');
  return charge;
}

function pushSession(cpo: Cpo, charge: Charge, method: 'PUT' | 'PATCH', body: object): void {
  const { country_code, party_id, id } = charge.session;
  cpo.sender.pushObject(method, 'sessions', { country_code, party_id }, [id], evseOf(charge), {
    ...body,
    ...charge.distortion,
  });
}

export function getPublishedSession({ session, distortion }: Charge): WireSession {
  return { ...session, ...distortion };
}

/** Activates a PENDING session once its vehicle is plugged in, or withdraws it. */
export function advancePending(cpo: Cpo, charge: Charge): void {
  const { session, plugInAt = Infinity } = charge;
  const now = cpo.clock.now();
  if (now >= plugInAt) {
    const update = { status: 'ACTIVE', last_updated: stampAfter(session.last_updated, now) };
    Object.assign(session, update);
    charge.meteredAt = now;
    pushSession(cpo, charge, 'PATCH', update);
  } else if (now >= charge.meteredAt + PLUG_IN_TIMEOUT) {
    finishCharge(cpo, charge, 'INVALID');
  }
}

/** Brings the session up to the meter, with one period for the time since the last reading. */
function takeReading(cpo: Cpo, charge: Charge): ChargingPeriod {
  const { session, wh } = charge;
  const last_updated = stampAfter(session.last_updated, cpo.clock.now());
  const hours = (instantOf(last_updated) - instantOf(session.last_updated)) / HOUR;
  const kwh = Math.round(wh) / 1000;
  const percent = Math.min(100, Math.round(BATTERY.percentAtStart + (100 * wh) / BATTERY.wh));
  const details = [
    { type: 'POWER', volume: kwh > session.kwh ? charge.powerKw : 0 },
    { type: 'STATE_OF_CHARGE', volume: percent },
  ];
  charge.distortion = cpo.faults.meterResets ? { kwh: 0, charging_periods: [] } : undefined;
  const period = {
    start_date_time: session.last_updated,
    tariff_id: charge.tariff?.id,
    dimensions: [
      { type: 'ENERGY', volume: rounded(kwh - session.kwh) },
      { type: charge.idle ? 'PARKING_TIME' : 'TIME', volume: rounded(hours) },
      ...(cpo.faults.totalsOnly ? [] : details),
    ],
  };
  session.charging_periods.push(period);
  Object.assign(session, { kwh, last_updated, total_cost: totalCost(charge, cpo.plan.version) });
  return period;
}

export function reportMeter(cpo: Cpo, charge: Charge): void {
  charge.meteredAt = cpo.clock.now();
  if (cpo.faults.silentMeter) return;
  const charging_periods = [takeReading(cpo, charge)];
  const { kwh, total_cost, last_updated } = charge.session;
  pushSession(cpo, charge, 'PATCH', { kwh, total_cost, charging_periods, last_updated });
}

export function isFlowing({ idle, meter, wh }: Charge): boolean {
  return !idle && (meter === 'running' || (meter === 'demo' && wh < DEMO.untilWh));
}

/** What the meter shows by now, left to itself. */
function meterNow(cpo: Cpo, charge: Charge): number {
  const { session, meter, wh, meteredAt, powerKw } = charge;
  const now = cpo.clock.now();
  if (!isFlowing(charge)) return wh;
  if (meter === 'running') {
    const flowed = (powerKw * 1000 * (now - meteredAt)) / HOUR;
    return Math.max(wh, Math.min(wh + flowed, ROOM_WH));
  }
  const steps = Math.floor((now - instantOf(session.start_date_time)) / DEMO.every);
  return Math.max(wh, Math.min(steps * DEMO.stepWh, DEMO.untilWh));
}

export function runMeter(cpo: Cpo, charge: Charge): void {
  const wh = meterNow(cpo, charge);
  if (isFlowing(charge) && wh >= ROOM_WH) return goIdle(cpo, charge);
  const flowingGap = charge.meter === 'running' ? RUNNING_READING_GAP : 0;
  const interval = cpo.faults.rareReadings ? RARE_READING_INTERVAL : cpo.plan.readingInterval;
  const gap = interval ?? (wh > charge.wh ? flowingGap : RESTING_READING_GAP);
  if (cpo.clock.now() - charge.meteredAt < gap) return;
  charge.wh = wh;
  reportMeter(cpo, charge);
}

/** The vehicle stays plugged in and takes no power. */
export function goIdle(cpo: Cpo, charge: Charge): void {
  charge.wh = meterNow(cpo, charge);
  // One reading closes the charging time, and the next opens the parking time.
  reportMeter(cpo, charge);
  charge.idle = true;
  reportMeter(cpo, charge);
}

export function finishCharge(cpo: Cpo, charge: Charge, status: 'COMPLETED' | 'INVALID'): void {
  const { session } = charge;
  if (charge.meter === 'running' && session.status === 'ACTIVE') charge.wh = meterNow(cpo, charge);
  const lastReading = { kwh: session.kwh, charging_periods: [...session.charging_periods] };
  takeReading(cpo, charge);
  if (cpo.faults.staleClose) charge.distortion = lastReading;
  Object.assign(session, { status, end_date_time: session.last_updated });
  pushSession(cpo, charge, 'PUT', session);
  cpo.catalogue.release(evseOf(charge), 'CHARGING');
  if (status === 'COMPLETED' && !cpo.faults.holdCdrs) issueCdr(cpo, charge);
}
