import {
  noHold,
  type ChargerHold,
  type ChargerReservation,
  type Session,
} from '@urjapath/domain/charging';
import { chargingPolicy } from '@urjapath/domain/policy';
import type { Station } from '@urjapath/domain/stations';
import { clearAttention, raiseAttention } from '../core/attention';
import { deadline } from '../core/deadlines';
import type { Work } from '../core/work';
import { availabilityChanged } from '../stations/events';
import { stations } from '../stations/records';
import { markStation } from '../tiles/changes';
import { chargerHolds } from './records';

export async function holdOf(work: Work, evseKey: string): Promise<ChargerHold> {
  return (await work.get(chargerHolds, evseKey)) ?? noHold(evseKey);
}

export function holdWhileCharging(work: Work, hold: ChargerHold, purchaseId: string): void {
  const holder = { purchaseId, buyer: '', payingUntil: null };
  work.put(chargerHolds, { ...hold, holder });
}

export async function freeCharger(work: Work, session: Session): Promise<void> {
  const hold = await holdOf(work, session.connector.evseKey);
  if (hold.holder?.purchaseId === session.id) work.put(chargerHolds, { ...hold, holder: null });
}

/** Turns our own walk-ups away during a booking's span. A second call replaces the first. */
export async function reserveCharger(work: Work, evseKey: string, reservation: ChargerReservation) {
  const hold = await unreserveCharger(work, evseKey, reservation.bookingId);
  work.put(chargerHolds, { ...hold, reservations: [...hold.reservations, reservation] });
}

export async function unreserveCharger(work: Work, evseKey: string, bookingId: string) {
  const hold = await holdOf(work, evseKey);
  const reservations = hold.reservations.filter((held) => held.bookingId !== bookingId);
  if (reservations.length === hold.reservations.length) return hold;
  return work.put(chargerHolds, { ...hold, reservations });
}

/** Publishes `ChargerHold.offSale` on the station, because clients cannot read holds. */
async function setOffSaleEvseKeys(work: Work, station: Station, offSaleEvseKeys: string[]) {
  markStation(work, work.put(stations, { ...station, offSaleEvseKeys }));
  await work.emit(availabilityChanged, { stationId: station.id });
}

/** A charger that keeps starting after we have refunded gives energy away, so we stop selling it. */
export async function noteLateStart(work: Work, session: Session): Promise<void> {
  const { count, per } = chargingPolicy.lateStarts;
  const hold = await holdOf(work, session.connector.evseKey);
  const lateStarts = [...hold.lateStarts.filter((at) => at > work.now - per), work.now];
  const offSale = hold.offSale || lateStarts.length >= count;
  const dueAt = offSale ? (hold.dueAt ?? work.now + chargingPolicy.offSaleDuration) : null;
  work.put(chargerHolds, { ...hold, lateStarts, offSale, dueAt });
  if (!offSale) return;
  const station = await work.get(stations, session.stationId);
  if (station && !hold.offSale) {
    await setOffSaleEvseKeys(work, station, [...(station.offSaleEvseKeys ?? []), hold.id]);
  }
  raiseAttention(work, 'charger_off_sale', hold.id, {
    purchaseId: session.id,
    operatorId: session.operatorId,
    detail: `${session.stationName}, ${session.connector.label}`,
  });
}

export async function putBackOnSale(work: Work, evseKey: string): Promise<void> {
  const hold = await holdOf(work, evseKey);
  work.put(chargerHolds, { ...hold, lateStarts: [], offSale: false, dueAt: null });
  clearAttention(work, 'charger_off_sale', evseKey);
  const [station] = await work.find(stations, (query) =>
    query.where('offSaleEvseKeys', 'array-contains', evseKey).limit(1),
  );
  if (!station?.offSaleEvseKeys) return;
  await setOffSaleEvseKeys(
    work,
    station,
    station.offSaleEvseKeys.filter((key) => key !== evseKey),
  );
}

export const offSaleExpiry = deadline(chargerHolds, (work, { id }) => putBackOnSale(work, id));
