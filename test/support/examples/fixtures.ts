import { randomInt, randomUUID } from 'node:crypto';
import { sampleHubs } from '@urjapath/dev-server/sample/hubs';
import { bayIds, locationFrom } from '@urjapath/dev-server/sample/locations';
import { showcase } from '@urjapath/dev-server/sample/showcase';
import { sampleCabinets } from '@urjapath/dev-server/stand-ins/cabinets';
import { cellAt, type Booking } from '@urjapath/domain/bookings';
import { newOperator } from '@urjapath/domain/flags';
import type { CrewStep } from '@urjapath/domain/mobility';
import { keyPart, objectKey } from '@urjapath/domain/ocpi';
import type { InputOf } from '@urjapath/domain/requests';
import type { Station } from '@urjapath/domain/stations';
import { MINUTE } from '@urjapath/domain/time';
import type { Vehicle } from '@urjapath/domain/vehicles';
import { PHOTO } from '../photos';
import { ADDRESS, stockProduct } from '../shop';
import { stationFacts } from '../stations';
import type { World } from '../world';

const PACK_TYPE = 'lfp-48v-2kwh';

/** Above every serial of the sample world. */
let lastSerial = 1000;

export const getPayChoice = (world: World) => ({ providerId: world.upi.id });

async function createOperator(world: World): Promise<string> {
  const operatorId = randomUUID();
  await world.db.doc(`operators/${operatorId}`).set(newOperator(operatorId, 'Example Energy'));
  return operatorId;
}

/** Requests a sign-in code for a new phone number, and returns the correct answer. */
export async function requestCode(world: World) {
  const address = {
    phone: `+918${randomInt(1e8, 1e9)}`,
    attempt: randomUUID(),
    deviceKey: randomUUID(),
  };
  await world.guest().call('account.sendCode', { ...address, language: 'en' });
  return { ...address, code: world.sms.codesFor(address.phone)[0]! };
}

/** A new station with one ₹20/kWh charger, pushed by the OCPI 2.2.1 network. */
export async function createCharger(world: World) {
  const { networkId, operatorId, sketches } = showcase['2.2.1'];
  const template = sketches[0]!;
  const sketch = { ...template, serial: ++lastSerial, bays: template.bays.slice(0, 1) };
  await world.networks['2.2.1'].putLocation(locationFrom(sketch));
  const { locationId, evseUid, code } = bayIds(sketch, 0);
  const party = { countryCode: 'IN', partyId: sketch.brand.partyId };
  const stationId = objectKey(networkId, party, locationId);
  return { stationId, connectorId: `${keyPart(evseUid)}~1`, operatorId, evseUid, code };
}

/** An unpaid ₹200 charge. */
export async function buyCharge(world: World) {
  const [charger, driver] = await Promise.all([createCharger(world), world.driver()]);
  const { stationId, connectorId } = charger;
  const order = { stationId, connectorId, amount: { paise: 200_00 }, pay: getPayChoice(world) };
  const purchase = await driver.call('charge.buy', order);
  return { ...charger, driver, purchase, purchaseId: purchase.id };
}

/** A paid charge that has delivered 5 kWh and is still running. */
export async function startCharge(world: World) {
  const charge = await buyCharge(world);
  await world.pay(charge.purchase);
  const network = world.networks['2.2.1'];
  const session = network.sessions().find(({ evse_uid }) => evse_uid === charge.evseUid)!;
  await network.deliver(session.id, 5);
  return charge;
}

/** A settled charge: ₹118 kept and ₹82 refunded. */
export async function completeCharge(world: World) {
  const charge = await startCharge(world);
  await charge.driver.call('charge.stop', { purchaseId: charge.purchaseId });
  await world.settle();
  return charge;
}

type Service = InputOf<'booking.buy'>['wanted'];

/** An order for the next slot, whose check-in is open while the clock is on a quarter hour. */
export function getBookingOrder(world: World, stationId: string, wanted: Service) {
  const nextSlot = cellAt(world.now() + 15 * MINUTE - 1);
  const slotStart = wanted.type === 'swap' ? ('now' as const) : nextSlot;
  const pay = getPayChoice(world);
  return { stationId, wanted, slotStart, slotMinutes: 15, vehicleId: 'vehicle-1', pay };
}

async function bookSlot(world: World, stationId: string, wanted: Service, car: Partial<Vehicle>) {
  const driver = await world.driver({ vehicles: [car] });
  const order = getBookingOrder(world, stationId, wanted);
  const { id: purchaseId } = await world.pay(await driver.call('booking.buy', order));
  const { code, operatorId, slotStart } = await world.read<Booking>(`bookings/${purchaseId}`);
  return { driver, purchaseId, stationId, operatorId, code, slotStart };
}

async function createStaffedStation(world: World, fields: Partial<Station>): Promise<string> {
  const operatorId = await createOperator(world);
  const { station } = stationFacts(
    { id: randomUUID(), source: 'staff', operatorId, slotCapacity: 1000, ...fields },
    [],
  );
  await world.db.doc(`stations/${station.id}`).set({ ...station, updatedAt: world.now() });
  return station.id;
}

export async function bookCharge(world: World) {
  const { stationId, connectorId } = await createCharger(world);
  return bookSlot(world, stationId, { type: 'charge', connectorId, amountPaise: 200_00 }, {});
}

