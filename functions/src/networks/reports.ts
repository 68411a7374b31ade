import type { MeterReading, SessionFailure } from '@urjapath/domain/charging';
import type { HoldStatus } from '@urjapath/domain/ocpi';
import type { Usage } from '@urjapath/domain/tariffs';
import { topic } from '../core/topic';

// What networks tell us about a charge, in one shape for every OCPI version, pushed or pulled.
// Each names the purchase whose token the network used.

/** The whole session as it now stands: patches merged, repeats and older updates left out. */
export interface SessionReport extends MeterReading {
  purchaseId: string;
  /** The network's own id, which a stop command needs. */
  networkSessionId: string;
  status: 'pending' | 'active' | 'completed' | 'invalid';
}

export const sessionReported = topic<SessionReport>('network.session');

/** A start was refused, by the command's response or by its result. Acceptance proves nothing. */
export const startRefused = topic<{ purchaseId: string; failure: SessionFailure }>(
  'network.startRefused',
);

/** The CDR that now stands for a purchase. Null when all of its CDRs have been credited. */
export const chargeRecorded = topic<{ purchaseId: string; usage: Usage | null }>('network.record');

/** A CDR that had not been received before, whether or not it concerns the driver's bill. */
export const cdrStored = topic<{ purchaseId: string; json: string }>('network.cdrStored');

/** Whether the network holds the charger. `refused` means only that it does not: it may be fine. */
export const holdChanged = topic<{ purchaseId: string; status: HoldStatus }>('network.hold');
