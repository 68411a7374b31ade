import { randomUUID } from 'node:crypto';
import { sampleHubs } from '@urjapath/dev-server/sample/hubs';
import { showcase, staffedShowcase } from '@urjapath/dev-server/sample/index';
import { sampleCabinets } from '@urjapath/dev-server/stand-ins/cabinets';
import { cellAt } from '@urjapath/domain/bookings';
import type { InputOf } from '@urjapath/domain/requests';
import { HOUR, MINUTE } from '@urjapath/domain/time';
import { raiseAttention } from '@urjapath/functions/core/attention';
import { Work } from '@urjapath/functions/core/work';
import { PACK } from '../../support/bookings';
import type { TestUser } from '../../support/callers';
import { freshCharger } from '../../support/charges';
import { electricCab, FLEET_BILLING } from '../../support/fleets';
import { MAHARASHTRA_BUSINESS } from '../../support/invoices';
import { PHOTO } from '../../support/photos';
import { ADDRESS, stockProduct } from '../../support/shop';
import type { World } from '../../support/world';

const { station: hubStation, hub } = sampleHubs('showcase', 0)[0]!;

/** Unique values, so that a substring match in any document identifies the user. */
export const PERSONAL_DATA = {
  name: 'Zarina Quereshi',
  phone: '9123456780',
  email: 'zarina@example.test',
  plate: 'MH12ZQ4821',
  vehicleLabel: 'Saffron hatchback',
  street: '77 Gulmohar Cross',
  landmark: 'Behind the blue water tank',
  packId: 'ZQPACK7731',
  gstin: MAHARASHTRA_BUSINESS.gstin,
  pushToken: 'local-push-token-zq',
  trackingNumber: 'ZQ55667788',
  latitude: hubStation.lat + 0.0123457,
  longitude: hubStation.lng + 0.0234568,
};

const { name, email, street, landmark } = PERSONAL_DATA;
const phone = `+91${PERSONAL_DATA.phone}`;
const position = { lat: PERSONAL_DATA.latitude, lng: PERSONAL_DATA.longitude };
const pay = { providerId: 'saras', customer: { name, phone, email } };
/** Users and staff both type personal data into free-text fields. */
const freeText = `${name}, ${phone}, ${PERSONAL_DATA.plate}`;

interface Context {
  world: World;
  user: TestUser;
  admin: TestUser;
}

async function fillProfile({ world, user }: Context) {
  await user.call('account.sendCode', {
    phone,
    attempt: randomUUID(),
    deviceKey: randomUUID(),
    language: 'en',
  });
  await user.call('push.register', { token: PERSONAL_DATA.pushToken });
  await user.call('billing.save', { details: { ...MAHARASHTRA_BUSINESS, name, address: street } });
  const profile = world.db.doc(`users/${user.userId}`);
  await profile.collection('trips').add({ origin: { name: street, ...position } });
  await profile.collection('favourites').add({ name: landmark, ...position });
}

async function scanAndPay({ world, user, admin }: Context) {
  const charger = freshCharger(world);
  const { id: purchaseId } = await world.pay(await charger.buy(user, { pay }));
  await charger.network.deliver(charger.atNetwork().id, 5);
  await user.call('charge.stop', { purchaseId });
  await world.settle();
  await admin.call('staff.order.refund', { purchaseId, amountPaise: 10_00, reason: freeText });
  await Work.run(world.server, async (work) =>
    raiseAttention(work, 'refund_slow', 'refund-1', { purchaseId }),
  );
  await admin.call('staff.attention.resolve', {
    attentionId: 'refund_slow~refund-1',
    reason: freeText,
  });
  const { stationId, connectorId } = showcase['2.2.1'];
  await user.call('station.reportFault', { stationId, connectorId });
}

/** Pays for a slot and advances the clock to its start. Returns the purchase id. */
async function bookSlot(
  { world, user }: Context,
  stationId: string,
  wanted: InputOf<'booking.buy'>['wanted'],
) {
  const slotStart = cellAt(world.now()) + 30 * MINUTE;
  const vehicleId = wanted.type === 'fuel' ? 'petrol-car' : 'electric-car';
  const order = { stationId, vehicleId, wanted, slotStart, slotMinutes: 30, pay };
  const purchase = await world.pay(await user.call('booking.buy', order));
  await world.advance(slotStart - world.now());
  return purchase.id;
}

async function bookCharge(context: Context) {
  const { world, user } = context;
  const { stationId, connectorId, network, atNetwork } = freshCharger(world, '2.3.0');
  const purchaseId = await bookSlot(context, stationId, { type: 'charge', connectorId });
  await user.call('booking.startCharge', { purchaseId });
  await world.settle();
  await network.deliver(atNetwork().id, 5);
  await user.call('charge.stop', { purchaseId });
}

async function buyFuel(context: Context) {
  const { world, admin } = context;
  const stationId = staffedShowcase.fuel;
  const purchaseId = await bookSlot(context, stationId, {
    type: 'fuel',
    fuel: 'petrol',
    amount: { paise: 500_00 },
  });
  const { code } = await world.read(`bookings/${purchaseId}`);
  await admin.call('staff.booking.redeem', { stationId, code, reason: freeText });
  await admin.call('staff.booking.recordFill', { purchaseId, finalPaise: 400_00 });
}

async function swapBattery(context: Context) {
  const { stationId, code } = sampleCabinets[0]!;
  const purchaseId = await bookSlot(context, stationId, { type: 'swap' });
  await context.user.call('swap.start', { purchaseId, code });
}

