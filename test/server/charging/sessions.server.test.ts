import { DAY, HOUR, MINUTE, SECOND } from '@urjapath/domain/time';
import { layerPins } from '@urjapath/functions/tiles/pins';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { freshCharger } from '../../support/charges';
import { startWorld, type World } from '../../support/world';

let world: World;
let charger: ReturnType<typeof freshCharger>;

beforeEach(async () => {
  world = await startWorld({ networks: ['2.2.1'] });
  charger = freshCharger(world);
});

afterEach(async () => {
  await world.expectBooksToBalance();
  await world.close();
});

const attentionKinds = async () => (await world.list('attention')).map(({ kind }) => kind);
const refundedInFull = { status: 'failed', keptPaise: 0, refunds: [{ amountPaise: 200_00 }] };

test('₹200 prepaid and 5 kWh at ₹20 keeps ₹118 and refunds ₹82', async () => {
  const charge = await charger.start();
  await charge.deliver(5);
  expect(await charge.session()).toMatchObject({ status: 'active', costPaise: 118_00 });
  await charge.stop();
  expect(await charge.purchase()).toMatchObject({
    status: 'completed',
    bill: { netPaise: 100_00, taxPaise: 18_00 },
    refunds: [{ amountPaise: 82_00, reason: 'unused', status: 'started' }],
  });
  await world.settle();
  expect((await charge.purchase()).refunds).toMatchObject([
    { status: 'succeeded', bankReference: expect.stringMatching(/^\d+$/) },
  ]);
});

describe('starting', () => {
  test('accepted twice over with no session, it is never active and is refunded at 60 s', async () => {
    charger.network.setFaults({ neverStart: true });
    const charge = await charger.start();
    await world.advance(60 * SECOND - 1);
    expect((await charge.session()).status).toBe('starting');
    await world.advance(1);
    expect(await charge.session()).toMatchObject({ failure: 'timeout', startedAt: null });
    expect(await charge.purchase()).toMatchObject(refundedInFull);
  });

  test.each(['rejectStart', 'failStart'])('%s fails at once', async (fault) => {
    charger.network.setFaults({ [fault]: true });
    const charge = await charger.start();
    expect((await charge.session()).failure).toBe('rejected');
    expect(await charge.purchase()).toMatchObject(refundedInFull);
  });

  test('a start whose reply is lost is not sent again', async () => {
    charger.network.setFaults({ lostReply: true });
    const charge = await charger.start();
    await world.advance(50 * SECOND);
    expect((await charge.session()).status).toBe('active');
    expect(charger.network.sessions()).toHaveLength(1);
  });

  test('a late start is stopped and refunded once, and the third takes the charger off sale', async () => {
    charger.network.setFaults({ startLate: true });
    for (let round = 0; round < 3; round += 1) {
      const charge = await charger.start();
      await world.advance(60 * SECOND);
      await world.advance(30 * SECOND);
      expect(charger.atNetwork().status).toBe('COMPLETED');
      expect(await charge.purchase()).toMatchObject(refundedInFull);
    }
    await expect(charger.buy(world.guest())).rejects.toThrow('charger_broken');
    expect(await attentionKinds()).toEqual(['charger_off_sale']);
  });

  test('the map shows an off-sale charger as offline, for less than a day', async () => {
    async function countOfflineGuns() {
      await world.advance(MINUTE, { jobs: true });
      const pins = await layerPins(world.db, 'electric');
      const { chargers } = pins.find(({ id }) => id === charger.stationId)!;
      return chargers.flatMap(({ guns }) => guns).filter(({ status }) => status === 'offline')
        .length;
    }
    const initialCount = await countOfflineGuns();

    charger.network.setFaults({ startLate: true });
    for (let round = 0; round < 3; round += 1) {
      await charger.start();
      await world.advance(60 * SECOND);
      await world.advance(30 * SECOND);
    }
    expect(await countOfflineGuns()).toBeGreaterThan(initialCount);

    await world.advance(DAY - HOUR);
    expect(await countOfflineGuns()).toBe(initialCount);
  });
});

