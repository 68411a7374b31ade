import type { ProviderChoice } from '@urjapath/domain/pay-choice';
import type { Purchase } from '@urjapath/domain/purchases';
import type { InputOf, RequestName } from '@urjapath/domain/requests';
import type { TestCaller } from '../support/callers';
import { sendRequest, waitMinutes } from './client';
import type { SimulationContext } from './context';
import { createVariation } from './second-thoughts';

type BuyRequest = Extract<RequestName, `${string}.buy` | 'ride.payDebt' | 'fleet.repay'>;

const UNUSUAL_PAYMENT_RATE = 0.25;
const REBUY_RATE = 0.2;
const FLEET_ORDER_RATE = 0.6;
const MAX_STATUS_CHECKS = 3;

export function choosePayment(
  { random, world }: SimulationContext,
  providerId?: string,
): ProviderChoice {
  return {
    providerId: providerId ?? random.pick(world.hub.providers).id,
    customer: { phone: '+919876543210' },
  };
}

/** A customer's actions at the checkout of a purchase's latest attempt. Null if none was opened. */
function findCheckout({ world }: SimulationContext, purchase: Purchase | null) {
  if (!purchase?.payment?.checkoutUrl) return null;
  const { id: reference, providerId } = purchase.payment;
  const provider = world.hub.providers.find(({ id }) => id === providerId)!;
  return {
    pay: (amountPaise?: number) => provider.pay(reference, amountPaise),
    fail: () => provider.fail(reference),
    leavePending: () => provider.leavePending(reference),
  };
}

async function payForPurchase(context: SimulationContext, buyer: TestCaller, purchase: Purchase) {
  const { random } = context;
  const purchaseId = purchase.id;
  async function openAnotherCheckout() {
    const input = { purchaseId, pay: choosePayment(context) };
    const reopened = purchase.funding
      ? sendRequest(context, random.pick(context.fixtures.fleet.managers), 'fleet.payOrder', input)
      : sendRequest(context, buyer, 'purchase.pay', input);
    return findCheckout(context, await reopened);
  }

  const checkout = findCheckout(context, purchase) ?? (await openAnotherCheckout());
  if (!checkout) return;
  if (!random.chance(UNUSUAL_PAYMENT_RATE)) return checkout.pay();

  const behaviors = {
    async neverPay() {},
    async payWrongAmount() {
      checkout.pay(purchase.quote.totalPaise + 1_00);
    },
    async retryAfterFailure() {
      checkout.fail();
      (await openAnotherCheckout())?.pay();
    },
    async payTwice() {
      checkout.leavePending();
      (await openAnotherCheckout())?.pay();
      checkout.pay();
    },
    async payWhileAbandoning() {
      checkout.pay();
      await sendRequest(context, buyer, 'purchase.abandon', { purchaseId });
    },
    async payAroundExpiry() {
      await waitMinutes(context, 8, 12);
      checkout.pay();
    },
    async stayPending() {
      checkout.leavePending();
    },
  };
  await random.pick(Object.values(behaviors))();
}

/** Abandons an equal or changed order, then places `order`. The first payment lands afterwards. */
async function abandonAndRebuy(
  context: SimulationContext,
  buyer: TestCaller,
  name: BuyRequest,
  order: InputOf<BuyRequest>,
): Promise<Purchase | null> {
  const { random, scheduler, replacedIds } = context;
  const variation = random.chance(0.7) ? createVariation(context, name) : undefined;
  const abandoned = await sendRequest(context, buyer, name, { ...order, ...variation });
  const checkout = findCheckout(context, abandoned);
  checkout?.[random.pick(['fail', 'leavePending'] as const)]();

  const created = await sendRequest(context, buyer, name, order);
  if (abandoned && created && variation) replacedIds.add(abandoned.id);
  scheduler.spawnTask(async () => {
    await waitMinutes(context, 0, 12);
    checkout?.pay();
  });
  return created;
}

/** For some orders of a fleet's driver, the fields that make them the fleet's. */
function switchToFleet({ random, fixtures }: SimulationContext, buyer: TestCaller, input: object) {
  const { fleetId, vehicleIds } = fixtures.fleet;
  const ownVehicleId =
    'vehicleId' in input ? String(input.vehicleId) : 'connectorId' in input && 'car';
  const vehicleId =
    ownVehicleId && 'userId' in buyer && vehicleIds[String(buyer.userId)]?.[ownVehicleId];
  if (!vehicleId || !random.chance(FLEET_ORDER_RATE)) return null;
  const source = random.chance(0.7) ? 'credit' : 'manager';
  return { vehicleId, pay: { fleetId, source, odometerKm: random.between(1000, 2000) } };
}

/** Buys and pays. Resolves to the purchase's id if it is now paid and open, and otherwise to null. */
export async function buyAndPay<Name extends BuyRequest>(
  context: SimulationContext,
  buyer: TestCaller,
  name: Name,
  input: Omit<InputOf<Name>, 'pay'>,
  pay = choosePayment(context),
): Promise<string | null> {
  if (context.remainingPurchases === 0) return null;
  context.remainingPurchases -= 1;
  const fleetFields = switchToFleet(context, buyer, input);
  const order = { ...input, pay, ...fleetFields } as InputOf<Name>;
  // An order on credit is paid at once, so it cannot be abandoned.
  const isRebought = !fleetFields && context.random.chance(REBUY_RATE);
  const placeOrder = isRebought ? abandonAndRebuy : sendRequest<BuyRequest>;
  const created = await placeOrder(context, buyer, name, order);
  if (!created) {
    context.remainingPurchases += 1;
    return null;
  }
  if (created.state === 'unpaid') await payForPurchase(context, buyer, created);

  for (let attempt = 0; attempt < MAX_STATUS_CHECKS; attempt += 1) {
    // The wait leaves the webhook and the sweep to find the payment first.
    await waitMinutes(context, 0, 1);
    const purchase = await sendRequest(context, buyer, 'purchase.check', {
      purchaseId: created.id,
    });
    if (purchase?.state !== 'unpaid') return purchase?.state === 'paid' ? created.id : null;
  }
  return null;
}