/** A paid booking for ₹500 of petrol, at a new operator's station. */
export async function bookFuel(world: World) {
  const petrol = { fuel: 'petrol', pricePerUnit: '100', unit: 'litre', available: true } as const;
  const fuels = [{ ...petrol, updatedAt: world.now() }];
  const stationId = await createStaffedStation(world, { kind: 'fuel', fuels });
  const service = { type: 'fuel', fuel: 'petrol', amount: { paise: 500_00 } } as const;
  return bookSlot(world, stationId, service, { kind: 'petrol', connectorTypes: [] });
}

/** A paid booking for one pack. It replaces the station of a cabinet that the stand-in knows. */
export async function bookSwap(world: World) {
  const { stationId, code: cabinetCode } = sampleCabinets.at(-1)!;
  const packs = [{ packType: PACK_TYPE, pricePaise: 90_00, ready: 1000, held: 0 }];
  await createStaffedStation(world, { id: stationId, kind: 'swap', packs });
  const scooter = { body: 'two_wheeler', swapPackType: PACK_TYPE, swapPackCount: 1 } as const;
  return { ...(await bookSlot(world, stationId, { type: 'swap' }, scooter)), cabinetCode };
}

/** A new operator's copy of the sample hub, with one bike. No other hub is within its reach. */
export async function createHub(world: World) {
  const sample = sampleHubs('showcase', world.now())[0]!;
  const serial = ++lastSerial;
  const [hubId, bikeCode] = [`hub-${serial}`, `BIKE${serial}`];
  const operatorId = await createOperator(world);
  const position = { lat: 16 + (serial % 30) * 0.3, lng: 75 + (serial % 31) * 0.3 };
  const bike = { ...sample.hub.sharedVehicles[0]!, ...position, id: bikeCode, code: bikeCode };
  const station = { ...sample.station, ...position, id: hubId, operatorId };
  const hub = { ...sample.hub, id: hubId, sharedVehicles: [bike], sharedIds: [bike.id] };
  world.locks.fit(bikeCode, station, 90);
  await world.db.doc(`stations/${hubId}`).set(station);
  await world.db.doc(`hubs/${hubId}`).set(hub);
  await world.staff('crew', { operatorId, hubId });
  return { hubId, operatorId, position, bikeCode };
}

export function getHelpOrder(world: World, hub: Awaited<ReturnType<typeof createHub>>) {
  return {
    hubId: hub.hubId,
    vehicleId: 'vehicle-1',
    wanted: { type: 'charge', energyWh: 10_000 },
    pin: hub.position,
    landmark: 'By the flyover',
    phone: '098765 43210',
    pay: getPayChoice(world),
  } as const;
}

/** A paid roadside charge that no crew member has accepted. */
export async function requestHelp(world: World) {
  const [hub, driver] = await Promise.all([createHub(world), world.driver({ vehicles: [{}] })]);
  const purchase = await world.pay(await driver.call('mobility.buy', getHelpOrder(world, hub)));
  return { ...hub, driver, purchaseId: purchase.id };
}

/** A roadside charge that `crew` has accepted and advanced through `steps`. */
export async function acceptJob(world: World, steps: CrewStep[] = []) {
  const job = await requestHelp(world);
  const { purchaseId, operatorId, hubId, position } = job;
  const crew = await world.staff('crew', { operatorId, hubId });
  await crew.call('crew.accept', { purchaseId, position });
  for (const to of steps) await crew.call('crew.advance', { purchaseId, to });
  return { ...job, crew };
}

export async function startRide(world: World) {
  const [hub, driver] = await Promise.all([createHub(world), world.driver()]);
  const order = { code: hub.bikeCode, pay: getPayChoice(world) };
  const purchase = await world.pay(await driver.call('ride.buy', order));
  return { ...hub, driver, purchaseId: purchase.id };
}

export function getGoodsOrder(world: World, productId: string) {
  const items = [{ productId, quantity: 1 }];
  const pay = { providerId: world.cards.id, customer: { phone: '+919876543210' } };
  return { items, address: ADDRESS, shownPaise: 1180_00, pay };
}

/** A paid order that has not been dispatched. */
export async function buyGoods(world: World) {
  const [{ productId }, driver] = await Promise.all([stockProduct(world.db), world.driver()]);
  const purchase = await world.pay(await driver.call('shop.buy', getGoodsOrder(world, productId)));
  return { driver, productId, purchaseId: purchase.id };
}

export function getCareOrder() {
  const packId = `LFP-${++lastSerial}`;
  return { service: 'lifecycle' as const, packId, details: 'Half the range', photos: [PHOTO] };
}

export async function requestCare(world: World) {
  const driver = await world.driver();
  return { driver, ...(await driver.call('care.request', getCareOrder())) };
}

/** An open ticket whose message has one photo. */
export async function openTicket(world: World) {
  const driver = await world.driver();
  const message = { text: 'The charger stopped early.', photos: [PHOTO] };
  const { ticketId } = await driver.call('ticket.open', { category: 'charging', ...message });
  const { messages } = await driver.call('ticket.get', { ticketId });
  return { driver, ticketId, photoId: messages[0]!.photoIds[0]! };
}
