import { randomInt, randomUUID } from 'node:crypto';
import { createAccount, postToAccount, sumLineAmounts } from '@urjapath/domain/books';
import { newOperator } from '@urjapath/domain/flags';
import { getMonthRange } from '@urjapath/domain/periods';
import { DAY, istDate } from '@urjapath/domain/time';
import { closeEndedStatements } from '@urjapath/functions/books/closing';
import { BANK_ACCOUNT } from '../books';
import { MAHARASHTRA_BUSINESS } from '../invoices';
import type { World } from '../world';
import type { ExampleTable } from './example';
import { bookFuel, completeCharge } from './fixtures';
import { createAdminExample, createStaffExample, reason } from './staff-example';

async function createSeller(world: World) {
  const operatorId = randomUUID();
  await world.db.doc(`operators/${operatorId}`).set(newOperator(operatorId, operatorId));
  return { operatorId, today: istDate(world.now()) };
}

/** A statement with ₹500 due. Its period is backdated, because examples share the clock. */
async function closeStatement(world: World) {
  const { operatorId } = await createSeller(world);
  const statementId = `${operatorId}~1`;
  const at = world.now() - 400 * DAY;
  const amounts = sumLineAmounts({ sales: 500_00 });
  const account = { ...createAccount(operatorId), bank: BANK_ACCOUNT };
  const entry = { id: operatorId, statementId, operatorId, at, amounts, netPaise: 500_00 };
  await world.db.doc(`operatorAccounts/${operatorId}`).set(postToAccount(account, amounts, at, at));
  await world.db.doc(`statementEntries/${entry.id}`).set({ ...entry, lines: ['sales'] });
  await closeEndedStatements(world.server, at + 7 * DAY);
  return { operatorId, statementId, payoutId: `${statementId}~1` };
}

async function sendPayout(world: World) {
  const { operatorId, payoutId } = await closeStatement(world);
  const admin = await world.staff('admin');
  return { payoutId, ...(await admin.call('staff.payout.createFile', { operatorId })) };
}

/** A CDR claims ₹295 for a charge that we billed at ₹118. */
async function sendInflatedCdr(world: World) {
  const charge = await completeCharge(world);
  const network = world.networks['2.2.1'];
  const session = network.sessions().find(({ evse_uid }) => evse_uid === charge.evseUid)!;
  await network.creditCdr(session.id);
  await network.sendCdr(session.id, 12.5);
  return charge;
}

const getOperatorInput = ({ operatorId }: { operatorId: string }) => ({ operatorId });

export const booksExamples = {
  'staff.account.get': createStaffExample('operator', closeStatement, getOperatorInput),
  'staff.account.list': createAdminExample(() => ({})),
  'staff.account.setTerms': createAdminExample(async (world) => ({
    ...getOperatorInput(await createSeller(world)),
    commissionPercent: 5,
    cycle: 'month' as const,
    reason,
  })),
  'staff.account.setBank': createAdminExample(async (world) => ({
    ...getOperatorInput(await createSeller(world)),
    ...BANK_ACCOUNT,
    reason,
  })),
  'staff.statement.list': createStaffExample('operator', closeStatement, getOperatorInput),
  'staff.statement.get': createStaffExample('operator', closeStatement, ({ statementId }) => ({
    statementId,
  })),
  'staff.statement.entries': createStaffExample('operator', closeStatement, ({ operatorId }) => ({
    operatorId,
    sequence: 1,
    line: 'sales',
  })),

  'staff.payout.list': createAdminExample(async (world) => ({
    ...getOperatorInput(await closeStatement(world)),
    status: 'due' as const,
  })),
  'staff.payout.createFile': createAdminExample(async (world) =>
    getOperatorInput(await closeStatement(world)),
  ),
  'staff.payout.getFile': createAdminExample(async (world) => ({
    fileId: (await sendPayout(world)).fileId,
  })),
  'staff.payout.recordTransfer': createAdminExample(async (world) => ({
    payoutId: (await sendPayout(world)).payoutId,
    bankReference: `UTR${randomInt(1e11, 1e12)}`,
  })),
  'staff.payout.recordExternal': createAdminExample(async (world) => ({
    payoutId: (await closeStatement(world)).payoutId,
    amountPaise: 0,
    reason,
  })),
  'staff.payout.recordFailure': createAdminExample(async (world) => ({
    payoutId: (await sendPayout(world)).payoutId,
    reason,
  })),

  'staff.difference.list': createStaffExample('operator', createSeller, ({ operatorId }) => ({
    operatorId,
    status: 'open',
  })),
  'staff.difference.resolve': createAdminExample(async (world) => ({
    purchaseId: (await sendInflatedCdr(world)).purchaseId,
    decision: 'accepted' as const,
    differencePaise: 177_00,
    reason,
  })),

  'staff.books.get': createAdminExample(() => ({})),
  'staff.books.losses': createAdminExample(async (world) =>
    getOperatorInput(await createSeller(world)),
  ),
  'staff.books.withholdings': createStaffExample('operator', createSeller, (seller) => ({
    operatorId: seller.operatorId,
    month: seller.today.slice(0, 7),
  })),

  'staff.invoice.list': createStaffExample('operator', createSeller, ({ operatorId, today }) => ({
    operatorId,
    range: getMonthRange(today),
  })),
  'staff.gstin.save': createStaffExample('operator', createSeller, ({ operatorId }) => ({
    operatorId,
    gstin: MAHARASHTRA_BUSINESS.gstin,
    address: MAHARASHTRA_BUSINESS.address,
    reason,
  })),
  'staff.gstin.remove': createStaffExample('operator', createSeller, ({ operatorId }) => ({
    operatorId,
    stateCode: '27',
    reason,
  })),
  'staff.gstin.setStationState': createStaffExample('operator', bookFuel, ({ stationId }) => ({
    stationId,
    stateCode: '33',
    reason,
  })),
} satisfies ExampleTable;
