import type { Instant } from '@urjapath/domain/time';

// OCPI as a CPO writes it. Nothing here is shared with our eMSP side, so that each checks the other.

export type Version = '2.2.1' | '2.3.0';

export const evseStatuses = [
  'AVAILABLE',
  'BLOCKED',
  'CHARGING',
  'INOPERATIVE',
  'OUTOFORDER',
  'PLANNED',
  'REMOVED',
  'RESERVED',
  'UNKNOWN',
] as const;
export type EvseStatus = (typeof evseStatuses)[number];

/** Fields that the simulator does not name are served untouched. */
type Open = Record<string, unknown>;

export interface Party {
  country_code: string;
  party_id: string;
}

export interface WireConnector extends Open {
  id: string;
  standard: string;
  format: string;
  power_type: string;
  max_voltage: number;
  max_amperage: number;
  max_electric_power?: number;
  tariff_ids?: string[];
}

export interface WireEvse extends Open {
  uid: string;
  evse_id?: string;
  status: string;
  capabilities?: string[];
  connectors: WireConnector[];
}

export interface WireLocation extends Partial<Party>, Open {
  id: string;
  name?: string;
  address?: string;
  city?: string;
  operator?: { name?: string };
  evses?: WireEvse[];
  last_updated?: string;
}

export type PricedDimension = 'ENERGY' | 'TIME' | 'PARKING_TIME' | 'FLAT';

export interface TariffElement {
  price_components: { type: PricedDimension; price: number; vat?: number; step_size: number }[];
  restrictions?: Open & { start_time?: string; end_time?: string };
}

export interface WireTariff extends Party, Open {
  id: string;
  currency: string;
  /** Only 2.3.0 has it. */
  tax_included?: 'YES' | 'NO' | 'N/A';
  elements: TariffElement[];
  last_updated: string;
}

export interface CdrToken extends Party {
  uid: string;
  type: string;
  contract_id: string;
}

export interface ChargingPeriod {
  start_date_time: string;
  dimensions: { type: string; volume: number }[];
  tariff_id?: string;
}

export interface WireSession extends Party {
  id: string;
  start_date_time: string;
  end_date_time?: string;
  kwh: number;
  cdr_token: CdrToken;
  auth_method: 'COMMAND' | 'AUTH_REQUEST';
  authorization_reference?: string;
  location_id: string;
  evse_uid: string;
  connector_id: string;
  currency: string;
  charging_periods: ChargingPeriod[];
  total_cost?: object;
  status: 'PENDING' | 'ACTIVE' | 'COMPLETED' | 'INVALID';
  last_updated: string;
}

export interface WireCdr extends Party, Open {
  id: string;
  session_id: string;
  credit?: boolean;
  last_updated: string;
}

export function dateTime(at: Instant): string {
  return new Date(at).toISOString();
}

/** OCPI times are UTC with or without the Z. NaN when the value is not a time. */
export function instantOf(text: unknown): Instant {
  if (typeof text !== 'string') return NaN;
  return Date.parse(/(Z|[+-]\d\d:\d\d)$/.test(text) ? text : `${text}Z`);
}

/** A `last_updated` after the one before, even while a test's clock stands still. */
export function stampAfter(previous: unknown, now: Instant): string {
  return dateTime(Math.max(now, (instantOf(previous) || 0) + 1));
}

/** Identifiers compare without case, and real feeds send some as numbers. */
export function fold(id: unknown): string {
  return String(id).toLowerCase();
}

export function isObject<Value>(value: Value): value is Value & Open {
  return typeof value === 'object' && value !== null;
}

/** The usable members of a list from a feed, which may be missing, null or full of nulls. */
export function objectsIn<Item>(list: Item[] | undefined): Item[] {
  return Array.isArray(list) ? list.filter(isObject) : [];
}
