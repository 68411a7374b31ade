import type { Paise } from '../money';
import { privacyPolicy } from '../policy';
import type { Purchase } from '../purchases';
import type { Transitions } from '../states';
import { istClock, istMidnight, type Instant } from '../time';

/** `checking` is a second pass, for whatever a request wrote while the first one ran. */
type DeletionStage = 'waiting' | 'erasing' | 'checking';

export const deletionTransitions: Transitions<DeletionStage> = {
  waiting: ['erasing'],
  erasing: ['checking'],
  checking: [],
};

/** `deletions/{userId}`, from the request until the last pass. */
export interface Deletion {
  id: string;
  requestedAt: Instant;
  stage: DeletionStage;
  /** The purchases that held it up at the last look. */
  waitingFor: string[];
  dueAt: Instant;
}

export interface DeletionDates {
  requestedAt: Instant;
  /** It can be undone until then. Erasure starts then, or once open orders and refunds end. */
  eraseAt: Instant;
  /** The data is gone by then, whatever is still open. */
  latestAt: Instant;
}

export interface DeletionStatus {
  /** Null unless deletion has been asked for. */
  deletion: DeletionDates | null;
  /** Orders that are not over. Erasure cancels those not yet begun, and waits for the others. */
  openOrders: number;
  /** What is owed for a ride. The driver is asked to pay it first. */
  debtPaise: Paise;
}

/** Some of one kind of record, in a driver's copy of their data. */
export interface ExportPart {
  section: string;
  records: object[];
}

export function isUnfinished({ state, refunds }: Pick<Purchase, 'state' | 'refunds'>): boolean {
  const owed = refunds.some(({ status }) => status !== 'succeeded');
  return state === 'unpaid' || state === 'paid' || owed;
}

export function deletionDates(requestedAt: Instant): DeletionDates {
  return {
    requestedAt,
    eraseAt: requestedAt + privacyPolicy.undoWindow,
    latestAt: requestedAt + privacyPolicy.promisedWithin,
  };
}

/**
 * The law no longer requires an invoice that was issued before this. A financial year ends on
 * 31 March, and its annual return is due on 31 December.
 */
export function getRetentionCutoff(now: Instant): Instant {
  const lastExpiredYear = istClock(now).year() - privacyPolicy.invoiceRetentionYears - 1;
  return istMidnight(`${lastExpiredYear}-04-01`);
}
