export const listPolicy = {
  /** With the next three, this keeps an import within the staff function's memory. */
  maxFileMb: 20,
  maxUnzippedMb: 80,
  maxRows: 250_000,
  maxCells: 6_000_000,
  /** Titles and notes may stand above the column names. */
  headerWithinRows: 30,
  /** Rupees a litre or a kilogram. A price outside these is a mistake. */
  pumpPrices: {
    petrol: { least: 50, most: 250 },
    cng: { least: 30, most: 250 },
    biodiesel: { least: 30, most: 250 },
    h2: { least: 100, most: 2500 },
  },
  chargerKw: { least: 0.5, most: 1000 },
  /** How near a partner's station a listed site must be to count as the same place. */
  sameSiteKm: { anyOperator: 0.025, sameOperator: 0.15 },
} as const;
