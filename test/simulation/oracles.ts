import type { StoredProfile } from '@urjapath/domain/accounts';
import type { Attention } from '@urjapath/domain/attention';
import { sumBy } from '@urjapath/domain/groups';
import type { Purchase } from '@urjapath/domain/purchases';
import { pointsEarned } from '@urjapath/domain/rewards';
import type { RideDebt } from '@urjapath/domain/rides';
import type { GoodsOrder } from '@urjapath/domain/shop';
import type { Station } from '@urjapath/domain/stations';
import { referenceOf } from '@urjapath/functions/networks/tokens';
import { sumAmounts, type Discrepancy } from '@urjapath/functions/reconcile/discrepancy';
import type { SimulationContext } from './context';
import { checkFleetLimits } from './fleet';
import { checkReplacedOrders } from './second-thoughts';

// Checks that need what only the simulation knows: the initial stock, the flags' history and the
// stand-ins' internal state.

/** The chargers' ₹20 plus GST. */
const PAISE_PER_KWH = 23_60;

type Subject = Pick<Discrepancy, 'kind' | 'path'>;

function compareValues(subject: Subject, name: string, actual: number, expected: number) {
  if (actual === expected) return [];
  const isMoney = subject.kind === 'provider_mismatch' || subject.kind === 'ledger_mismatch';
  const amountPaise = isMoney ? Math.abs(actual - expected) : undefined;
  return [{ ...subject, detail: `${name} is ${actual}, expected ${expected}`, amountPaise }];
}

function compareStock(path: string, actual: number, expected: number): Discrepancy[] {
  const kind = actual > expected ? 'double_sold' : 'leaked_hold';
  return compareValues({ kind, path }, 'the stock', actual, expected);
}

async function checkGoodsStock({ world, fixtures }: SimulationContext): Promise<Discrepancy[]> {
  const soldItems = (await world.list<GoodsOrder>('goodsOrders'))
    .filter(({ state }) => state !== 'cancelled' && state !== 'expired')
    .flatMap(({ items }) => items);
  const results = fixtures.products.map(async ({ productId, stock }) => {
    const sold = sumBy(soldItems, (item) => (item.productId === productId ? item.quantity : 0));
    return compareStock(`products/${productId}`, await stock(), fixtures.initialStock - sold);
  });
  return (await Promise.all(results)).flat();
}

async function checkPackStock({ world, fixtures }: SimulationContext, purchases: Purchase[]) {
  const path = `stations/${fixtures.swapStationId}`;
  const { packs } = await world.read<Station>(path);
  const sold = purchases.filter(({ kind, status }) => kind === 'swap' && status === 'completed');
  const readyCount = sumBy(packs, ({ ready }) => ready);
  return compareStock(path, readyCount, fixtures.initialStock - sold.length);
}

/** Rewards are enabled throughout, so every completed purchase must have earned its points. */
async function checkPointBalances(context: SimulationContext, purchases: Purchase[]) {
  const { world, guestSettledIds } = context;
  // A guest's charge earns nothing if it settled before it was adopted.
  const eligible = purchases.filter(({ id }) => !guestSettledIds.has(id));
  return (await world.list<StoredProfile>('users')).flatMap(({ id, rewardPoints = 0 }) => {
    const owned = eligible.filter(({ userId }) => userId === id);
    const subject: Subject = { kind: 'points_mismatch', path: `users/${id}` };
    return compareValues(subject, 'rewardPoints', rewardPoints, sumBy(owned, pointsEarned));
  });
}

async function checkDebts({ world }: SimulationContext, purchases: Purchase[]) {
  const cleared = (await world.list<RideDebt>('rideDebts')).filter(({ owed }) => !owed);
  const paid = purchases.filter(({ kind, state }) => kind === 'ride_debt' && state === 'settled');
  const collectedPaise = sumBy(paid, ({ quote }) => quote.totalPaise);
  const subject: Subject = { kind: 'ledger_mismatch', path: 'rideDebts' };
  return compareValues(subject, 'the amount collected', collectedPaise, sumAmounts(cleared));
}

/** Reconciliation starts from our payments, so it cannot see one that we have no record of. */
function checkUnknownPayments({ world }: SimulationContext, purchases: Purchase[]) {
  const knownIds = new Set(purchases.flatMap(({ paymentIds }) => paymentIds));
  const unknown = world.hub.providers
    .flatMap((provider) => provider.books().payments)
    .filter(({ reference }) => !knownIds.has(reference));
  const subject: Subject = { kind: 'provider_mismatch', path: 'payments' };
  return compareValues(subject, 'the sum of unknown checkouts', sumAmounts(unknown), 0);
}

function checkChargersStopped({ fixtures }: SimulationContext) {
  return fixtures.networks.flatMap((network) => {
    const active = network.sessions().filter(({ status }) => status === 'ACTIVE');
    const subject: Subject = { kind: 'stuck', path: `networks/${network.id}` };
    return compareValues(subject, 'the count of active sessions', active.length, 0);
  });
}

/** The energy that a network stands by: its latest CDR's, or else its session's. */
function getBillableKwh({ fixtures }: SimulationContext, purchaseId: string): number {
  const reference = referenceOf(purchaseId);
  const states = fixtures.networks.map(({ state }) => state);
  const cdr = states
    .flatMap(({ cdrs }) => cdrs)
    .filter((candidate) => candidate.authorization_reference === reference)
    .at(-1);
  if (cdr) return cdr.credit ? 0 : Number(cdr.total_energy);
  const charge = states
    .flatMap(({ charges }) => Object.values(charges))
    .find(({ session }) => session.authorization_reference === reference);
  return charge?.session.kwh ?? 0;
}

function checkNoOvercharge(context: SimulationContext, purchases: Purchase[]) {
  return purchases
    .filter(({ hasSession }) => hasSession)
    .flatMap(({ id, keptPaise }) => {
      const maxPaise = Math.ceil(getBillableKwh(context, id) * PAISE_PER_KWH);
      const subject: Subject = { kind: 'ledger_mismatch', path: `purchases/${id}` };
      return compareValues(subject, 'the overcharge', Math.max(0, keptPaise - maxPaise), 0);
    });
}

/** A swap is charged if and only if its cabinet completed it, unless staff were asked to look. */
async function checkCabinetSwaps({ world }: SimulationContext, purchases: Purchase[]) {
  const attentionItems = await world.list<Attention>('attention');
  const cabinetSwaps = world.cabinets.save();
  return purchases.flatMap(({ id, status, quote }) => {
    const progress = cabinetSwaps[id]?.progress;
    if (!progress || attentionItems.some(({ subjectId }) => subjectId === id)) return [];
    const chargedPaise = status === 'completed' ? quote.totalPaise : 0;
    const expectedPaise = progress.status === 'done' ? quote.totalPaise : 0;
    const subject: Subject = { kind: 'ledger_mismatch', path: `swaps/${id}` };
    return compareValues(subject, 'the charge', chargedPaise, expectedPaise);
  });
}

export async function runOracles(context: SimulationContext, purchases: Purchase[]) {
  return [
    ...(await checkGoodsStock(context)),
    ...(await checkPackStock(context, purchases)),
    ...(await checkPointBalances(context, purchases)),
    ...(await checkDebts(context, purchases)),
    ...(await checkCabinetSwaps(context, purchases)),
    ...(await checkFleetLimits(context.world, context.fixtures.fleet.fleetId)),
    ...checkNoOvercharge(context, purchases),
    ...checkReplacedOrders(context, purchases),
    ...checkUnknownPayments(context, purchases),
    ...checkChargersStopped(context),
  ];
}
