import type { ChargerProblem } from '../message-codes';
import type { Bill, Paise } from '../money';
import type { Transitions } from '../states';
import type { Connector, Station } from '../stations';
import type { Tariff } from '../tariffs';
import type { Instant } from '../time';

export type SessionStatus =
  'awaiting_payment' | 'starting' | 'active' | 'stopping' | 'completed' | 'failed';

export const sessionTransitions: Transitions<SessionStatus> = {
  awaiting_payment: ['starting', 'failed'],
  starting: ['active', 'failed'],
  active: ['stopping', 'completed', 'failed'],
  stopping: ['completed', 'failed'],
  completed: [],
  failed: [],
};

export type SessionFailure =
  'unpaid' | 'timeout' | 'rejected' | 'occupied' | 'inoperative' | 'invalid';

export type StopReason = 'driver' | 'prepaid_used' | 'meter_silent' | 'charger' | 'support';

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
  status: SessionStatus;
  failure: SessionFailure | null;
  stopReason: StopReason | null;
  prepaidPaise: Paise;
  /** With GST, and never above the prepaid amount. */
  costPaise: Paise;
  /** The price of the last reading, which may be above the prepaid amount. */
  metered: Bill;
  energyWh: number;
  powerKw: number | null;
  batteryPercent: number | null;
  /** Plugged in and taking no power. */
  idle: boolean;
  /** When the last meter reading arrived. */
  readingAt: Instant | null;
  /** Stop went unanswered and the meter never reported: the money waits for the network's record. */
  awaitingRecord: boolean;
  startedAt: Instant | null;
  /** When the server stops the charge, unless a newer reading moves it. */
  stopAt: Instant | null;
  stopAskedAt: Instant | null;
  endedAt: Instant | null;
  dueAt: Instant | null;
}

export interface ChargerOffer {
  connector: Connector;
  tariff: Tariff | null;
  problem: ChargerProblem | null;
  /** The caller's own paid booking of this charger, which needs no second payment. */
  bookingId: string | null;
}

/** What a scanned code led to. Several offers mean that the driver picks a gun. */
export interface ChargerMatch {
  station: Station;
  offers: ChargerOffer[];
}
