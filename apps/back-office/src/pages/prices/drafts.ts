import type { Paise } from '@urjapath/domain/money';
import {
  isValidPrice,
  parsePrice,
  type PriceChange,
  type PricedStation,
} from '@urjapath/domain/office';

/** A cell's text, as it was typed or pasted. */
export interface PriceDraft {
  stationId: string;
  product: string;
  text: string;
}

/** By `getPriceKey`. */
export type PriceDrafts = Record<string, PriceDraft>;

export function formatPriceText(pricePaise: Paise | undefined): string {
  return pricePaise === undefined ? '' : (pricePaise / 100).toFixed(2);
}

/** Null for an empty cell, or one that holds the current price. */
export function parseDraft(
  { stationId, product, text }: PriceDraft,
  station: PricedStation,
): PriceChange | 'invalid' | null {
  const previousPaise = station.prices[product] ?? null;
  const pricePaise = parsePrice(text);
  if (!text.trim() || (pricePaise !== null && pricePaise === previousPaise)) return null;
  if (pricePaise === null || !isValidPrice(product, pricePaise)) return 'invalid';
  return { stationId, product, pricePaise, previousPaise };
}

export function summarizeDrafts(drafts: PriceDrafts, stationsById: Map<string, PricedStation>) {
  const results = Object.values(drafts).map((draft) => {
    const station = stationsById.get(draft.stationId);
    return station ? parseDraft(draft, station) : null;
  });
  return {
    changes: results.filter((result) => result !== null && result !== 'invalid'),
    invalidCount: results.filter((result) => result === 'invalid').length,
  };
}
