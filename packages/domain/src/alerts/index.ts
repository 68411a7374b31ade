import type { Values } from '../errors';
import type { AlertCode } from '../message-codes';
import type { Instant } from '../time';

export const alertTypes = ['reliability', 'booking', 'session', 'promo'] as const;
export type AlertType = (typeof alertTypes)[number];

/** `users/{userId}/alerts/{id}`. A code with values, which the app turns into a sentence. */
export interface Alert {
  id: string;
  userId: string;
  type: AlertType;
  code: AlertCode;
  values: Values;
  /** What tapping it opens. */
  purchaseId?: string;
  stationId?: string;
  ticketId?: string;
  tripId?: string;
  /** A job, for its crew. */
  jobId?: string;
  /** For a fleet's manager or invitee. With it, `purchaseId` is an order of that fleet. */
  fleetId?: string;
  read: boolean;
  createdAt: Instant;
}

/** An alert as the driver reads it. */
export interface AlertText {
  title: string;
  body: string;
}
