import type { Access } from '../access';
import type { Attention } from '../attention';
import type { CounterBooking } from '../bookings';
import type { Session } from '../charging';
import type { ListedSite, RowRemark } from '../lists';
import type { SyncReport } from '../locations';
import type { Paise } from '../money';
import type { FleetFunding, LedgerEntry, Payment, Purchase } from '../purchases';
import type { Instant } from '../time';

// Staff projections of records that clients cannot read directly.

/** A purchase without its owner, its fleet's records or its checkout URL. */
export type StaffOrder = Omit<
  Purchase,
  'userId' | 'guestKey' | 'funding' | 'payment' | 'paymentIds'
>;

export function toStaffOrder(purchase: Purchase): StaffOrder {
  const { userId, guestKey, funding, payment, paymentIds, ...order } = purchase;
  return order;
}

export interface OrderDetail {
  order: StaffOrder;
  /** The fleet that paid, by the name on the seller's invoice. */
  fleetPayer: { name: string; source: FleetFunding['source'] } | null;
  payments: Omit<Payment, 'checkoutUrl' | 'checkoutForm' | 'funding' | 'userId'>[];
  ledger: LedgerEntry[];
  session: Pick<Session, 'status' | 'energyWh' | 'costPaise' | 'readingAt'> | null;
  booking: CounterBooking | null;
}

export interface AttentionItem extends Attention {
  /** `amountPaise` is the refund's if the item is about a refund, and otherwise the order's. */
  order: { reference: string; title: string; amountPaise: Paise } | null;
}

export interface NetworkSummary {
  id: string;
  name: string;
  versionsUrl: string;
  version: string;
  status: 'invited' | 'connecting' | 'connected' | 'disconnected';
  plainToken: boolean;
  parties: { countryCode: string; partyId: string; name: string }[];
  health: { module: string; okAt: Instant | null; error: string | null }[];
  connectedAt: Instant | null;
}

export interface NetworkDetail {
  network: NetworkSummary;
  /** The last full pull and the last pull of changes, of each module. */
  pulls: (SyncReport & { module: string })[];
}

export interface Member extends Access {
  /** The account's phone number and e-mail address, where it has them. */
  logins: string[];
  operatorName: string | null;
  /** An attendant's stations, less any that have been removed. */
  stations: { id: string; name: string }[];
  hubName: string | null;
}

export interface ListImportCounts {
  added: number;
  changed: number;
  unchanged: number;
  servedByPartner: number;
}

export interface ListPreview extends ListImportCounts {
  rows: number;
  sites: Pick<ListedSite, 'name' | 'kind' | 'operatorName' | 'city' | 'lat' | 'lng'>[];
  skipped: { count: number; first: RowRemark[] };
  doubts: { count: number; first: RowRemark[] };
  unreadSheets: string[];
}
