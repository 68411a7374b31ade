import {
  createAccount,
  getRate,
  getStatementId,
  maskBankAccount,
  type BankAccount,
  type OperatorAccount,
  type Statement,
} from '@urjapath/domain/books';
import { Refusal } from '@urjapath/domain/errors';
import { PLATFORM } from '@urjapath/domain/flags';
import { groupBy, splitIntoChunks } from '@urjapath/domain/groups';
import { getRangeBounds } from '@urjapath/domain/periods';
import type { statementRequests, StatementWithPayouts } from '@urjapath/domain/requests';
import type { Firestore } from 'firebase-admin/firestore';
import { readManagedRecord, requireManager, scopeQuery } from '../access/scope';
import type { Handlers } from '../core/call';
import { readAll } from '../core/collection';
import { readPage } from '../core/paging';
import type { Work } from '../core/work';
import { describeOperatorChange } from '../invoices/audit';
import { operators } from '../settings/flags';
import { readById } from './read-by-id';
import {
  operatorAccounts,
  payouts,
  platformBooks,
  readAccount,
  statementEntries,
  statements,
} from './records';

/** The maximum number of values in a Firestore `in` filter. */
const MAX_IN_VALUES = 30;

/** Returns a function that adds its payouts to any of `page`. */
async function loadPayouts(db: Firestore, page: Statement[]) {
  const idChunks = splitIntoChunks(
    MAX_IN_VALUES,
    page.map(({ id }) => id),
  );
  const chunks = await Promise.all(
    idChunks.map((ids) => readAll(payouts.in(db).where('statementId', 'in', ids))),
  );
  const attempts = chunks.flat().sort((a, b) => a.attempt - b.attempt);
  const byStatement = groupBy(attempts.map(maskBankAccount), ({ statementId }) => statementId);
  return (statement: Statement): StatementWithPayouts => ({
    ...statement,
    payouts: byStatement.get(statement.id) ?? [],
  });
}

/** The platform keeps its own sales, so it has no account. */
async function requireAccount(work: Work, operatorId: string) {
  const operator = await work.getUnlocked(operators, operatorId);
  if (!operator || operatorId === PLATFORM) throw new Refusal('not_found');
  return { operator, account: await readAccount(work, operatorId) };
}

/** The change log keeps only the end of an account number. */
function describeBank(bank: BankAccount | null) {
  if (!bank) return null;
  return { holderName: bank.holderName, ifsc: bank.ifsc, lastDigits: bank.accountNumber.slice(-4) };
}

export const statementHandlers: Handlers<keyof typeof statementRequests> = {
  async 'staff.account.get'({ server: { db }, caller }, { operatorId }) {
    requireManager(caller, operatorId);
    const [account, books] = await Promise.all([
      operatorAccounts.read(db, operatorId),
      platformBooks.read(db, PLATFORM),
    ]);
    return {
      account: maskBankAccount(account ?? createAccount(operatorId)),
      postedUntil: books?.postedUntil ?? null,
    };
  },

  async 'staff.account.list'({ server: { db } }, { after }) {
    const { items, next } = await readPage(operatorAccounts.in(db), 'balancePaise', 'desc', after);
    const operatorIds = items.map(({ id }) => id);
    const operatorsById = await readById(db, operators, operatorIds);
    const addName = (account: OperatorAccount) => ({
      ...maskBankAccount(account),
      operatorName: operatorsById.get(account.id)?.name ?? account.id,
    });
    return { items: items.map(addName), next };
  },

  'staff.account.setTerms': ({ commit }, { operatorId, commissionPercent: percent, cycle }) =>
    commit(async (work) => {
      const { operator, account } = await requireAccount(work, operatorId);
      // Commission bears GST, which only a registered platform may charge.
      if (percent > 0 && !(await work.getUnlocked(operators, PLATFORM))?.legal?.gstin) {
        throw new Refusal('platform_gstin_missing');
      }
      const before = {
        commissionPercent: getRate(account.commissionRates, work.now),
        cycle: account.cycle,
      };
      const commissionRates =
        percent === before.commissionPercent
          ? account.commissionRates
          : [...account.commissionRates, { from: work.now, percent }];
      work.put(operatorAccounts, { ...account, cycle, commissionRates });
      describeOperatorChange(work, operator, before, { commissionPercent: percent, cycle });
      return null;
    }),

  'staff.account.setBank': ({ commit }, { operatorId, holderName, accountNumber, ifsc }) =>
    commit(async (work) => {
      const { operator, account } = await requireAccount(work, operatorId);
      const bank = { holderName, accountNumber, ifsc };
      work.put(operatorAccounts, { ...account, bank });
      describeOperatorChange(work, operator, describeBank(account.bank), describeBank(bank));
      return null;
    }),

  async 'staff.statement.list'({ server, caller }, { operatorId, closedIn, after, pageSize }) {
    let query = scopeQuery(statements.in(server.db), caller, operatorId);
    if (closedIn) {
      const { startAt, endAt } = getRangeBounds(closedIn);
      query = query.where('closedAt', '>=', startAt).where('closedAt', '<', endAt);
    }
    const { items, next } = await readPage(query, 'closedAt', 'desc', after, pageSize);
    return { items: items.map(await loadPayouts(server.db, items)), next };
  },

  async 'staff.statement.get'(call, { statementId }) {
    const statement = await readManagedRecord(call, statements, statementId);
    const addPayouts = await loadPayouts(call.server.db, [statement]);
    return addPayouts(statement);
  },

  async 'staff.statement.entries'({ server, caller }, input) {
    const { operatorId, sequence, line, after, pageSize } = input;
    requireManager(caller, operatorId);
    const entries = statementEntries
      .in(server.db)
      .where('statementId', '==', getStatementId(operatorId, sequence));
    const query = line ? entries.where('lines', 'array-contains', line) : entries;
    return readPage(query, 'at', 'asc', after, pageSize);
  },
};
