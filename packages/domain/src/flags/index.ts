import type { AnnouncementOwner } from '../announcements';
import type { LocalText } from '../languages';
import type { StationKind } from '../stations';

export const flagNames = [
  'marketplace',
  'batteryCare',
  'rewards',
  'crew',
  'sharedMobility',
  'fleets',
] as const;
export type FlagName = (typeof flagNames)[number];
type Flags = Partial<Record<FlagName, boolean>>;

/** What an operator can switch off at its own sites. */
export const siteServices = ['booking', 'swap', 'crew', 'sharedMobility', 'rewards'] as const;
export type SiteService = (typeof siteServices)[number];

/** A seller, as invoices name it. */
export interface LegalDetails {
  name: string;
  address: string;
  gstin: string | null;
}

/** The operator id of the platform itself, which sells marketplace goods. */
export const PLATFORM = 'platform';

/** `settings/platform`, readable by everyone. It decides the menus. */
export interface PlatformSettings extends AnnouncementOwner {
  id: string;
  flags: Flags;
  helpline: string | null;
  grievanceContact: string | null;
  /** MAJOR.MINOR.PATCH. An older app asks its user to update. */
  minAppVersion?: string | null;
}

/** `operators/{id}`, readable by everyone. Each OCPI party is one operator. */
export interface Operator extends AnnouncementOwner {
  id: string;
  name: string;
  message: LocalText | null;
  helpline: string | null;
  servicesOff: SiteService[];
  legal: LegalDetails | null;
  /** By GST state code: its registrations outside the state of `legal`. */
  registrations?: Record<string, { gstin: string; address: string }>;
  /** By station id: the GST state code, where staff have overridden the inferred one. */
  stationStates?: Record<string, string>;
}

export function newOperator(id: string, name: string): Operator {
  return { id, name, message: null, helpline: null, servicesOff: [], legal: null };
}

/** A missing document or flag means off. */
export function isOn(settings: PlatformSettings | null | undefined, flag: FlagName): boolean {
  return settings?.flags[flag] === true;
}

export function offers(operator: Operator | null | undefined, service: SiteService): boolean {
  return !operator?.servicesOff.includes(service);
}

export function isBookingDisabled(operator: Operator | null, stationKind: StationKind): boolean {
  return !offers(operator, stationKind === 'swap' ? 'swap' : 'booking');
}
