import { z } from 'zod';
import {
  bankAccountSchema,
  bankReferenceSchema,
  differenceStatuses,
  payoutStatuses,
  statementCycles,
  statementLines,
  type CdrClaim,
  type LossRow,
  type OperatorAccount,
  type Payout,
  type PlatformPosition,
  type Statement,
  type StatementEntry,
  type Withholding,
} from '../books';
import type { Paise } from '../money';
import { dateRangeSchema, monthSchema } from '../periods';
import { booksPolicy } from '../policy';
import { id } from '../schemas';
import type { Instant } from '../time';
import { exportable } from './invoices';
import { paged, type Page } from './paging';
import { returns, type RequestTable } from './spec';
import { admin, managers, reason } from './staff';

/** An admin who names no operator gets them all. Anyone else gets their own. */
const operatorFilter = { operatorId: id.optional() };

/** `payouts` has each attempt to pay it, oldest first. */
export type StatementWithPayouts = Statement & { payouts: Payout[] };

export const statementRequests = {
  /** What happened after `postedUntil` is not in the account yet. */
  'staff.account.get': {
    who: managers,
    input: z.object({ operatorId: id }),
    result: returns<{ account: OperatorAccount; postedUntil: Instant | null }>(),
  },
  /** Largest balance first. */
  'staff.account.list': {
    who: admin,
    input: paged,
    result: returns<Page<OperatorAccount & { operatorName: string }>>(),
  },
  /** The commission applies to orders from now on, and the cycle from the next statement. */
  'staff.account.setTerms': {
    who: admin,
    input: z.object({
      operatorId: id,
      commissionPercent: z.number().min(0).max(booksPolicy.maxCommissionPercent),
      cycle: z.enum(statementCycles),
      reason,
    }),
    result: returns<null>(),
  },
  'staff.account.setBank': {
    who: admin,
    input: bankAccountSchema.extend({ operatorId: id, reason }),
    result: returns<null>(),
  },
  /** Newest first. */
  'staff.statement.list': {
    who: managers,
    input: exportable.extend({ ...operatorFilter, closedIn: dateRangeSchema.optional() }),
    result: returns<Page<StatementWithPayouts>>(),
  },
  'staff.statement.get': {
    who: managers,
    input: z.object({ statementId: id }),
    result: returns<StatementWithPayouts>(),
  },
  /** The orders of an open or closed statement, or of one of its lines. Oldest first. */
  'staff.statement.entries': {
    who: managers,
    input: exportable.extend({
      operatorId: id,
      sequence: z.int().min(1),
      line: z.enum(statementLines).optional(),
    }),
    result: returns<Page<StatementEntry>>(),
  },
} as const satisfies RequestTable;

export const payoutRequests = {
  'staff.payout.list': {
    who: admin,
    input: paged.extend({ ...operatorFilter, status: z.enum(payoutStatuses) }),
    result: returns<Page<Payout>>(),
  },
  /** Moves the due payouts of operators that have bank details into a new bank file. */
  'staff.payout.createFile': {
    who: admin,
    input: z.object({ ...operatorFilter, reason: reason.optional() }),
    result: returns<{ fileId: string }>(),
  },
  /** The file's transfers that have no recorded result. */
  'staff.payout.getFile': {
    who: admin,
    input: z.object({ fileId: id }),
    result: returns<Payout[]>(),
  },
  /** It also corrects a failure, unless the next attempt is already in a file. */
  'staff.payout.recordTransfer': {
    who: admin,
    input: z.object({
      payoutId: id,
      bankReference: bankReferenceSchema,
      reason: reason.optional(),
    }),
    result: returns<null>(),
  },
  /** Lowers a due payout by what was paid outside any bank file. 0 confirms that nothing was. */
  'staff.payout.recordExternal': {
    who: admin,
    input: z
      .object({
        payoutId: id,
        amountPaise: z.int().min(0),
        bankReference: bankReferenceSchema.optional(),
        reason,
      })
      .refine(
        ({ amountPaise, bankReference }) => amountPaise === 0 || bankReference !== undefined,
        {
          path: ['bankReference'],
        },
      ),
    result: returns<null>(),
  },
  /** The amount becomes due again, as a new attempt. */
  'staff.payout.recordFailure': {
    who: admin,
    input: z.object({ payoutId: id, reason }),
    result: returns<null>(),
  },
} as const satisfies RequestTable;

export const differenceRequests = {
  'staff.difference.list': {
    who: managers,
    input: paged.extend({ ...operatorFilter, status: z.enum(differenceStatuses) }),
    result: returns<Page<CdrClaim>>(),
  },
  /** `differencePaise` is the amount that the admin saw. A newer CDR makes the request fail. */
  'staff.difference.resolve': {
    who: admin,
    input: z.object({
      purchaseId: id,
      decision: z.enum(['accepted', 'rejected']),
      differencePaise: z.int(),
      reason,
    }),
    result: returns<null>(),
  },
} as const satisfies RequestTable;

export const platformBooksRequests = {
  'staff.books.get': {
    who: admin,
    input: z.object({}),
    result: returns<PlatformPosition & { owedByFleetsPaise: Paise; postedUntil: Instant | null }>(),
  },
  /** Newest first. */
  'staff.books.losses': {
    who: admin,
    input: exportable.extend(operatorFilter),
    result: returns<Page<LossRow>>(),
  },
  /** The rows of GSTR-8 and of the income tax withheld. A missing GSTIN is filled in once entered. */
  'staff.books.withholdings': {
    who: managers,
    input: z.object({ ...operatorFilter, month: monthSchema }),
    result: returns<Withholding[]>(),
  },
} as const satisfies RequestTable;

export const booksRequests = {
  ...statementRequests,
  ...payoutRequests,
  ...differenceRequests,
  ...platformBooksRequests,
};
