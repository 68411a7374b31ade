import { MINUTE } from '../time';

export const mapPolicy = {
  /** A tile whose pins pass this size splits into four. */
  tileBytes: 12_000,
  /** With `tileBytes`, this keeps a view and its layer's outline under 150 KB. */
  tilesPerView: 11,
  /** The tiles of pins nearest the middle, which fill the cards even when the view is clustered. */
  nearTiles: 2,
  /** The nearest tiles in view that hold a partner's station, so that listed sites cannot bury those. */
  partnerTiles: 5,
  /** From this power, in kW, a charger's pin shows it as fast. */
  fastChargerKw: 25,
  /** In a higher view, the stations that happen to lie in the middle mean nothing, so no cards show. */
  maxCardViewKm: 150,
  /** The choices of the power filter, in kW. Stored clusters count by them. */
  powerSteps: [7, 22, 30, 60, 120],
  /** Tiles stay live this long after they leave the screen, so that going back reads nothing. */
  watchAfterLeaving: 5 * MINUTE,
  watchedTiles: 60,
  /** Characters of tile text kept on the phone. Android's storage holds 6 MB, and 2 MB an entry. */
  savedTileChars: 600_000,
  /** Scores from which a station reads as reliable, and as mixed. */
  reliability: { good: 70, fair: 50 },
} as const;
