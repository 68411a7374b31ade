import type { ChargerProblem } from '../message-codes';
import type { Bill, Paise } from '../money';
import type { Transitions } from '../states';
import type { Connector, Station } from '../stations';
import type { Tariff } from '../tariffs';
import type { Instant } from '../time';

export type SessionStatus =
  | 'awaiting_payment'
  | 'awaiting_confirmation'
  | 'starting'
  | 'active'
  | 'stopping'
  | 'completed'
  | 'failed';

export const sessionTransitions: Transitions<SessionStatus> = {
  awaiting_payment: ['awaiting_confirmation', 'starting', 'failed'],
  awaiting_confirmation: ['starting', 'failed'],
  starting: ['active', 'failed'],
  active: ['stopping', 'completed', 'failed'],
  stopping: ['completed', 'failed'],
  completed: [],
  failed: [],
};

export type SessionFailure =
  | 'unpaid'
  | 'timeout'
  | 'rejected'
  | 'occupied'
  | 'inoperative'
  | 'invalid'
  | 'not_plugged_in'
  | 'cancelled'
  | 'unconfirmed';

export type StopReason =
  | 'driver'
  | 'prepaid_used'
  | 'target_reached'
  | 'meter_silent'
  | 'no_energy'
  | 'booking'
  | 'charger'
  | 'support';

export type SessionWarning = 'session_ending' | 'session_booked_next';

export type SessionIncident = 'meter_silent' | 'stop_unanswered' | 'session_silent';

/** Ends a charge before its money does. */
export interface ChargeTarget {
  /** For a level, this is an estimate that each reported level corrects. */
  energyWh: number;
  percent: number | null;
}

/**
 * `sessions/{purchaseId}`: what the driver watches. A guest reads it by its id alone, so it holds
 * nothing personal and nothing that could start or stop a charger.
 */
export interface Session {
  id: string;
  userId: string | null;
  /** Null unless a guest bought it. */
  guestViewUntil: Instant | null;
  stationId: string;
  stationName: string;
  operatorId: string;
  connector: Connector;
  /** Frozen at payment. */
  tariff: Tariff;
  timeZone: string;
  /** Bought together with the charge, such as parking, and kept only if the charge starts. */
  extras: Bill;
  /** The frozen price of a kWh with GST, at the start. */
  perKwhPaise: Paise | null;
  quotedAt: Instant;
  target: ChargeTarget | null;
  /** The start of the next booked slot, which the driver was told of before paying. */
  bookedFrom: Instant | null;
  /** A failed start that this does not cover leaves the purchase open for another attempt. */
  refundOn: 'any_failure' | 'charger_fault' | 'never';
  vehicleLimitKw: number | null;
  batteryKwh: number | null;
  status: SessionStatus;
  failure: SessionFailure | null;
  stopReason: StopReason | null;
  prepaidPaise: Paise;
  /** With GST, and never above the prepaid amount. */
  costPaise: Paise;
  /** The price of the last reading, which may be above the prepaid amount. */
  metered: Bill;
  energyWh: number;
  /** The highest total that the charger could have delivered. Lower readings are ignored. */
  floorWh: number;
  /** A total above `floorWh` was withdrawn, so only the CDR is trusted for the bill. */
  hasTotalFallen: boolean;
  powerKw: number | null;
  batteryPercent: number | null;
  /** Plugged in and taking no power. */
  idle: boolean;
  /** When the last meter reading was taken. */
  readingAt: Instant | null;
  /** The longest time between two readings so far. */
  readingInterval: number | null;
  /** The reading from which power is next measured. */
  paceSample: { at: Instant; energyWh: number } | null;
  energyIncreasedAt: Instant | null;
  /** The last reading had to be pulled. */
  isPolled: boolean;
  /** The network reports a PENDING session. */
  awaitingPlug: boolean;
  /** The charger is released, and the money waits for the network's record. */
  awaitingRecord: boolean;
  /** The session has ended here, but the network has not confirmed that the charger stopped. */
  isOverrunning: boolean;
  /** What staff have been told of. */
  incident: SessionIncident | null;
  sentWarnings: SessionWarning[];
  startSentAt: Instant | null;
  /** When the wait for the driver's confirmation, or for the charger, times out. */
  startBy: Instant | null;
  startedAt: Instant | null;
  /** When the server stops the charge, unless a newer reading moves it. */
  stopAt: Instant | null;
  plannedStopReason: StopReason | null;
  /** When the money, the target or the battery ends the charge. Null while no power flows. */
  expectedEndAt: Instant | null;
  stopAskedAt: Instant | null;
  /** After an unreliable closing reading: when the wait for the CDR times out. */
  settleAt: Instant | null;
  endedAt: Instant | null;
  dueAt: Instant | null;
}

export interface ChargerOffer {
  connector: Connector;
  tariff: Tariff | null;
  problem: ChargerProblem | null;
  /** The caller's own paid booking of this charger, which needs no second payment. */
  bookingId: string | null;
  /** The caller's own charge that is running on this EVSE. */
  ownSessionId: string | null;
  /** Only the network says that it is busy, so `pluggedIn` lets the driver buy it. */
  needsPlugConfirmation: boolean;
  /** When a charge of ours on this EVSE is expected to end. */
  busyUntil: Instant | null;
  /** The start of the next booked slot, from which a charge bought now may be stopped. */
  bookedFrom: Instant | null;
}

/** What a scanned code led to. Several offers mean that the driver picks a gun. */
export interface ChargerMatch {
  station: Station;
  offers: ChargerOffer[];
}
