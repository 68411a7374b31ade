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

function readingsOf(code: string): CodeReading[] {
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
