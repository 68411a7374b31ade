import type { TestCaller } from '../../support/callers';
import type { TestCharger } from '../../support/charger-network';
import { buyAndPay } from '../checkout';
import { sendRequest, waitMinutes } from '../client';
import type { Scenario, SimulationContext } from '../context';

/** Applies `action` to the charger's latest session at the network, if it has this `status`. */
function actOnSession(
  { scheduler }: SimulationContext,
  { network, evseUid }: TestCharger,
  status: 'ACTIVE' | 'COMPLETED',
  action: (session: { id: string; kwh: number }) => Promise<unknown>,
) {
  return scheduler.scheduleOperation(async () => {
    const sessions = Object.values(network.state.charges).map(({ session }) => session);
    const latest = sessions.filter((session) => session.evse_uid === evseUid).at(-1);
    if (latest?.status === status) await action(latest);
  });
}

/** The network credits its CDR, and usually replaces it with one for another amount of energy. */
function correctCdr(context: SimulationContext, charger: TestCharger) {
  const { network } = charger;
  return actOnSession(context, charger, 'COMPLETED', async ({ id, kwh }) => {
    const cdr = network.state.cdrs.filter(({ session_id }) => session_id === id).at(-1);
    if (cdr && !cdr.credit) await network.creditCdr(id);
    if (context.random.chance(0.7)) {
      await network.sendCdr(id, Number((kwh * context.random.pick([0.5, 0.99, 1.5])).toFixed(3)));
    }
  });
}

/** Ends a running charge in one of the ways that drivers and chargers do. */
export async function finishCharging(
  context: SimulationContext,
  buyer: TestCaller,
  charger: TestCharger,
  purchaseId: string,
): Promise<void> {
  const { network } = charger;
  await waitMinutes(context, 0, 2);
  const endings = {
    stopInApp: () => sendRequest(context, buyer, 'charge.stop', { purchaseId }),
    unplug: () => actOnSession(context, charger, 'ACTIVE', ({ id }) => network.unplug(id)),
    useAllPrepaid: () => waitMinutes(context, 5, 8),
  };
  if (context.random.chance(0.05)) {
    await actOnSession(context, charger, 'ACTIVE', ({ id }) => network.end(id, 'INVALID'));
  }
  await context.random.pick(Object.values(endings))();
  if (context.random.chance(0.25)) await correctCdr(context, charger);
}

export const buyWalkUpCharge: Scenario = async (context) => {
  const { random, fixtures, world } = context;
  const charger = random.pick(fixtures.chargers);
  const driver = random.pick(fixtures.drivers);
  const buyer = random.chance(0.5) ? driver : world.guest();
  const { stationId, connectorId } = charger;
  const { network, locationId, evseUid } = charger;
  await context.scheduler.scheduleOperation(() => network.plugIn(locationId, evseUid));
  const order = {
    stationId,
    connectorId,
    pluggedIn: random.chance(0.8),
    amount: { paise: random.between(50_00, 150_00) },
  };
  const purchaseId = await buyAndPay(context, buyer, 'charge.buy', order);
  if (!purchaseId) return;
  // It changes nothing unless the payment arrived late.
  if (random.chance(0.7)) await sendRequest(context, buyer, 'charge.confirmStart', { purchaseId });
  await finishCharging(context, buyer, charger, purchaseId);

  if (buyer !== driver && random.chance(0.3)) {
    const signedIn = world.caller({ ...buyer.headers, ...driver.headers });
    await sendRequest(context, signedIn, 'purchase.adopt', {});
  }
};
