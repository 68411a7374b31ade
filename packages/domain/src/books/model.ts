import type { LegalDetails } from '../flags';
import type { TaxDocument } from '../invoices';
import type { Paise } from '../money';
import type { DateRange } from '../periods';
import type { Purchase } from '../purchases';
import type { Instant } from '../time';

/** In the order in which a statement prints them. */
export const statementLines = [
  'sales',
  'fees',
  'refunds',
  'differences',
  'commission',
  'commissionGst',
  'tcs',
  'tds',
] as const;
export type StatementLine = (typeof statementLines)[number];

/** A positive amount is owed to the operator, and a negative one is deducted. */
export type LineAmounts = Record<StatementLine, Paise>;

export const statementCycles = ['week', 'month'] as const;

/** Oldest first. Each rate applies from `from` until the next. */
export type RateSchedule = readonly { from: Instant; percent: number }[];

export interface BankAccount {
  holderName: string;
  accountNumber: string;
  ifsc: string;
}

/** `operatorAccounts/{operatorId}` */
export interface OperatorAccount {
  id: string;
  cycle: (typeof statementCycles)[number];
  /** Append-only, which freezes each purchase at the rate in force when it was ordered. */
  commissionRates: RateSchedule;
  bank: BankAccount | null;
  /** All that the operator is owed: unpaid statements, `broughtForwardPaise` and `open`. */
  balancePaise: Paise;
  paidOutPaise: Paise;
  /** The sequence number of the open statement, or of the next one to open. */
  sequence: number;
  /** The previous statement's net amount if it was negative, otherwise 0. */
  broughtForwardPaise: Paise;
  /** The last day of the previous statement. */
  closedThrough: string | null;
  /** Null until something is posted after the previous statement. */
  open: {
    period: DateRange;
    closesAt: Instant;
    amounts: LineAmounts;
    /** It has sales from before the books opened. */
    predatesBooks: boolean;
  } | null;
}

type OrderSummary = Pick<Purchase, 'operatorId' | 'reference' | 'kind' | 'title'> & {
  purchaseId: string;
};

/** `statementEntries/{ledgerEntryId}`: one order's part in a statement. It never changes. */
export interface StatementEntry extends OrderSummary {
  id: string;
  statementId: string;
  at: Instant;
  commissionPercent: number;
  amounts: LineAmounts;
  /** The lines with an amount, for queries. */
  lines: StatementLine[];
  netPaise: Paise;
}

/** `statements/{operatorId}~{sequence}`. It is created when its period closes, and never changes. */
export interface Statement {
  id: string;
  operatorId: string;
  sequence: number;
  number: string;
  period: DateRange;
  closedAt: Instant;
  platform: LegalDetails;
  operator: LegalDetails;
  broughtForwardPaise: Paise;
  amounts: LineAmounts;
  /** A negative amount is carried into the next statement. */
  netDuePaise: Paise;
  /** A credit note if refunds returned more commission than sales earned. */
  commissionInvoice: TaxDocument | null;
}

export const payoutStatuses = ['due', 'sent', 'paid', 'failed'] as const;
export type PayoutStatus = (typeof payoutStatuses)[number];

/** `payouts/{statementId}~{attempt}`. Those that have not failed add up to the statement's net amount. */
export interface Payout {
  id: string;
  attempt: number;
  statementId: string;
  statementNumber: string;
  operatorId: string;
  operatorName: string;
  amountPaise: Paise;
  /** Our reference in the bank file. It never changes, so a bank can reject a repeated upload. */
  reference: string;
  status: PayoutStatus;
  /** Its sales predate the books. It enters no file until an admin confirms what was already paid. */
  needsConfirmation: boolean;
  /** Both are set when it goes into a bank file. */
  fileId: string | null;
  bank: BankAccount | null;
  /** The bank's UTR. */
  bankReference: string | null;
  failureReason: string | null;
  updatedAt: Instant;
}

export const differenceStatuses = ['open', 'accepted', 'rejected'] as const;

/** What one CDR asks us to pay. */
export interface CdrCost {
  id: string;
  /** The id of the CDR that this one reverses. */
  credits: string | null;
  holdOnly: boolean;
  /** With tax. */
  costPaise: Paise;
}

/** `cdrClaims/{purchaseId}`: a network's CDRs for one order, compared with our bill. */
export interface CdrClaim extends OrderSummary {
  id: string;
  cdrs: CdrCost[];
  claimedPaise: Paise;
  billedPaise: Paise;
  /** The part of the difference that admins have accepted into statements. */
  acceptedPaise: Paise;
  status: (typeof differenceStatuses)[number] | 'matched';
  /** The admin's reason for the latest decision. */
  decisionReason: string | null;
  updatedAt: Instant;
}

/** A ledger entry that wrote something off, or paid an operator a difference. */
export interface LossRow extends OrderSummary {
  id: string;
  at: Instant;
  cause: 'difference' | 'ride_debt' | 'late_start' | 'over_prepayment' | 'correction';
  amountPaise: Paise;
}
