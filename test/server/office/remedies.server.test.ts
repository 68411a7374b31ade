import { chargingPolicy } from '@urjapath/domain/policy';
import { MINUTE, SECOND } from '@urjapath/domain/time';
import { task } from '@urjapath/functions/core/outbox';
import { Work } from '@urjapath/functions/core/work';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import type { TestCaller } from '../../support/callers';
import { freshCharger } from '../../support/charges';
import { reason } from '../../support/examples/staff-example';
import { startWorld, type World } from '../../support/world';

let world: World;
let admin: TestCaller;
afterEach(() => world.close());

const listAttentionItems = async () => (await admin.call('staff.attention.list', {})).items;

async function resolveOnlyItem(kind: string): Promise<void> {
  const items = await listAttentionItems();
  expect(items).toMatchObject([{ kind }]);
  await admin.call('staff.attention.resolve', { attentionId: items[0]!.id, reason });
}

describe('retrying a task', () => {
  const runTask = vi.fn();
  const failingTask = task<null>({ name: 'failing', retry: true, run: runTask });

  beforeEach(async () => {
    world = await startWorld({ features: [{ tasks: [failingTask] }] });
    admin = await world.staff('admin');
    runTask.mockRejectedValue(new Error('Service unavailable'));
    await Work.run(world.server, async (work) => failingTask.enqueue(work, null));
    // The fourth failure raises the attention item.
    for (let retry = 0; retry < 3; retry += 1) await world.advance(10 * MINUTE);
    runTask.mockClear();
  });

  test('completes it and clears its item, without waiting for the backoff', async () => {
    runTask.mockResolvedValue('done');
    await resolveOnlyItem('task_failing');
    expect(runTask).toHaveBeenCalledOnce();
    expect(await world.list('outbox')).toEqual([]);
    expect(await listAttentionItems()).toEqual([]);
  });

  test('keeps its item if it fails again', async () => {
    await resolveOnlyItem('task_failing');
    expect(runTask).toHaveBeenCalledOnce();
    expect(await listAttentionItems()).toMatchObject([{ kind: 'task_failing' }]);
  });
});

describe('resuming sales', () => {
  let charger: ReturnType<typeof freshCharger>;

  /** Starts a session 30 seconds after its timeout has refunded it. */
  async function startLateSession(): Promise<void> {
    await charger.start();
    await world.advance(60 * SECOND);
    await world.advance(30 * SECOND);
  }

  beforeEach(async () => {
    world = await startWorld({ networks: ['2.2.1'] });
    admin = await world.staff('admin');
    charger = freshCharger(world);
    charger.network.setFaults({ startLate: true });
    for (let index = 0; index < chargingPolicy.lateStarts.count; index += 1) {
      await startLateSession();
    }
  });

  test('lets a driver charge there again', async () => {
    await resolveOnlyItem('charger_off_sale');
    charger.network.setFaults({ startLate: false });
    const charge = await charger.start();
    expect(await charge.session()).toMatchObject({ status: 'active' });
  });

  test('resets the count of late starts', async () => {
    await resolveOnlyItem('charger_off_sale');
    await startLateSession();
    expect(await listAttentionItems()).toEqual([]);
  });
});
