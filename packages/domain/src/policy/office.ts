import { DAY, HOUR, MINUTE, SECOND } from '../time';

export const officePolicy = {
  /** A transaction may commit up to 270 seconds after the time that it stamps on its records. */
  aggregationLag: 5 * MINUTE,
  aggregationInterval: 5 * MINUTE,
  /** How long the console reuses a result before it asks again. */
  cacheStaleTime: 15 * SECOND,
  /** The most station-month documents that one breakdown by station may read. */
  maxStationMonths: 10_000,
  /** A site needs attention once all of its chargers have been out of order for this long. */
  siteDownDelay: 15 * MINUTE,
  maxRangeDays: 366,
  exportPageSize: 500,
  maxExportRows: 25_000,
  /** Bookings per 15 minutes at a new fuel or swap station. */
  defaultSlotCapacity: 2,
  /** A fill that differs from the prepaid amount by more than this share must be confirmed. */
  unusualFillRatio: 0.5,
  /** How far a list may move a site whose name and address are unchanged. */
  maxSiteMoveKm: 5,
  maxMessageLength: 300,
  /** Active at once, for one operator or for the platform. */
  maxAnnouncements: 20,
  maxStationsPerAnnouncement: 100,
  maxAnnouncementDuration: 90 * DAY,
  /** For a pack or for parking. Fuels have their own, in `listPolicy`. */
  priceLimits: { minPaise: 1_00, maxPaise: 10_000_00 },
  /** After midnight in India: when oil companies revise pump prices. */
  priceRevisionTime: 6 * HOUR,
  maxPriceChanges: 1000,
  maxScheduledPrices: 4000,
  /** The preview warns of a price that moves by more than this share. */
  largePriceChangeRatio: 0.1,
  /** Characters pasted into the price grid. */
  maxPasteLength: 200_000,
  maxStationsPerAttendant: 20,
  /** Of an import's sites, skipped rows and doubts, a preview shows this many each. */
  previewRows: 50,
  /** Characters in the reason that is logged with a change. */
  maxReasonLength: 500,
} as const;
