import { toAsciiDigits } from '../input';
import { keyPart } from '../ocpi';

/** One way to read a code: a key to look up, and the part of what it finds that is meant. */
export interface CodeReading {
  key: string;
  evseUid?: string;
  connectorId?: string;
}

export type CodeMeaning =
  | { kind: 'payment_sticker' }
  /** The most exact reading comes first. Text that can name no charger has none. */
  | { kind: 'charger'; readings: CodeReading[] };

const MOST_READINGS = 6;
const MAX_GUN_ID_LENGTH = 2;
const GUN_KEY = /conn|gun|plug|port|socket|outlet/i;
const VERSION_KEY = /^v(er|ersion)?$/i;
const OWN_LINK = /^urjapath:\/{2,3}charger\/([^?#]*)/i;
const BECKN_LINK = /^beckn:.*[?&]message\.catalogs\.items\.id=([^&#]*)/i;
const ANY_LINK = /^(?:[a-z][a-z\d+.-]*:\/\/|(?:[a-z\d-]+\.)+[a-z]{2,}(?=\/))[^/?#]*(.*)/i;
/** A UPI link, a payment app's own form of it, or a Bharat QR, which is in the EMV format. */
const PAYMENT = /^(?:(?:upi|phonepe|paytmmp|tez|gpay|bhim):|00020101021[12].{20})/i;

/** The same for every way of writing a code: any case, with or without separators. */
export function codeKey(code: string): string {
  return keyPart(toAsciiDigits(code.normalize('NFKC')).replace(/[^\p{L}\p{N}]/gu, ''));
}

/** Names a whole site. No code that a driver types has a hyphen in its key. */
export function siteKey(partyId: string, locationId: string): string {
  return `site-${codeKey(partyId)}-${codeKey(locationId)}`;
}

function decode(part: string): string {
  try {
    return decodeURIComponent(part);
  } catch {
    return part;
  }
}

/** Stickers often add the gun's number to the EVSE's id. */
function readId(id: string): CodeReading[] {
  const [, evseId, connectorId] = /^(.{5,})[*#:/_](\d{1,2})$/.exec(id) ?? [];
  return [{ key: codeKey(id) }, ...(evseId ? [{ key: codeKey(evseId), connectorId }] : [])];
}

/** Unified Bharat e-Charge writes `IND*PARTY*` and then `SITE*EVSE*GUN`, or an id of its own. */
function readBecknItem(item: string): CodeReading[] {
  const [, partyId, rest] = /^IND\*(\w+)\*(.+)/i.exec(item) ?? [];
  if (!partyId || !rest) return readId(item);
  const [, locationId, evseUid, connectorId] = /^(.+)\*([^*]+)\*([^*]+)$/.exec(rest) ?? [];
  return [
    { key: codeKey(item) },
    ...(locationId ? [{ key: siteKey(partyId, locationId), evseUid, connectorId }] : []),
    ...readId(`IN*${partyId}*${rest}`),
    ...readId(`IN*${partyId}*E${rest}`),
  ];
}

/** Partners put the id anywhere in a link. Plain words and short numbers are not ids. */
function readLinkParts(afterHost: string): CodeReading[] {
  return afterHost
    .split(/[/?&#=;]/)
    .map(decode)
    .filter((part) => /\d|\*/.test(part) && codeKey(part).length >= 4)
    .flatMap(readId);
}

/** The text and number values at any depth, with their keys. Empty if `json` is invalid. */
function listJsonValues(json: string): [key: string, value: string][] {
  const values: [string, string][] = [];
  try {
    JSON.parse(json, (key, value: unknown) => {
      if (typeof value === 'string' || typeof value === 'number') values.push([key, String(value)]);
      return value;
    });
  } catch {
    return [];
  }
  return values;
}

/** Each partner has its own keys, so any long value may be the id and a short one the gun. */
function readJsonCode(json: string): CodeReading[] {
  const values = listJsonValues(json);
  const short = values.filter(([, value]) => value.length <= MAX_GUN_ID_LENGTH);
  const gun = short.length === 1 ? short[0] : short.find(([key]) => GUN_KEY.test(key));
  const connectorId = gun && !VERSION_KEY.test(gun[0]) ? gun[1] : undefined;
  return values
    .filter(([, value]) => value.length > MAX_GUN_ID_LENGTH)
    .flatMap(([, value]) => readingsOf(value))
    .map((reading) => ({ connectorId, ...reading }));
}

function readingsOf(code: string): CodeReading[] {
  if (code.startsWith('{')) return readJsonCode(code);
  const own = OWN_LINK.exec(code)?.[1];
  if (own !== undefined) return readId(decode(own));
  const item = BECKN_LINK.exec(code)?.[1];
  if (item !== undefined) return readBecknItem(decode(item));
  const afterHost = ANY_LINK.exec(code)?.[1];
  if (afterHost !== undefined) return [{ key: codeKey(code) }, ...readLinkParts(afterHost)];
  return readId(code);
}

/** What a scanned, pasted or tapped code may mean. A link is only read, never opened. */
export function readCode(text: string): CodeMeaning {
  const code = text.replace(/\p{Cf}/gu, '').trim();
  if (PAYMENT.test(code)) return { kind: 'payment_sticker' };
  const readings = readingsOf(code).filter(({ key }) => key !== '');
  return { kind: 'charger', readings: readings.slice(0, MOST_READINGS) };
}
