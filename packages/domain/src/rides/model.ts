import type { HubPlace, SharedVehicle } from '../hubs';
import type { Paise } from '../money';
import type { Transitions } from '../states';
import type { Instant } from '../time';

/** Paid for, and not yet over. */
export const openRideStatuses = ['unlocking', 'riding', 'locking'] as const;

export type RideStatus =
  | 'pending_payment'
  | (typeof openRideStatuses)[number]
  | 'completed'
  | 'failed'
  | 'cancelled'
  | 'expired';

/** A ride is completed from `riding` by staff, or once it has stayed parked after a lock failure. */
export const rideTransitions: Transitions<RideStatus> = {
  pending_payment: ['unlocking', 'cancelled', 'expired'],
  unlocking: ['riding', 'failed'],
  riding: ['locking', 'completed'],
  locking: ['riding', 'completed'],
  completed: [],
  failed: [],
  cancelled: [],
  expired: [],
};

export type RideTerms = Pick<SharedVehicle, 'ratePaise' | 'depositPaise'>;

/** `rides/{purchaseId}` */
export interface Ride extends RideTerms {
  id: string;
  userId: string;
  operatorId: string;
  /** Where it began. The vehicle stays on this hub's list until the ride ends. */
  hubId: string;
  from: HubPlace;
  /** Where it ended, is being locked or failed to lock. */
  to: HubPlace | null;
  vehicle: Pick<SharedVehicle, 'id' | 'code' | 'kind' | 'label'>;
  status: RideStatus;
  /** When the lock was last told to open or close. */
  askedAt: Instant | null;
  /** The first try to end the ride that the lock failed. Cleared if the vehicle is ridden on. */
  lockFailedAt: Instant | null;
  /** When the lock confirmed that it was open. */
  startedAt: Instant | null;
  endedAt: Instant | null;
  /** The whole ride's, with any overrun. */
  costPaise: Paise;
  createdAt: Instant;
  dueAt: Instant | null;
}

export type OpenRide = Ride & { status: (typeof openRideStatuses)[number] };

/** `rideDebts/{rideId}`: what a ride cost beyond its deposit. It is a financial record. */
export interface RideDebt {
  id: string;
  /** Null once the account has been deleted. */
  userId: string | null;
  operatorId: string;
  hubId: string;
  hubName: string;
  /** Less whatever was waived or written off, which the ride's purchase records as a loss. */
  amountPaise: Paise;
  owed: boolean;
  /** The purchase that paid it, or is open to pay it. */
  purchaseId: string | null;
  createdAt: Instant;
}
