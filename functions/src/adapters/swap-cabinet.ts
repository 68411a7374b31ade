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

/** The charged packs in all of a station's cabinets. A pack type that is absent counts as 0. */
export interface StockReport {
  stationId: string;
  readyCountByPackType: Record<string, number>;
  countedAt: Instant;
}

/** Battery swap cabinets. A call that throws or hangs counts as no answer. */
export interface SwapCabinet {
  /** The cabinet that a scanned or typed code is on, or null. */
  identify(code: string): Promise<Cabinet | null>;
  swap(order: SwapOrder): Promise<SwapProgress>;
  /**
   * The latest report of each station with `countedAt >= since`. Count on every change and at
   * least hourly: a station with no update for 24 hours shows as unknown.
   */
  listStockReports(since: Instant): Promise<StockReport[]>;
}
