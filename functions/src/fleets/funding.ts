import { Refusal } from '@urjapath/domain/errors';
import { isOn, PLATFORM } from '@urjapath/domain/flags';
import {
  calculateAvailableCredit,
  canDrive,
  createBudget,
  findCreditRefusal,
  getCreditStatus,
  getVehicleFleetId,
  type Allowance,
  type Fleet,
  type FleetMember,
  type FleetVehicle,
} from '@urjapath/domain/fleets';
import type { ProductName, Purchase } from '@urjapath/domain/purchases';
import { istDate, type Instant } from '@urjapath/domain/time';
import { bookings } from '../bookings/records';
import type { Handlers } from '../core/call';
import { createReader, type ReadDocument } from '../core/document-loader';
import { settings } from '../core/settings';
import type { Work } from '../core/work';
import { fleetFundingRequested } from '../purchases/funding';
import { purchases } from '../purchases/records';
import { getDrivableVehicle, getMembership, requireMember } from '../roster/access';
import { getMembershipId, memberships, readFleetVehicle, readMember } from '../roster/records';
import { alertManagers } from './alerts';
import { reserveCredit } from './credit';
import { fleets, getUsageCollection, getUsageId } from './records';

interface Spender {
  fleet: Fleet;
  member: FleetMember;
  vehicle: FleetVehicle;
}

const fundableProducts: ProductName[] = ['charge', 'booking', 'mobility'];

function readUsage(read: ReadDocument, fleetId: string, subjectId: string, date: string) {
  return read(getUsageCollection(fleetId), getUsageId(date, subjectId));
}

async function readAllowance(
  read: ReadDocument,
  { fleet, member, vehicle }: Spender,
  date: string,
  now: Instant,
): Promise<Allowance> {
  const budgets = [member, vehicle].map(async ({ id, limits }) =>
    createBudget(limits, await readUsage(read, fleet.id, id, date), date),
  );
  return {
    status: getCreditStatus(fleet, now),
    availablePaise: calculateAvailableCredit(fleet),
    budgets: await Promise.all(budgets),
    asksOdometer: fleet.asksOdometer,
  };
}

/** Locks the fleet, which serializes its reservations across server instances. */
async function readSpender(work: Work, fleetId: string, purchase: Purchase): Promise<Spender> {
  const { userId, product } = purchase;
  const vehicleId = purchase.vehicle?.id ?? '';
  if (!userId || !fundableProducts.includes(product) || getVehicleFleetId(vehicleId) !== fleetId) {
    throw new Refusal('fleet_vehicle_needed');
  }
  const { memberId } = requireMember(await getMembership(work, fleetId, userId));
  const [platform, fleet, member, vehicle] = await Promise.all([
    work.getUnlocked(settings, PLATFORM),
    work.need(fleets, fleetId),
    readMember(work.server.db, fleetId, memberId),
    getDrivableVehicle(work, fleetId, userId, vehicleId),
    // Prefetched for `requireCredit`.
    ...[memberId, vehicleId].map((id) =>
      readUsage(work.get.bind(work), fleetId, id, istDate(purchase.serviceAt)),
    ),
  ]);
  if (!isOn(platform, 'fleets')) throw new Refusal('feature_off');
  if (!member) throw new Refusal('not_found');
  return { fleet, member, vehicle };
}

async function requireCredit(work: Work, spender: Spender, purchase: Purchase): Promise<void> {
  const { id, kind, quote, serviceAt } = purchase;
  const [allowance, booking] = await Promise.all([
    readAllowance(work.get.bind(work), spender, istDate(serviceAt), work.now),
    kind === 'fuel' ? work.get(bookings, id) : null,
  ]);
  const fuel = booking?.type === 'fuel' ? booking.fuel : undefined;
  const order = { kind, fuel, amountPaise: quote.totalPaise, serviceAt };
  const refusal = findCreditRefusal(allowance, order);
  if (refusal) throw refusal;
}

export const fundPurchase = fleetFundingRequested.listen(async (work, { purchase, choice }) => {
  const { fleetId, source, odometerKm = null } = choice;
  const spender = await readSpender(work, fleetId, purchase);
  const { fleet, member } = spender;
  if (fleet.isSuspended) throw new Refusal('fleet_suspended');
  if (fleet.asksOdometer && purchase.kind !== 'parking' && odometerKm === null) {
    throw new Refusal('fleet_odometer_needed');
  }
  if (source === 'credit') await requireCredit(work, spender, purchase);

  const funding = {
    fleetId,
    source,
    billing: fleet.billing,
    memberId: member.id,
    usageDate: istDate(purchase.serviceAt),
    odometerKm,
    distanceKm: null,
    anomalies: [],
    isFlagged: false,
  };
  await work.patch(purchases, purchase.id, { funding });
  if (source === 'credit') return reserveCredit(work, purchase, funding);

  // It names the vehicle, because a manager's alerts outlive the driver's account.
  const vehicle = spender.vehicle.plate || spender.vehicle.label;
  await alertManagers(work, fleetId, {
    code: 'fleet_payment_requested',
    values: { vehicle, amountPaise: purchase.quote.totalPaise, title: purchase.title },
    purchaseId: purchase.id,
  });
});

export const getAllowance: Handlers['fleet.allowance'] = async (call, { vehicleId, date }) => {
  const { db, clock } = call.server;
  const fleetId = getVehicleFleetId(vehicleId);
  if (!fleetId) throw new Refusal('not_found');
  const membershipId = getMembershipId(fleetId, call.caller.userId);
  const { memberId } = requireMember(await memberships.read(db, membershipId));
  const [fleet, member, vehicle] = await Promise.all([
    fleets.read(db, fleetId),
    readMember(db, fleetId, memberId),
    readFleetVehicle(db, fleetId, vehicleId),
  ]);
  if (!fleet || !member || !vehicle || !canDrive(memberId, vehicle)) {
    throw new Refusal('vehicle_unknown');
  }
  return readAllowance(createReader(db), { fleet, member, vehicle }, date, clock.now());
};
