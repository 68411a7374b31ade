import { toAsciiDigits } from '@urjapath/domain/input';
import { useState } from 'react';

const MAX_UNFILTERED_COUNT = 8;

/** A sheet renders all of its rows at once, so it shows this many. The filter finds the rest. */
export const MAX_SHEET_ROWS = 40;

export interface ListFilterState<Item> {
  isAvailable: boolean;
  text: string;
  setText: (text: string) => void;
  matches: Item[];
}

function normalizeText(text: string): string {
  return toAsciiDigits(text).toLowerCase().replace(/[\s-]/g, '');
}

/** Filters a list on the phone, ignoring case, spaces and hyphens. Hand it to `ListFilter`. */
export function useListFilter<Item>(
  items: Item[],
  getSearchText: (item: Item) => string,
): ListFilterState<Item> {
  const [text, setText] = useState('');
  const isAvailable = items.length > MAX_UNFILTERED_COUNT;
  const query = isAvailable ? normalizeText(text) : '';
  const matches = query
    ? items.filter((item) => normalizeText(getSearchText(item)).includes(query))
    : items;
  return { isAvailable, text, setText, matches };
}
