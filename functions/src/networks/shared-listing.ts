import type { Party } from '@urjapath/domain/ocpi';
import { networkPolicy } from '@urjapath/domain/policy';
import type { Instant } from '@urjapath/domain/time';
import type { Server } from '../core/server';
import type { Client } from './client';
import { firstPage, searchPages } from './paging';
import type { Module } from './records';

interface Listing {
  items: unknown[];
  /** Why the listing is incomplete. `items` still holds the earlier pages. */
  error?: unknown;
}

interface ListingRequest {
  party: Party;
  /** The earliest `last_updated` to include. */
  from: Instant;
  /** A listing whose fetch began at or after this time is fresh enough. Null forces a fetch. */
  freshSince: Instant | null;
}

interface CacheEntry {
  from: Instant;
  fetchedAt: Instant;
  listing: Promise<Listing>;
}

const caches = new WeakMap<Server, Map<string, CacheEntry>>();

function getUnexpiredEntries(server: Server): Map<string, CacheEntry> {
  const oldest = server.clock.now() - networkPolicy.sharedListingMaxAge;
  const entries = [...(caches.get(server) ?? [])];
  const cache = new Map(entries.filter(([, { fetchedAt }]) => fetchedAt > oldest));
  caches.set(server, cache);
  return cache;
}

async function fetchListing(
  client: Client,
  module: Module,
  from: Instant,
  party: Party,
): Promise<Listing> {
  const items: unknown[] = [];
  try {
    for await (const item of searchPages(client, firstPage(client, module, { from }, party))) {
      items.push(item);
    }
    return { items };
  } catch (error) {
    return { items, error };
  }
}

/**
 * OCPI has no request for one session or CDR, only for lists. When a network stops pushing, all
 * its sessions fall due together, so they share one listing instead of each fetching every page.
 */
export function getSharedListing(
  server: Server,
  client: Client,
  module: Module,
  { party, from, freshSince }: ListingRequest,
): Promise<Listing> {
  const cache = getUnexpiredEntries(server);
  const key = `${client.network.id}~${party.countryCode}${party.partyId}~${module}`;
  const cached = cache.get(key);
  if (cached && freshSince !== null && cached.fetchedAt >= freshSince && cached.from <= from) {
    return cached.listing;
  }
  const listing = fetchListing(client, module, from, party);
  cache.set(key, { from, fetchedAt: server.clock.now(), listing });
  return listing;
}
