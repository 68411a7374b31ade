import { HOUR, MINUTE, SECOND } from '@urjapath/domain/time';
import { stopForBooking } from '@urjapath/functions/charging/handover';
import { Work } from '@urjapath/functions/core/work';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { freshCharger } from '../../support/charges';
import { startWorld } from '../../support/world';

const world = await startWorld({ networks: ['2.2.1'] });
const network = world.networks['2.2.1'];
let charger: ReturnType<typeof freshCharger>;

beforeEach(() => {
  charger = freshCharger(world);
  network.setFaults({});
  Object.assign(network, { meter: 'manual', vehicleKw: Infinity });
});

afterAll(async () => {
  await world.expectBooksToBalance();
  await world.close();
});

async function listAttentionKinds({ id }: { id: string }) {
  const items = await world.list('attention');
  return items.filter(({ purchaseId }) => purchaseId === id).map(({ kind }) => kind);
}

async function listAlertCodes({ userId }: { userId: string }) {
  return (await world.list(`users/${userId}/alerts`)).map(({ code }) => code);
}

async function getOffer(caller = world.guest()) {
  return (await caller.call('charge.lookUp', { code: charger.code })).offers[0]!;
}

describe('starting', () => {
  test('a network that never pushes works from start to receipt', async () => {
    network.setFaults({ dropPushes: true, startAfterDelay: true });
    const charge = await charger.start();
    await world.advance(6 * SECOND);
    expect((await charge.session()).status).toBe('active');
    await charge.deliver(5);
    await world.advance(30 * SECOND);
    expect((await charge.session()).energyWh).toBe(5000);
    await charge.stop();
    await world.advance(6 * SECOND);
    expect(await charge.purchase()).toMatchObject({ status: 'completed', keptPaise: 118_00 });
  });

  test('a start is pulled before it is failed', async () => {
    network.setFaults({ dropPushes: true });
    const charge = await charger.start();
    await world.advance(60 * SECOND);
    expect((await charge.session()).status).toBe('active');
    await charge.stop();
  });

  test('PENDING at 5 s and ACTIVE at 75 s charges', async () => {
    network.setFaults({ startPending: true });
    const charge = await charger.start();
    await world.advance(60 * SECOND);
    expect(await charge.session()).toMatchObject({ status: 'starting', awaitingPlug: true });
    await world.advance(15 * SECOND);
    expect((await charge.session()).status).toBe('active');
    await charge.stop();
  });

  test('a PENDING session is refunded and stopped after 3 minutes', async () => {
    network.setFaults({ neverPlugIn: true });
    const charge = await charger.start();
    await world.advance(3 * MINUTE);
    expect((await charge.session()).failure).toBe('not_plugged_in');
    expect((await charge.purchase()).refundedPaise).toBe(200_00);
    expect(charger.atNetwork().status).toBe('INVALID');
  });

  test('a PENDING session can be cancelled', async () => {
    network.setFaults({ neverPlugIn: true });
    const charge = await charger.start();
    await charge.stop();
    expect(await charge.purchase()).toMatchObject({ status: 'cancelled', refundedPaise: 200_00 });
  });

  test('a charger that the driver’s own cable made busy starts once they confirm that', async () => {
    network.setFaults({ busyWhenPlugged: true });
    await network.plugIn(charger.locationId, charger.evseUid);
    expect((await getOffer()).needsPlugConfirmation).toBe(true);
    await expect(charger.start()).rejects.toThrow('charger_busy');
    const charge = await charger.start(world.guest(), { pluggedIn: true });
    expect((await charge.session()).status).toBe('active');
    await charge.stop();
  });

  test('`pluggedIn` does not get past a charge of ours', async () => {
    const charge = await charger.start();
    await expect(charger.buy(world.guest(), { pluggedIn: true })).rejects.toThrow('charger_busy');
    await charge.stop();
  });

  test('a running charge gives its id to its buyer, and only its expected end to others', async () => {
    const buyer = world.guest();
    const charge = await charger.start(buyer);
    expect((await getOffer(buyer)).ownSessionId).toBe(charge.id);
    const offer = await getOffer();
    expect(JSON.stringify(offer)).not.toContain(charge.id);
    expect((offer.busyUntil! - world.now()) / MINUTE).toBeCloseTo(8.5, 1);
    await charge.stop();
  });

  test('a late start that ignores Stop gets more, and staff are told until it ends', async () => {
    network.setFaults({ startLate: true, ignoreStop: true, silentMeter: true });
    const charge = await charger.start();
    for (const seconds of [60, 30, 300]) await world.advance(seconds * SECOND);
    expect(await listAttentionKinds(charge)).toEqual(['stop_unanswered']);
    await charge.deliver(5);
    network.setFaults({ silentMeter: true });
    await world.advance(MINUTE);
    expect(charger.atNetwork().status).toBe('COMPLETED');
    expect(await listAttentionKinds(charge)).toEqual(['large_loss']);
  });
});

