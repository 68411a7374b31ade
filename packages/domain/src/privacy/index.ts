import { privacyPolicy } from '../policy';
import type { Instant } from '../time';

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
  /** Orders that are not over. Erasure waits for them. */
  openOrders: number;
}

/** Some of one kind of record, in a driver's copy of their data. */
export interface ExportPart {
  section: string;
  records: object[];
}

export function deletionDates(requestedAt: Instant): DeletionDates {
  return {
    requestedAt,
    eraseAt: requestedAt + privacyPolicy.undoWindow,
    latestAt: requestedAt + privacyPolicy.promisedWithin,
  };
}