async function completeMobilityJob(
  world: World,
  customer: TestUser,
  crew: TestUser,
  meeting: Pick<InputOf<'mobility.buy'>, 'pin' | 'landmark' | 'phone'>,
) {
  const unpaid = await customer.call('mobility.buy', {
    ...meeting,
    hubId: hub.id,
    vehicleId: customer.vehicles[0]!.id,
    wanted: { type: 'charge', energyWh: 10_000 },
    pay: { providerId: world.upi.id },
  });
  const { id: purchaseId } = await world.pay(unpaid);
  await crew.call('crew.accept', { purchaseId, position });
  for (const to of ['en_route', 'arrived', 'charging'] as const) {
    await crew.call('crew.advance', { purchaseId, to });
  }
  await crew.call('crew.complete', { purchaseId, delivered: 10_000 });
}

/** The user is the customer of one job and the crew of another. */
async function exchangeMobilityJobs({ world, user }: Context) {
  const scope = { operatorId: hubStation.operatorId, hubId: hub.id };
  const colleague = await world.staff('crew', scope, { vehicles: [{}] });
  await completeMobilityJob(world, user, colleague, { pin: position, landmark, phone });
  const pin = { lat: hubStation.lat + 0.01, lng: hubStation.lng };
  await completeMobilityJob(world, colleague, user, { pin, landmark: '', phone: colleague.phone! });
}

/** The ride exceeds its deposit, so it also creates and pays a debt. */
async function rideSharedBike({ world, user }: Context) {
  const { code } = hub.sharedVehicles[0]!;
  const { id: purchaseId } = await world.pay(await user.call('ride.buy', { code, pay }));
  await world.advance(HOUR);
  await user.call('ride.end', { purchaseId });
  await world.pay(await user.call('ride.payDebt', { rideId: purchaseId, pay }));
}

async function buyGoods({ world, user, admin }: Context) {
  const product = await stockProduct(world.db);
  const address = { ...ADDRESS, name, phone, street, landmark };
  const { id: purchaseId } = await world.pay(await product.buy(user, 1, { address, pay }));
  const tracking = { courier: 'Sample Couriers', number: PERSONAL_DATA.trackingNumber };
  await admin.call('staff.goods.dispatch', { purchaseId, tracking });
  await admin.call('staff.goods.deliver', { purchaseId });
}

async function requestBatteryCare({ user, admin }: Context) {
  const { purchaseId } = await user.call('care.request', {
    service: 'recycle',
    packId: PERSONAL_DATA.packId,
    details: freeText,
    photos: [PHOTO],
  });
  for (const state of ['confirmed', 'in_review', 'completed'] as const) {
    await admin.call('staff.care.update', { purchaseId, state, note: freeText });
  }
}

/** The user owns a fleet, opens a checkout as its manager, and repays a charge on credit. */
async function runFleet({ world, user, admin }: Context) {
  const { fleetId } = await user.call('fleet.create', {
    billing: FLEET_BILLING,
    asksOdometer: false,
  });
  await admin.call('staff.fleet.setCredit', {
    fleetId,
    creditLimitPaise: 1000_00,
    reason: 'Trial',
  });
  const { vehicleIds } = await user.call('fleet.addVehicles', { fleetId, vehicles: [electricCab] });
  const charger = freshCharger(world);
  const order = { vehicleId: vehicleIds[0], pay: { fleetId, source: 'manager' } } as const;
  const { id: purchaseId } = await charger.buy(user, order);
  await user.call('fleet.payOrder', { purchaseId, pay });
  await user.call('purchase.pay', { purchaseId, pay: { fleetId, source: 'credit' } });
  await world.settle();
  await charger.network.deliver(charger.atNetwork().id, 5);
  await user.call('charge.stop', { purchaseId });
  await world.settle();
  await world.pay(await user.call('fleet.repay', { fleetId, amountPaise: 118_00, pay }));
}

async function contactSupport({ user, admin }: Context) {
  const { ticketId } = await user.call('ticket.open', {
    category: 'account',
    text: freeText,
    photos: [PHOTO],
  });
  await admin.call('staff.ticket.reply', { ticketId, text: freeText, reason: freeText });
}

async function createCrewMember(world: World, admin: TestUser): Promise<TestUser> {
  const { vehicleLabel: label, plate } = PERSONAL_DATA;
  const driver = await world.driver({
    name,
    phone,
    email,
    vehicles: [
      { id: 'electric-car', label, plate, swapPackType: PACK, swapPackCount: 1 },
      { id: 'petrol-car', label, plate, kind: 'petrol', connectorTypes: [] },
    ],
  });
  await admin.call('staff.member.grant', {
    contact: phone,
    appointment: { grant: 'crew', operatorId: hubStation.operatorId, hubId: hub.id },
    reason: freeText,
  });
  // Only a new ID token carries the role's claim.
  const customToken = await world.server.auth.createCustomToken(driver.userId);
  return { ...driver, ...(await world.signIn(customToken)) };
}

/** Creates a user who has used every feature. `world` must be seeded, with both networks. */
export async function createActiveUser(world: World): Promise<TestUser> {
  const admin = await world.staff('admin');
  const user = await createCrewMember(world, admin);
  const context = { world, user, admin };
  await fillProfile(context);
  await scanAndPay(context);
  await runFleet(context);
  await bookCharge(context);
  await buyFuel(context);
  await swapBattery(context);
  await exchangeMobilityJobs(context);
  await rideSharedBike(context);
  await buyGoods(context);
  await requestBatteryCare(context);
  await contactSupport(context);
  await world.settle();
  return user;
}