describe('a payment after the hold', () => {
  async function payLate() {
    const buyer = world.guest();
    const purchase = await charger.buy(buyer);
    await world.advance(4 * MINUTE);
    const { id: purchaseId } = await world.pay(purchase);
    expect(charger.atNetwork()).toBeUndefined();
    return { buyer, purchaseId };
  }

  test('starts the charger once the driver confirms', async () => {
    const { buyer, purchaseId } = await payLate();
    await buyer.call('charge.confirmStart', { purchaseId });
    await network.settled();
    expect((await buyer.call('charge.stop', { purchaseId })).stopReason).toBe('driver');
  });

  test('is refunded after 5 minutes without a confirmation', async () => {
    const { purchaseId } = await payLate();
    await world.advance(5 * MINUTE);
    expect((await world.read(`purchases/${purchaseId}`)).refundedPaise).toBe(200_00);
  });
});

describe('running', () => {
  test('₹200 buys about ₹200 for a 25 kW car with readings every 5 minutes', async () => {
    network.setFaults({ rareReadings: true, totalsOnly: true });
    Object.assign(network, { meter: 'running', vehicleKw: 25 });
    const driver = await world.driver();
    const charge = await charger.start(driver);
    for (let reading = 0; reading < 4; reading += 1) await world.advance(5 * MINUTE);
    await world.advance((await charge.session()).dueAt! - world.now());
    expect((await charge.session()).stopReason).toBe('prepaid_used');
    expect((await charge.purchase()).keptPaise).toBeGreaterThanOrEqual(199_00);
    expect(await listAlertCodes(driver)).toContain('session_ending');
  });

  test('staff are told 5 minutes after a meter has gone silent', async () => {
    network.setFaults({ silentMeter: true });
    const charge = await charger.start(world.guest(), { amount: { paise: 2000_00 } });
    await world.advance(23 * MINUTE);
    expect(await listAttentionKinds(charge)).toEqual([]);
    await world.advance(MINUTE);
    expect(await listAttentionKinds(charge)).toEqual(['meter_silent']);
    await charge.stop();
  });

  test('a session that takes no energy for 12 hours ends', async () => {
    const charge = await charger.start();
    await charge.deliver(1);
    await world.advance(11 * HOUR);
    expect((await charge.session()).status).toBe('active');
    await world.advance(HOUR);
    expect(await charge.session()).toMatchObject({ status: 'completed', stopReason: 'no_energy' });
  });

  test('the guest-readable session holds no token and no id of the network’s session', async () => {
    const charge = await charger.start();
    await charge.deliver(1);
    const { id, cdr_token, authorization_reference } = charger.atNetwork();
    const secrets = new RegExp([id, cdr_token.uid, authorization_reference].join('|'));
    expect(JSON.stringify(await charge.session())).not.toMatch(secrets);
    await charge.stop();
  });

  test('a charge is stopped for an earlier booking, after a warning', async () => {
    const [booker, driver] = await Promise.all([world.driver({ vehicles: [{}] }), world.driver()]);
    const slotStart = Math.ceil(world.now() / HOUR + 1) * HOUR;
    const booking = await booker.call('booking.buy', {
      stationId: charger.stationId,
      vehicleId: booker.vehicles[0]!.id,
      wanted: { type: 'charge', connectorId: charger.connectorId },
      slotStart,
      slotMinutes: 30,
      pay: { providerId: world.upi.id },
    });
    const paidAt = (await world.pay(booking)).paidAt!;
    await expect(charger.buy(driver, { shownBookedFrom: null })).rejects.toThrow('just_booked');
    const charge = await charger.start(driver, { shownBookedFrom: (await getOffer()).bookedFrom });
    const { evseKey } = (await charge.session()).connector;
    const requestStop = (paidAt: number) =>
      Work.run(world.server, (work) => stopForBooking(work, { evseKey, paidAt }));

    await world.advance(slotStart - 5 * MINUTE - world.now());
    expect(await listAlertCodes(driver)).toContain('session_booked_next');
    await world.advance(5 * MINUTE);
    expect(await requestStop(paidAt + 1)).toBe(false);
    expect(await requestStop(paidAt)).toBe(true);
  });
});

describe('an unreliable closing reading', () => {
  async function stopWithFault(fault: 'meterResets' | 'staleClose') {
    const charge = await charger.start();
    network.setFaults({ silentMeter: fault === 'staleClose' });
    await charge.deliver(5);
    network.setFaults({ ...network.faults, [fault]: true, holdCdrs: true });
    await charge.deliver(0);
    await charge.stop();
    return charge;
  }

  test.each(['meterResets', 'staleClose'] as const)('waits for the CDR (%s)', async (fault) => {
    const charge = await stopWithFault(fault);
    await world.advance(9 * MINUTE);
    expect((await charge.purchase()).refunds).toEqual([]);
    await network.sendCdr(charger.atNetwork().id);
    expect(await charge.purchase()).toMatchObject({ keptPaise: 118_00, lossPaise: 0 });
  });

  test('releases the charger, and settles on the highest total after 10 minutes', async () => {
    const charge = await stopWithFault('meterResets');
    expect((await getOffer()).problem).toBeNull();
    await world.advance(10 * MINUTE);
    expect((await charge.purchase()).keptPaise).toBe(118_00);
  });
});
