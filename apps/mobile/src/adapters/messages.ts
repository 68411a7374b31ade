import type { Alert } from '@urjapath/domain/alerts';
import type { Instant } from '@urjapath/domain/time';

/** What tapping a notice opens. */
export type NoticeTarget = Pick<
  Alert,
  'purchaseId' | 'stationId' | 'ticketId' | 'jobId' | 'fleetId' | 'tripId'
>;

export interface Notice {
  /** A notice replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  target: NoticeTarget;
}

/** The phone's own notifications. Without permission, nothing shows. */
export interface Notifications {
  isAllowed(): Promise<boolean>;
  askPermission(): Promise<boolean>;
  show(notice: Notice): Promise<void>;
  schedule(notice: Notice, at: Instant): Promise<void>;
  scheduledIds(): Promise<string[]>;
  cancel(id: string): Promise<void>;
  /** Also tells of the tap that launched the app. Returns a function that stops listening. */
  onTap(listener: (target: NoticeTarget) => void): () => void;
}

/** The app's half of push. The server's half has `send`. */
export interface PushChannel {
  /** This phone's token for the server's `send`, or null if it cannot be reached. */
  register(userId: string): Promise<string | null>;
  /**
   * Reports the alerts that the system has not shown itself, normally those that arrive in the
   * foreground. Returns a function that stops listening.
   */
  onMessage(listener: (alert: Alert) => void): () => void;
}
