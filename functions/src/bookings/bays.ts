import {
  hasSameTariffs,
  isBroken,
  isEquivalentBay,
  isSuitableBay,
  requireAwaitingService,
  type Booking,
} from '@urjapath/domain/bookings';
import { holdProblem, isCharging } from '@urjapath/domain/charging';
import { Refusal } from '@urjapath/domain/errors';
import type { ParsedInputOf } from '@urjapath/domain/requests';
import { getStartBlocker, type Connector } from '@urjapath/domain/stations';
import { priceSummary, type Tariff } from '@urjapath/domain/tariffs';
import { holdOf } from '../charging/holds';
import { readCharger, readTariffAt } from '../charging/offers';
import { readAll } from '../core/collection';
import type { Work } from '../core/work';
import { connectorsOf } from '../stations/records';
import { findBookingShortage, readStation } from './capacity';
import { transferBooking } from './move';
import { findVehicle } from './vehicle';

type Charge = Booking<'charge'>;

/** The site's working connectors that can stand in for the booked one, the least powerful first. */
export async function listEquivalentBays(work: Work, booking: Charge): Promise<Connector[]> {
  const [station, vehicle, connectors] = await Promise.all([
    readStation(work, booking),
    findVehicle(work, booking),
    readAll(connectorsOf(booking.stationId).in(work.server.db)),
  ]);
  const excludedEvseKeys = [booking.connector.evseKey, ...(station?.offSaleEvseKeys ?? [])];
  return connectors
    .filter(({ evseKey }) => !excludedEvseKeys.includes(evseKey))
    .filter(({ status }) => status !== 'outoforder' && status !== 'unknown')
    .filter((connector) => getStartBlocker(connector) === null)
    .filter((connector) => isEquivalentBay(booking.connector, connector, vehicle))
    .sort((a, b) => a.powerKw - b.powerKw);
}

/** Moves a booking to an equivalent bay that is free now, at its frozen price. False if none is. */
export async function moveToFreeBay(work: Work, before: Charge): Promise<boolean> {
  for (const connector of await listEquivalentBays(work, before)) {
    if (connector.status !== 'available') continue;
    if (holdProblem(await holdOf(work, connector.evseKey), null, work.now)) continue;
    const after = { ...before, connector, trouble: null, handoverAt: null };
    if (await findBookingShortage(work, after, before)) continue;
    await transferBooking(work, before, after);
    return true;
  }
  return false;
}

async function readBayTariff(
  work: Work,
  booking: Charge,
  connector: Connector,
  shownPerKwhPaise = Infinity,
): Promise<Tariff> {
  if (hasSameTariffs(booking.connector, connector)) return booking.tariff;
  const tariff = await readTariffAt(work.server, connector, work.now);
  if (!tariff) throw new Refusal('charger_unpriced');
  const plan = { startAt: work.now, powerKw: connector.powerKw };
  const { perKwhPaise } = priceSummary(tariff, plan, booking.place.timeZone);
  if (perKwhPaise > shownPerKwhPaise) throw new Refusal('price_changed', { perKwhPaise });
  return tariff;
}

/** Moves a booking to the bay that its driver chose. The network may report their vehicle there. */
export async function changeBay(
  work: Work,
  before: Booking,
  { connectorId, shownPerKwhPaise }: ParsedInputOf<'booking.changeBay'>,
): Promise<Booking> {
  if (before.type !== 'charge') throw new Refusal('not_found');
  requireAwaitingService(before);
  if (connectorId === before.connector.id) return before;
  const [{ station, connector }, vehicle] = await Promise.all([
    readCharger(work.server, { stationId: before.stationId, connectorId }),
    findVehicle(work, before),
  ]);
  const blocker = getStartBlocker(connector);
  if (blocker) throw new Refusal(blocker);
  if (!isSuitableBay(before.connector, connector, vehicle))
    throw new Refusal('vehicle_incompatible');
  const hold = await holdOf(work, connector.evseKey);
  if (isBroken(station, { connector, hold }, work.now)) throw new Refusal('charger_broken');
  const isOtherEvse = connector.evseKey !== before.connector.evseKey;
  if (isOtherEvse && connector.status === 'reserved') throw new Refusal('charger_reserved');

  const tariff = await readBayTariff(work, before, connector, shownPerKwhPaise);
  const handoverAt = isOtherEvse ? null : before.handoverAt;
  const after = { ...before, connector, tariff, trouble: null, handoverAt };
  if (await findBookingShortage(work, after, before)) {
    throw new Refusal(isCharging(hold) ? 'charger_busy' : 'charger_reserved');
  }
  return transferBooking(work, before, after, { pluggedIn: true });
}
