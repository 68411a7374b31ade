import { readFields, readText } from '../ocpi-values';

export const ocpiVersions = ['2.3.0', '2.2.1'] as const;
export type OcpiVersion = (typeof ocpiVersions)[number];

export interface Party {
  countryCode: string;
  partyId: string;
}

export function readParty(raw: unknown): Party | null {
  const { country_code, party_id } = readFields(raw);
  const countryCode = readText(country_code);
  const partyId = readText(party_id);
  return countryCode && partyId ? { countryCode, partyId } : null;
}

/** OCPI's ids are CiStrings, which compare without case. */
export function sameId(a: string, b: string): boolean {
  return a.toUpperCase() === b.toUpperCase();
}

export function sameParty(a: Party, b: Party): boolean {
  return sameId(a.countryCode, b.countryCode) && sameId(a.partyId, b.partyId);
}

const LONGEST_PART = 54;

/** FNV-1a. It only tells one network's overlong ids apart, so it need not resist attack. */
function fingerprint(text: string): string {
  let hash = 0xcbf29ce484222325n;
  for (const letter of text) {
    hash = BigInt.asUintN(64, (hash ^ BigInt(letter.charCodeAt(0))) * 0x100000001b3n);
  }
  return hash.toString(36);
}

function escape(letter: string): string {
  const hex = letter.charCodeAt(0).toString(16);
  return hex.length > 2 ? `%u${hex.padStart(4, '0')}` : `%${hex.padStart(2, '0')}`;
}

/** One CiString as part of a document id: case-folded, escaped and of bounded length. */
export function keyPart(id: string): string {
  const part = id.toUpperCase().replace(/[^\w.:*-]/g, escape);
  if (part.length <= LONGEST_PART) return part;
  return `${part.slice(0, LONGEST_PART - 15)}%%${fingerprint(part)}`;
}

/**
 * The document id of a network's object, or with several ids, of a part of one. It starts with the
 * network, so nothing that one network sends can name what belongs to another.
 */
export function objectKey(networkId: string, party: Party, ...ids: string[]): string {
  return [networkId, ...[party.countryCode, party.partyId, ...ids].map(keyPart)].join('~');
}

/** Each party of each network is one operator. */
export function operatorIdOf(networkId: string, party: Party): string {
  return objectKey(networkId, party);
}
