import type { Bill, Paise } from '../money';
import type { Transitions } from '../states';
import type { Connector, Fuel, Station } from '../stations';
import type { Tariff } from '../tariffs';
import type { Instant } from '../time';

export type BookingState =
  | 'pending_payment'
  | 'confirmed'
  | 'checked_in'
  | 'completed'
  | 'cancelled'
  | 'no_show'
  | 'expired';

export const bookingTransitions: Transitions<BookingState> = {
  pending_payment: ['confirmed', 'cancelled', 'expired'],
  confirmed: ['checked_in', 'cancelled', 'no_show'],
  checked_in: ['completed', 'cancelled', 'no_show'],
  completed: [],
  cancelled: [],
  no_show: [],
  expired: [],
};

/** Paid for, and not yet over. */
export const openStates = ['confirmed', 'checked_in'] as const;

export interface Slot {
  slotStart: Instant;
  slotMinutes: number;
}

/** Whether the network holds the charger. With `later`, we will ask it just before the slot. */
export type NetworkHold = 'none' | 'later' | 'asked' | 'held';

/** What is booked, at the prices of the moment of booking. */
export type Service =
  | { type: 'charge'; connector: Connector; tariff: Tariff; prepaidPaise: Paise }
  | { type: 'fuel'; fuel: Fuel; unit: 'litre' | 'kg'; pricePaise: Paise; prepaidPaise: Paise }
  | { type: 'parking' }
  | { type: 'swap'; packType: string; packCount: number };

export type BookingType = Service['type'];

/** How a station is failing a driver, by its network's or its staff's word. */
export type Trouble =
  'broken' | 'occupied' | 'removed' | 'closed' | 'out_of_fuel' | 'out_of_packs' | 'unreliable';

/** Why a booking ended unserved, with a full refund. */
export type BookingFailure = Trouble | 'start_failed' | 'cabinet_failed' | 'other';

/** Why no fee applies although the booking's own station reported no fault. */
export type ExcuseReason = 'turned_away' | 'earlier_stop' | 'served_separately';

interface BookingFacts extends Slot {
  id: string;
  userId: string;
  /** What the driver shows or reads out to staff. */
  code: string;
  stationId: string;
  operatorId: string;
  place: Pick<Station, 'name' | 'address' | 'lat' | 'lng' | 'timeZone'>;
  vehicleId: string;
  /** The trip that it is a stop of. It cannot be set after payment. */
  tripId: string | null;
  /** Null without parking. */
  parkingPaise: Paise | null;
  quote: Bill;
  state: BookingState;
  checkInUntil: Instant;
  networkHold: NetworkHold;
  /** Whether the station's `held` count includes this booking's packs. */
  packHold: 'none' | 'held';
  /** `late` means that a move was made after free cancellation had ended. */
  moved: 'no' | 'early' | 'late';
  /** Changes of time. A change of bay alone does not count. */
  moveCount: number;
  /** Whether the station's reliability was acceptable when we last looked. */
  wasReliable: boolean;
  trouble: Trouble | null;
  /** No fee applies. It outlasts the trouble. */
  excused: boolean;
  excuseReason: ExcuseReason | null;
  /**
   * Set while the only excuse is a busy gun that may hold the driver's own vehicle. It is the id of
   * that gun's booking: this one, or an earlier stop of its trip.
   */
  provisionalExcuseId: string | null;
  /** When we stopped an earlier charge for this booking. Null again once the gun is reported free. */
  handoverAt: Instant | null;
  /** A recorded fill's amount on the pump, which can exceed what was prepaid. */
  pumpPaise: Paise | null;
  failure: BookingFailure | null;
  checkedInAt: Instant | null;
  /** The charger or cabinet was started, the code redeemed, or the parking space taken. */
  servedFrom: Instant | null;
  createdAt: Instant;
  dueAt: Instant | null;
}

/** `bookings/{purchaseId}` */
export type Booking<Type extends BookingType = BookingType> = BookingFacts &
  Extract<Service, { type: Type }>;

export interface Pack {
  packId: string;
  chargePercent: number;
}

export type SwapStatus = 'swapping' | 'completed' | 'failed';

export const swapTransitions: Transitions<SwapStatus> = {
  swapping: ['completed', 'failed'],
  completed: [],
  failed: [],
};

/** `swaps/{purchaseId}`. Packs are as the cabinet or the attendant gave them. */
export interface SwapRecord {
  id: string;
  userId: string;
  stationId: string;
  /** Null when staff made the swap. */
  cabinetId: string | null;
  status: SwapStatus;
  /** Taken from the driver. After a failure, those that the cabinet kept. */
  oldPacks: Pack[];
  newPacks: Pack[];
  costPaise: Paise;
  startedAt: Instant;
  dueAt: Instant | null;
}
