import type { Hub } from '@urjapath/domain/hubs';
import { sendRequest } from '../client';
import type { Scenario } from '../context';

const reason = 'Simulated support work';

const resolveAttentionItems: Scenario = async (context) => {
  const { admin } = context.fixtures;
  const page = await sendRequest(context, admin, 'staff.attention.list', {});
  for (const { id: attentionId, kind } of page?.items ?? []) {
    if (kind !== 'refund_failed' && kind !== 'charger_off_sale') continue;
    await sendRequest(context, admin, 'staff.attention.resolve', { attentionId, reason });
  }
};

const refundRecentOrder: Scenario = async (context) => {
  const { random, fixtures } = context;
  const page = await sendRequest(context, fixtures.admin, 'staff.order.list', {});
  const refundable = page?.items.filter(({ keptPaise }) => keptPaise >= 1_00) ?? [];
  if (refundable.length === 0) return;
  const { id: purchaseId, keptPaise } = random.pick(refundable);
  const input = { purchaseId, amountPaise: random.between(1_00, keptPaise), reason };
  await sendRequest(context, fixtures.admin, 'staff.order.refund', input);
};

const returnBikesToService: Scenario = async (context) => {
  const { world, fixtures, scheduler } = context;
  const hubId = fixtures.hub.station.id;
  const hub = await scheduler.scheduleOperation(() => world.read<Hub>(`hubs/${hubId}`));
  for (const bike of hub.sharedVehicles.filter(({ inService }) => !inService)) {
    world.locks.set(bike.id, { locked: true });
    const input = { hubId, vehicle: { ...bike, inService: true }, intent: 'edit' as const, reason };
    await sendRequest(context, fixtures.admin, 'staff.hub.saveSharedVehicle', input);
  }
};

export const staffScenarios = [resolveAttentionItems, refundRecentOrder, returnBikesToService];