describe('stopping', () => {
  test('the server stops a charge just before the money runs out', async () => {
    const charge = await charger.start();
    await charge.deliver(8);
    expect((await charge.session()).status).toBe('active');
    await charge.deliver(0.43);
    expect((await charge.session()).stopReason).toBe('prepaid_used');
    expect(await charge.purchase()).toMatchObject({ keptPaise: 198_95, refundedPaise: 1_05 });
  });

  test('a remainder under ₹1 is rounded up in the driver’s favour', async () => {
    const charge = await charger.start();
    await charge.deliver(8.46);
    expect(await charge.purchase()).toMatchObject({ keptPaise: 199_00, refundedPaise: 1_00 });
  });

  test('a meter that goes silent at 5 kWh and then reports 12 bills ₹200', async () => {
    const charge = await charger.start();
    await charge.deliver(5);
    charger.network.setFaults({ silentMeter: true });
    await charge.deliver(7);
    // At 60 kW, the 3.47 kWh that is left lasts 208 seconds.
    await world.advance(208 * SECOND);
    expect(await charge.session()).toMatchObject({ status: 'completed', energyWh: 12_000 });
    expect(await charge.purchase()).toMatchObject({
      bill: { totalPaise: 200_00 },
      refunds: [],
      lossPaise: 83_20,
    });
  });

  test('an unanswered Stop settles on the last reading after 30 minutes', async () => {
    const charge = await charger.start();
    await charge.deliver(5);
    charger.network.setFaults({ down: true });
    await charge.stop();
    await world.advance(30 * MINUTE - 1);
    expect((await charge.session()).status).toBe('stopping');
    await world.advance(1);
    expect(await charge.purchase()).toMatchObject({ keptPaise: 118_00, refundedPaise: 82_00 });

    charger.network.setFaults({});
    await charger.network.unplug(charger.atNetwork().id);
    const next = await charger.start();
    expect((await next.session()).status).toBe('active');
  });

  test('with no reading at all, the money waits for the CDR', async () => {
    const charge = await charger.start();
    charger.network.setFaults({ down: true });
    await charge.deliver(2);
    await charge.stop();
    await world.advance(30 * MINUTE);
    expect((await charge.session()).awaitingRecord).toBe(true);
    expect(await charge.purchase()).toMatchObject({ state: 'paid', refunds: [] });
    expect(await attentionKinds()).toContain('session_silent');

    charger.network.setFaults({});
    await charger.network.unplug(charger.atNetwork().id);
    expect(await charge.purchase()).toMatchObject({ keptPaise: 47_20, refundedPaise: 152_80 });
    expect(await attentionKinds()).not.toContain('session_silent');
  });

  test('lost pushes are made up for by pulling the session', async () => {
    const charge = await charger.start();
    charger.network.setFaults({ dropPushes: true });
    await charge.deliver(5);
    await charger.network.unplug(charger.atNetwork().id);
    await world.advance(2 * MINUTE);
    expect(await charge.purchase()).toMatchObject({ status: 'completed', keptPaise: 118_00 });
  });

  test('a session that the network calls invalid is not billed', async () => {
    const charge = await charger.start();
    await charge.deliver(1);
    await charger.network.end(charger.atNetwork().id, 'INVALID');
    expect(await charge.purchase()).toMatchObject(refundedInFull);
  });

  test('a session that turns invalid after it was settled is refunded', async () => {
    const charge = await charger.start();
    await charge.deliver(5);
    charger.network.setFaults({ down: true });
    await charge.stop();
    await world.advance(30 * MINUTE);

    charger.network.setFaults({});
    await charger.network.end(charger.atNetwork().id, 'INVALID');
    expect(await charge.purchase()).toMatchObject({ keptPaise: 0, refundedPaise: 200_00 });
  });

  test('only the buyer can stop a charge or see its receipt', async () => {
    const { id: purchaseId } = await charger.start();
    for (const other of [world.guest(), await world.driver()]) {
      await expect(other.call('charge.stop', { purchaseId })).rejects.toThrow('not_found');
      await expect(other.call('purchase.get', { purchaseId })).rejects.toThrow('not_found');
    }
  });
});

describe('a late CDR', () => {
  async function settledAt5Kwh(faults = { holdCdrs: true }) {
    charger.network.setFaults(faults);
    const charge = await charger.start();
    await charge.deliver(5);
    await charge.stop();
    return charge;
  }

  test.each([
    [4, { keptPaise: 94_40, refundedPaise: 105_60, lossPaise: 0 }],
    [6, { keptPaise: 118_00, refundedPaise: 82_00, lossPaise: 23_60 }],
  ])('of %i kWh can refund more and never charges more', async (kwh, totals) => {
    const charge = await settledAt5Kwh();
    await charger.network.sendCdr(charger.atNetwork().id, kwh);
    expect(await charge.purchase()).toMatchObject({
      ...totals,
      bill: { totalPaise: totals.keptPaise },
    });
  });

  test('whose credit arrives first still refunds the charge after a week', async () => {
    const { network } = charger;
    const charge = await settledAt5Kwh({ holdCdrs: true });
    const sessionId = charger.atNetwork().id;
    const { courier } = network;
    let deliverOriginal!: () => Promise<unknown>;
    network.courier = (_push, send) => void (deliverOriginal = send);
    await network.sendCdr(sessionId);
    network.courier = courier;

    await network.creditCdr(sessionId);
    await deliverOriginal();
    await world.advance(7 * DAY);
    expect((await charge.purchase()).keptPaise).toBe(0);
  });

  test('that is credited and never replaced refunds the charge after a week', async () => {
    const charge = await settledAt5Kwh({ holdCdrs: false });
    await charger.network.creditCdr(charger.atNetwork().id);
    await world.advance(6 * DAY);
    expect((await charge.purchase()).keptPaise).toBe(118_00);
    await world.advance(DAY);
    expect((await charge.purchase()).keptPaise).toBe(0);
  });
});
