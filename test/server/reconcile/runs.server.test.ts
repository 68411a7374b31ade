import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { paymentPolicy, reconcilePolicy } from '@urjapath/domain/policy';
import { DAY, MINUTE } from '@urjapath/domain/time';
import { reconcileJob } from '@urjapath/functions/reconcile/index';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { formatReport, runReconciliation } from '../../../ops/src/reconcile';
import { freshCharger } from '../../support/charges';
import { plantDoubleRefund, plantLostWebhook } from '../../support/planted-faults';
import { startWorld, type World } from '../../support/world';

let world: World;
beforeEach(async () => {
  world = await startWorld({ networks: ['2.2.1'] });
});
afterEach(() => world.close());

/** Keeps ₹118 and refunds ₹82. */
async function completeCharge() {
  const charge = await freshCharger(world).start();
  await charge.deliver(5);
  await charge.stop();
  await world.settle();
  await world.advance(MINUTE);
  return charge.purchase();
}

/** Each is one discrepancy. */
async function addOversoldProducts(count: number): Promise<void> {
  const batch = world.db.batch();
  for (let index = 0; index < count; index += 1) {
    batch.set(world.db.doc(`products/${index}`), { id: `${index}`, stock: -1 });
  }
  await batch.commit();
}

describe('the daily job', () => {
  const runJob = (hasTime = () => true) => reconcileJob.run(world.server, hasTime);

  test('raises attention for a double refund', async () => {
    const purchase = await completeCharge();
    plantDoubleRefund(world, purchase);
    await world.advance(MINUTE, { jobs: true });
    const items = (await world.list('attention')).filter(({ kind }) => kind === 'books_differ');
    expect(items).toMatchObject([
      { purchaseId: purchase.id, detail: expect.stringContaining('8200') },
    ]);
  });

  test('leaves a lost webhook to the poll that is still scheduled', async () => {
    plantLostWebhook(world, await freshCharger(world).buy(world.guest()));
    await runJob();
    expect(await world.list('attention')).toEqual([]);
  });

  test('finds a payment that succeeded after its last poll, when it rechecks', async () => {
    const purchase = await freshCharger(world).buy(world.guest());
    await world.advance(paymentPolicy.unpaidWindow);
    await world.advance(paymentPolicy.pollFor);
    await runJob();
    plantLostWebhook(world, purchase);
    world.clock.advance(reconcilePolicy.recheckDelay - paymentPolicy.pollFor);
    await runJob();
    expect(await world.list('attention')).toMatchObject([{ purchaseId: purchase.id }]);
  });

  test('skips the purchases that its previous run checked', async () => {
    await completeCharge();
    await runJob();
    const getPayment = vi.spyOn(world.upi, 'getPayment');
    world.clock.advance(DAY);
    await runJob();
    expect(getPayment).not.toHaveBeenCalled();
  });

  test('checks an older purchase again after a new refund', async () => {
    const { id: purchaseId } = await completeCharge();
    await runJob();
    world.clock.advance(DAY);
    const admin = await world.staff('admin');
    await admin.call('staff.order.refund', { purchaseId, amountPaise: 10_00, reason: 'Goodwill' });
    await world.settle();
    const listRefunds = vi.spyOn(world.upi, 'listRefunds');
    await runJob();
    expect(listRefunds).toHaveBeenCalledOnce();
  });

  test('raises one item for a provider outage', async () => {
    await freshCharger(world).buy(world.guest());
    await freshCharger(world).buy(world.guest());
    world.upi.faults.down = true;
    await runJob();
    expect(await world.list('attention')).toMatchObject([{ subjectId: 'provider_unavailable' }]);
  });

  test('resumes at the next page after it runs out of time', async () => {
    await addOversoldProducts(65);
    const attentionCounts = [];
    while ((await runJob(() => false)) === 'later') {
      attentionCounts.push((await world.list('attention')).length);
    }
    expect(attentionCounts).toEqual([30, 60, 65]);
  });
});

describe('ops reconcile', () => {
  test('passes on balanced books', async () => {
    await completeCharge();
    const report = await runReconciliation(world.server, {});
    expect(report).toMatchObject({ ok: true, purchases: 1, lostPaise: 0, discrepancies: [] });
  });

  test('pages through purchases that closed at the same instant', async () => {
    const template = await freshCharger(world).buy(world.guest());
    const batch = world.db.batch();
    for (let index = 0; index < 35; index += 1) {
      const closed = { ...template, id: `${index}`, state: 'void', closedAt: world.now() };
      batch.set(world.db.doc(`purchases/${index}`), closed);
    }
    await batch.commit();
    expect(await runReconciliation(world.server, {})).toMatchObject({ purchases: 36 });
  });

  test('skips purchases that closed before --days', async () => {
    await completeCharge();
    world.clock.advance(2 * DAY);
    expect(await runReconciliation(world.server, { days: 1 })).toMatchObject({ purchases: 0 });
  });

  test('fails, and says why, if it cannot compare a payment with its provider', async () => {
    await completeCharge();
    const report = await runReconciliation({ ...world.server, paymentProviders: [] }, {});
    expect(report).toMatchObject({ ok: false, unverifiedPayments: 1 });
    expect(formatReport(report)).toContain(world.upi.id);
  });

  test('continues an interrupted run from its token', async () => {
    await addOversoldProducts(35);
    const first = await runReconciliation(world.server, {}, AbortSignal.abort());
    const rest = await runReconciliation(world.server, { resume: first.resumeToken! });
    expect([first.doubleSold, rest.doubleSold, rest.resumeToken]).toEqual([30, 5, null]);
  });

  test('rejects a malformed token', async () => {
    await expect(runReconciliation(world.server, { resume: 'abc' })).rejects.toThrow('--resume');
  });

  test('prints one JSON object and exits with 1 on a discrepancy', async () => {
    await addOversoldProducts(1);
    const command = ['ops/src/main.ts', 'reconcile', '--json', '--project', world.projectId];
    const failure = await promisify(execFile)(process.execPath, [
      '--import',
      'tsx',
      ...command,
    ]).catch((error) => error);
    expect(failure.code).toBe(1);
    expect(JSON.parse(failure.stdout)).toMatchObject({ ok: false, doubleSold: 1 });
  });
});
