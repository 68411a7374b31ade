import { bookingPolicy } from '../policy';
import type { Connector } from '../stations';
import { MINUTE, type Instant } from '../time';
import { powerTakenKw, takesPlug, type Vehicle } from '../vehicles';
import type { Booking, Slot } from './model';
import { cellAt } from './slots';

const CELL = bookingPolicy.cellMinutes * MINUTE;

/** Infinite for an excused stop of a trip. */
export function getMovesLeft(booking: Pick<Booking, 'tripId' | 'excused' | 'moveCount'>): number {
  const { tripId, excused, moveCount } = booking;
  if (tripId && excused) return Infinity;
  return Math.max(0, (tripId ? bookingPolicy.maxTripMoves : bookingPolicy.maxMoves) - moveCount);
}

export function mayMove(booking: Booking): boolean {
  return booking.state === 'confirmed' && getMovesLeft(booking) > 0;
}

/** When a driver who has not checked in is offered a move. */
export function getMoveOfferTime({ checkInUntil }: Pick<Booking, 'checkInUntil'>): Instant {
  return checkInUntil - bookingPolicy.moveOfferLead;
}

/** True if the driver waits less than a cell for the slot, and arrives before a move is offered. */
export function fitsArrival({ slotStart }: Pick<Slot, 'slotStart'>, arriveAt: Instant): boolean {
  const checkInUntil = slotStart + bookingPolicy.checkInClosesAfter;
  return slotStart - CELL < arriveAt && arriveAt <= getMoveOfferTime({ checkInUntil });
}

/** The slot starts that a trip's stop may move to, earliest first. */
export function listArrivalSlotStarts(arriveAt: Instant): Instant[] {
  const firstStart = cellAt(arriveAt + CELL - 1);
  const length = Math.floor((arriveAt + bookingPolicy.maxArrivalWait - firstStart) / CELL) + 1;
  return Array.from({ length }, (_, index) => firstStart + index * CELL);
}

/** Whether the vehicle can use `candidate`. A null `vehicle` has been deleted since booking. */
export function isSuitableBay(booked: Connector, candidate: Connector, vehicle: Vehicle | null) {
  if (candidate.standard === booked.standard) return true;
  return vehicle !== null && takesPlug(vehicle, candidate.standard);
}

/** Whether `candidate` has the same plug as `booked`, and charges the vehicle at least as fast. */
export function isEquivalentBay(booked: Connector, candidate: Connector, vehicle: Vehicle | null) {
  const getPowerKw = (connector: Connector) =>
    vehicle ? powerTakenKw(vehicle, connector) : connector.powerKw;
  return candidate.standard === booked.standard && getPowerKw(candidate) >= getPowerKw(booked);
}

/** A bay that the driver chooses keeps the booking's frozen price only if this is true. */
export function hasSameTariffs(first: Connector, second: Connector): boolean {
  return [...first.tariffIds].sort().join() === [...second.tariffIds].sort().join();
}
