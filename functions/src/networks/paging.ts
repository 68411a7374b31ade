import {
  readFields,
  readNumber,
  readParty,
  readText,
  writeDateTime,
  type Party,
} from '@urjapath/domain/ocpi';
import { networkPolicy } from '@urjapath/domain/policy';
import type { Instant } from '@urjapath/domain/time';
import LinkHeader from 'http-link-header';
import { digest } from '../core/ids';
import type { Client } from './client';
import { NetworkError } from './errors';
import type { Module } from './records';

/** A place in a list. It is plain data, so a pull can store it and resume in a later run. */
export interface PageCursor {
  url: string;
  pagesRead: number;
  itemsRead: number;
  /** The largest `X-Total-Count` so far. */
  total: number | null;
  shrank: boolean;
  /** An earlier page, renewed at each power of two. Links that loop come back to it (Brent). */
  landmark: string;
  /** Set when the connection has several parties and no hub, so that each is asked in turn. */
  route?: Route;
}

interface Route {
  parties: Party[];
  partyIndex: number;
  firstUrl: string;
  firstPageDigest: string | null;
  /** No row of the earlier parties' lists can have been missed. */
  complete: boolean;
}

export interface Page {
  items: unknown[];
  next: PageCursor | null;
  /** True on the last page if no row can have been missed. Only then does absence mean anything. */
  complete: boolean;
}

/** Both ends are on `last_updated`; `from` is inclusive and `until` exclusive. */
interface Window {
  from?: Instant | null;
  until?: Instant | null;
}

export function firstPageAt(listUrl: string, { from, until }: Window = {}): PageCursor {
  const address = new URL(listUrl);
  if (from != null) address.searchParams.set('date_from', writeDateTime(from));
  if (until != null) address.searchParams.set('date_to', writeDateTime(until));
  address.searchParams.set('limit', String(networkPolicy.pageSize));
  const url = address.href;
  return { url, pagesRead: 0, itemsRead: 0, total: null, shrank: false, landmark: url };
}

/** A hub combines all its parties' objects in one list. Without one, a list is one party's. */
export function routeCursor({ network }: Client, cursor: PageCursor, only?: Party): PageCursor {
  if (network.hub || network.parties.length <= 1) return cursor;
  const addressed = only ? [only] : network.parties;
  const parties = addressed.map(({ countryCode, partyId }) => ({ countryCode, partyId }));
  return {
    ...cursor,
    route: { parties, partyIndex: 0, firstUrl: cursor.url, firstPageDigest: null, complete: true },
  };
}

export function firstPage(client: Client, module: Module, window?: Window, only?: Party) {
  return routeCursor(client, firstPageAt(client.urlOf(module), window), only);
}

function nextUrl(link: unknown, base: string): string | null {
  if (typeof link !== 'string') return null;
  try {
    const [next] = LinkHeader.parse(link).rel('next');
    return next?.uri ? new URL(next.uri, base).href : null;
  } catch {
    throw new NetworkError('bad_reply', 'A page has a Link header that cannot be read');
  }
}

async function requestPage(client: Client, cursor: PageCursor, timeout: number): Promise<Page> {
  const to = cursor.route?.parties[cursor.route.partyIndex];
  const { data, headers } = await client.call({ method: 'GET', url: cursor.url, timeout }, to);
  const items: unknown = data ?? [];
  if (!Array.isArray(items)) throw new NetworkError('bad_reply', 'A page’s data is not a list');

  const count = readNumber(headers['x-total-count']);
  const total = count === null ? cursor.total : Math.max(count, cursor.total ?? 0);
  const shrank = cursor.shrank || (count !== null && count < (cursor.total ?? 0));
  const pagesRead = cursor.pagesRead + 1;
  const itemsRead = cursor.itemsRead + items.length;
  const url = nextUrl(headers.link, cursor.url);
  const reachedTotal = total !== null && itemsRead >= total;

  // Some networks link on from every page, even from the empty ones past the end.
  if (!url || (items.length === 0 && reachedTotal)) {
    const whole = total === null ? Array.isArray(data) : reachedTotal;
    return { items, next: null, complete: whole && !shrank };
  }
  if (url === cursor.url || url === cursor.landmark || pagesRead >= networkPolicy.maxPages) {
    throw new NetworkError('bad_reply', 'The pages’ links never end');
  }
  const landmark = Number.isInteger(Math.log2(pagesRead)) ? url : cursor.landmark;
  return { items, next: { url, pagesRead, itemsRead, total, shrank, landmark }, complete: false };
}

/** Identifies a page by its objects' ids. Null if it is empty. */
function getPageDigest({ items }: Page): string | null {
  const ids = items.map((item) => [readParty(item), readText(readFields(item).id)]);
  return ids.length > 0 ? digest(ids) : null;
}

export async function fetchPage(
  client: Client,
  cursor: PageCursor,
  timeout: number = networkPolicy.pageTimeout,
): Promise<Page> {
  const page = await requestPage(client, cursor, timeout);
  if (!cursor.route) return page;
  const pageDigest = cursor.pagesRead === 0 ? getPageDigest(page) : null;
  // Many platforms ignore the routing headers, and give every party the same list.
  if (pageDigest !== null && pageDigest === cursor.route.firstPageDigest) {
    return { items: [], next: null, complete: cursor.route.complete };
  }
  const route = { ...cursor.route, firstPageDigest: cursor.route.firstPageDigest ?? pageDigest };
  if (page.next) return { ...page, next: { ...page.next, route } };

  const complete = route.complete && page.complete;
  const partyIndex = route.partyIndex + 1;
  if (partyIndex === route.parties.length) return { ...page, complete };
  const next = { ...firstPageAt(route.firstUrl), route: { ...route, partyIndex, complete } };
  return { items: page.items, next, complete: false };
}

/** The items of a list's first pages, for finding something that OCPI cannot fetch by id. */
export async function* searchPages(client: Client, first: PageCursor): AsyncGenerator<unknown> {
  let cursor: PageCursor | null = first;
  while (cursor && cursor.pagesRead < networkPolicy.maxSearchPages) {
    const page: Page = await fetchPage(client, cursor, networkPolicy.callTimeout);
    yield* page.items;
    cursor = page.next;
  }
}
