import type { Pack } from '@urjapath/domain/bookings';
import type { Instant } from '@urjapath/domain/time';

export interface Cabinet {
  cabinetId: string;
  /** Our id of the station where it stands. */
  stationId: string;
  /** What is painted on it. */
  label: string;
}

export interface SwapOrder {
  /** Sending the same one again reports on that swap, and never opens a door twice. */
  swapId: string;
  cabinetId: string;
  packType: string;
  packCount: number;
  /** No pack may be handed out from then on, because the driver is being refunded. */
  expiresAt: Instant;
}

export type SwapProgress =
  | { status: 'working' }
  | { status: 'done'; taken: Pack[]; given: Pack[] }
  /** `kept` are the driver's packs that it took and did not give back. */
  | { status: 'failed'; kept: Pack[] };

/** Battery swap cabinets. A call that throws or hangs counts as no answer. */
export interface SwapCabinet {
  /** The cabinet that a scanned or typed code is on, or null. */
  identify(code: string): Promise<Cabinet | null>;
  swap(order: SwapOrder): Promise<SwapProgress>;
}
