import type { Context } from 'hono';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import { z } from 'zod';
import type { Cpo } from './cpo';
import { HUB_PARTY, type NetworkPlan } from './plan';
import { dateTime, instantOf, isObject } from './wire';

const DEFAULT_PAGE_SIZE = 100;
const MESSAGES_KEPT = 2000;

/** Answered in an OCPI envelope. */
export class OcpiError extends Error {
  constructor(
    readonly statusCode: number,
    message: string,
    readonly httpStatus: ContentfulStatusCode = 200,
  ) {
    super(message);
  }
}

export const identifier = z.string().regex(/^[\x20-\x7e]{1,36}$/);
export const timestamp = z.iso.datetime({ local: true }).max(25);
export const address = z.url().max(255);
export const partyFields = z.object({
  country_code: z.string().length(2),
  party_id: z.string().length(3),
});
export const cdrToken = partyFields.extend({
  uid: identifier,
  type: z.enum(['AD_HOC_USER', 'APP_USER', 'EMAID', 'OTHER', 'RFID']),
  contract_id: identifier,
});

export function authorization({ plainTokens }: NetworkPlan, token: string): string {
  return `Token ${plainTokens ? token : Buffer.from(token).toString('base64')}`;
}

/** Adds to a record of messages, which a long run must not grow without end. */
export function remember<Message>(record: Message[], message: Message): void {
  if (record.push(message) > MESSAGES_KEPT) record.shift();
}

export async function readBody<Shape>(c: Context, schema: z.ZodType<Shape>): Promise<Shape> {
  const body: unknown = await c.req.json().catch(() => {
    throw new OcpiError(2001, 'The body is not JSON', 400);
  });
  const parsed = schema.safeParse(body);
  if (!parsed.success) throw new OcpiError(2001, z.prettifyError(parsed.error));
  return parsed.data;
}

export function success(cpo: Cpo, c: Context, data?: unknown): Response {
  return c.json({ data, status_code: 1000, timestamp: dateTime(cpo.clock.now()) });
}

const pageQuery = z.object({
  offset: z.coerce.number().int().min(0).default(0),
  limit: z.coerce.number().int().min(1).optional(),
  date_from: timestamp.optional(),
  date_to: timestamp.optional(),
});

function routeRows({ plan }: Cpo, c: Context, rows: unknown[]): unknown[] {
  if (!plan.routing) return rows;
  const partyId = c.req.header('OCPI-to-country-code') && c.req.header('OCPI-to-party-id');
  if (!partyId) throw new OcpiError(2001, 'A list needs the OCPI-to headers');
  if (plan.routing === 'hub' && partyId === HUB_PARTY.party_id) return rows;
  return rows.filter((row) => isObject(row) && row.party_id === partyId);
}

/** One page of a list. A row with no readable `last_updated` counts as unchanged since 1970. */
export function page(cpo: Cpo, c: Context, path: string, allRows: unknown[]): Response {
  const rows = routeRows(cpo, c, allRows);
  const query = pageQuery.safeParse(c.req.query());
  if (!query.success) throw new OcpiError(2001, z.prettifyError(query.error));
  const { offset, limit = Infinity, date_from, date_to } = query.data;
  const from = date_from ? instantOf(date_from) : -Infinity;
  const until = date_to ? instantOf(date_to) : Infinity;
  const inWindow = (row: unknown) => {
    const at = (isObject(row) && instantOf(row.last_updated)) || 0;
    return at >= from && at < until;
  };
  const matches = date_from || date_to ? rows.filter(inWindow) : rows;

  const ceiling = cpo.plan.pageSize ?? DEFAULT_PAGE_SIZE;
  const size = Math.min(limit, ceiling);
  const end = offset + size;
  if (end < matches.length) {
    const next = new URLSearchParams({ ...c.req.query(), offset: `${end}`, limit: `${size}` });
    c.header('Link', `<${cpo.baseUrl}/${cpo.plan.version}/${path}?${next}>; rel="next"`);
  } else if (cpo.faults.badPage) {
    throw new OcpiError(3000, 'This page could not be built');
  }
  c.header('X-Total-Count', `${matches.length}`);
  c.header('X-Limit', `${ceiling}`);
  return success(cpo, c, matches.slice(offset, end));
}
