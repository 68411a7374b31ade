import { isCharging, type ChargerHold } from '../charging';
import { isOpenAt, isOpenThroughout } from '../hours';
import { bookingPolicy } from '../policy';
import { getStartBlocker, reliabilityGrade, type Connector, type Station } from '../stations';
import type { Instant } from '../time';
import type { Booking, Trouble } from './model';
import { isShortOfPacks } from './quote';
import { spanOf } from './slots';
import { getStockCheckStart, isInVisitWindow, isOwedAt } from './terms';

export interface Charger {
  connector: Connector;
  hold: ChargerHold;
}

/** What the network or the staff last said. Null is something that has been removed. */
export interface SiteReport {
  station: Station | null;
  charger: Charger | null;
}

export function isReliable({ reliabilityScore }: Station): boolean {
  return reliabilityScore === null || reliabilityGrade(reliabilityScore) !== 'poor';
}

/** Networks report the chargers of a closed site as inoperative, which is no fault. */
export function isBroken(station: Station, { connector, hold }: Charger, now: Instant): boolean {
  if (hold.offSale) return true;
  return connector.status === 'outoforder' && isOpenAt(station.hours, now, station.timeZone);
}

function isInUse({ connector, hold }: Charger): boolean {
  return connector.status === 'charging' || isCharging(hold);
}

/** Another booking's check-in or slot is under way at this charger. */
export function isNeededByOthers(hold: ChargerHold, { id }: Booking, now: Instant): boolean {
  return hold.reservations.some(
    ({ bookingId, from, until }) => bookingId !== id && from <= now && now <= until,
  );
}

/** After we stop an earlier charge, that driver's vehicle stays on the gun until it reads free. */
function isHandoverPending({ handoverAt }: Booking, charger: Charger): boolean {
  if (!handoverAt) return false;
  const { status, statusAt } = charger.connector;
  if (status !== 'available' && status !== 'reserved') return true;
  return statusAt < handoverAt && isCharging(charger.hold);
}

function isOccupied(booking: Booking, charger: Charger): boolean {
  const isHeldForOthers = charger.connector.status === 'reserved' && booking.networkHold === 'none';
  return isInUse(charger) || isHeldForOthers || isHandoverPending(booking, charger);
}

/** Outside their own slot, a driver may have the charger only if no other booking needs it. */
export function isChargerTaken(booking: Booking, charger: Charger, now: Instant): boolean {
  if (isOccupied(booking, charger)) return true;
  return !isOwedAt(booking, now) && isNeededByOthers(charger.hold, booking, now);
}

/** Many networks report a plugged-in vehicle as busy, and cannot say whose it is. */
export function mayBeOwnVehicle(booking: Booking, charger: Charger | null): boolean {
  if (charger?.connector.status !== 'charging') return false;
  return !isCharging(charger.hold) && !isHandoverPending(booking, charger);
}

/** The driver has said that the vehicle on the gun is their own. */
export function applyPlugConfirmation(booking: Booking, site: SiteReport): SiteReport {
  const { charger } = site;
  if (!charger || !mayBeOwnVehicle(booking, charger)) return site;
  const connector = { ...charger.connector, status: 'available' } as const;
  return { ...site, charger: { ...charger, connector } };
}

function chargerTrouble(booking: Booking, station: Station, charger: Charger, now: Instant) {
  const { status } = charger.connector;
  // Neither closing time nor silence mends a charger.
  const unmended =
    booking.trouble === 'broken' && (status === 'outoforder' || status === 'unknown');
  if (unmended || isBroken(station, charger, now)) return 'broken';
  return isOccupied(booking, charger) && isOwedAt(booking, now) ? 'occupied' : null;
}

function serviceTrouble(booking: Booking, station: Station, charger: Charger | null, now: Instant) {
  switch (booking.type) {
    case 'charge':
      if (!charger || getStartBlocker(charger.connector)) return 'removed';
      return chargerTrouble(booking, station, charger, now);
    case 'fuel': {
      const offer = station.fuels.find(({ fuel }) => fuel === booking.fuel);
      if (!offer) return 'removed';
      return offer.available || now < getStockCheckStart(booking) ? null : 'out_of_fuel';
    }
    case 'swap': {
      const stock = station.packs.find(({ packType }) => packType === booking.packType);
      if (!stock) return 'removed';
      if (now < getStockCheckStart(booking)) return null;
      const cannotHold = booking.packHold === 'none' && isShortOfPacks(station, booking, now);
      return cannotHold || stock.ready < booking.packCount ? 'out_of_packs' : null;
    }
    case 'parking':
      return null;
  }
}

function troubleOf(booking: Booking, report: SiteReport, now: Instant): Trouble | null {
  const { station, charger } = report;
  if (!station) return 'removed';
  if (booking.parkingPaise !== null && !station.parking) return 'removed';
  // The driver may arrive at any time in the slot's first cell.
  const firstCell = spanOf({
    slotStart: booking.slotStart,
    slotMinutes: bookingPolicy.cellMinutes,
  });
  if (!isOpenThroughout(station.hours, firstCell, station.timeZone)) return 'closed';
  // A driver who booked a station that already scored poorly has not been let down by that.
  const declined = booking.wasReliable && !isReliable(station);
  return serviceTrouble(booking, station, charger, now) ?? (declined ? 'unreliable' : null);
}

export function isExcuseFinal({ excused, provisionalExcuseId }: Booking): boolean {
  return excused && !provisionalExcuseId;
}

/** Any other trouble makes the excuse final, as does the vehicle leaving around the slot. */
function getProvisionalExcuseId(
  booking: Booking,
  trouble: Trouble | null,
  charger: Charger | null,
  now: Instant,
): string | null {
  const { id, excused, provisionalExcuseId } = booking;
  const isAmbiguous = mayBeOwnVehicle(booking, charger);
  if (trouble === 'occupied' && isAmbiguous) return excused ? provisionalExcuseId : id;
  const hasVehicleLeft =
    provisionalExcuseId === id && !isAmbiguous && isInVisitWindow(booking, now);
  return trouble || hasVehicleLeft ? null : provisionalExcuseId;
}

/** A booking that awaits its service, in the light of what is known of its station. */
export function reviewed<Kind extends Booking>(
  booking: Kind,
  report: SiteReport,
  now: Instant,
): Kind {
  const trouble = troubleOf(booking, report, now);
  return {
    ...booking,
    trouble,
    excused: booking.excused || trouble !== null,
    provisionalExcuseId: getProvisionalExcuseId(booking, trouble, report.charger, now),
    handoverAt:
      report.charger && isHandoverPending(booking, report.charger) ? booking.handoverAt : null,
    wasReliable: booking.wasReliable || (report.station !== null && isReliable(report.station)),
  };
}
