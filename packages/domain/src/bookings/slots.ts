import { isOpenThroughout } from '../hours';
import type { Shortage, SlotProblem } from '../message-codes';
import { bookingPolicy } from '../policy';
import type { Span, Station } from '../stations';
import { DAY, istDate, istMidnight, MINUTE, type Instant } from '../time';
import type { Booking, BookingType, Slot } from './model';

const CELL = bookingPolicy.cellMinutes * MINUTE;
const PARKING = 'parking';

/** `stations/{stationId}/slots/{date}`: counts alone, so that anyone may watch it. */
export interface SlotDay {
  /** The date in India. */
  id: string;
  /** Bookings by resource, then by the start of each cell. */
  taken: Record<string, Record<Instant, number>>;
}

/** India's offset is a whole number of cells, so they line up with its clocks. */
export function cellAt(at: Instant): Instant {
  return at - (at % CELL);
}

/** The slot of Swap now and Fill now. */
export function getCurrentSlot(now: Instant): Slot {
  return { slotStart: cellAt(now), slotMinutes: bookingPolicy.cellMinutes };
}

export function slotEnd({ slotStart, slotMinutes }: Slot): Instant {
  return slotStart + slotMinutes * MINUTE;
}

export function spanOf(slot: Slot): Span {
  return { from: slot.slotStart, until: slotEnd(slot) };
}

/** The part of a slot from the current cell on. It has no minutes once the slot has ended. */
export function getRemainingSlot(slot: Slot, now: Instant): Slot {
  const slotStart = Math.max(slot.slotStart, cellAt(now));
  return { slotStart, slotMinutes: Math.max(0, slotEnd(slot) - slotStart) / MINUTE };
}

function cellsOf({ slotStart, slotMinutes }: Slot): Instant[] {
  const length = slotMinutes / bookingPolicy.cellMinutes;
  return Array.from({ length }, (_, index) => slotStart + index * CELL);
}

/** Two, for a slot that runs past midnight. */
export function datesOf(slot: Slot): string[] {
  return [...new Set([slot.slotStart, slotEnd(slot) - 1].map(istDate))];
}

/** What a booking takes up: an EVSE, a place at the pumps or the cabinets, a parking space. */
export function resourcesFor(type: BookingType, evseKey: string | undefined, parking: boolean) {
  return [...new Set([evseKey ?? type, ...(parking ? [PARKING] : [])])];
}

export function resourcesOf(booking: Booking): string[] {
  const evseKey = booking.type === 'charge' ? booking.connector.evseKey : undefined;
  return resourcesFor(booking.type, evseKey, booking.parkingPaise !== null);
}

/** A finished charge frees its charger, and the parking space stays the driver's. */
export function withoutParking(resources: string[]): string[] {
  return resources.filter((resource) => resource !== PARKING);
}

type Capacities = Pick<Station, 'parking' | 'slotCapacity'>;

export function capacityOf(station: Capacities, resource: string): number {
  if (resource === PARKING) return station.parking?.capacity ?? 0;
  return resource === 'fuel' || resource === 'swap' ? station.slotCapacity : 1;
}

export function shortageIn(
  days: SlotDay[],
  station: Capacities,
  resources: string[],
  slot: Slot,
): Shortage | null {
  const takenAt = (resource: string, cell: Instant) =>
    days.reduce((sum, day) => sum + (day.taken[resource]?.[cell] ?? 0), 0);
  const full = resources.find((resource) =>
    cellsOf(slot).some((cell) => takenAt(resource, cell) >= capacityOf(station, resource)),
  );
  if (!full) return null;
  return full === PARKING ? 'parking_full' : 'slot_taken';
}

/** Adds a booking to those of its cells that fall on this day, or takes it off them. */
export function countSlot(day: SlotDay, resources: string[], slot: Slot, change: 1 | -1): SlotDay {
  const taken = { ...day.taken };
  const cells = cellsOf(slot).filter((cell) => istDate(cell) === day.id);
  for (const resource of resources) {
    const counts = { ...taken[resource] };
    for (const cell of cells) counts[cell] = (counts[cell] ?? 0) + change;
    taken[resource] = Object.fromEntries(Object.entries(counts).filter(([, count]) => count > 0));
  }
  return { id: day.id, taken };
}

type Hours = Pick<Station, 'hours' | 'timeZone'>;

export function slotProblem(station: Hours, slot: Slot, now: Instant): SlotProblem | null {
  if (slot.slotStart < now) return 'slot_past';
  if (slot.slotStart > now + bookingPolicy.horizon) return 'slot_too_far';
  return isOpenThroughout(station.hours, spanOf(slot), station.timeZone) ? null : 'slot_closed';
}

export function bookableDates(now: Instant): string[] {
  const length = bookingPolicy.horizon / DAY + 1;
  return Array.from({ length }, (_, days) => istDate(now + days * DAY));
}

/** The slots of one length that start on a date, whether or not they are taken. */
export function slotsOn(station: Hours, date: string, slotMinutes: number, now: Instant): Slot[] {
  return cellsOf({ slotStart: istMidnight(date), slotMinutes: DAY / MINUTE })
    .map((slotStart) => ({ slotStart, slotMinutes }))
    .filter((slot) => !slotProblem(station, slot, now));
}

/** Of another day's slots in order, the first from the time of day of `at` on, but not at night. */
export function findSlotAtTimeOfDay(slots: Slot[], at: Instant): Slot | undefined {
  const getTimeOfDay = (instant: Instant) => instant - istMidnight(istDate(instant));
  const timeOfDay = Math.max(getTimeOfDay(at), bookingPolicy.earliestDefaultTimeOfDay);
  return slots.find(({ slotStart }) => getTimeOfDay(slotStart) >= timeOfDay) ?? slots.at(-1);
}

/** The next time that can be booked with the time of day of `slot`. */
export function getRepeatStart({ slotStart }: Slot, now: Instant): Instant {
  return slotStart + Math.ceil((now + bookingPolicy.defaultLead - slotStart) / DAY) * DAY;
}

/** The shortest length that can be booked and covers these minutes, or else the longest. */
export function fitMinutes(type: BookingType, minutes: number): number {
  const { cellMinutes, maxMinutes } = bookingPolicy;
  return Math.min(Math.max(1, Math.ceil(minutes / cellMinutes)) * cellMinutes, maxMinutes[type]);
}
