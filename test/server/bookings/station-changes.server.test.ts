import type { Session } from '@urjapath/domain/charging';
import { chargingPolicy } from '@urjapath/domain/policy';
import { HOUR, MINUTE } from '@urjapath/domain/time';
import { noteLateStart } from '@urjapath/functions/charging/holds';
import { Work } from '@urjapath/functions/core/work';
import { disconnectNetwork } from '@urjapath/functions/networks/connection';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { bookingWorld, PACK, refusalOf } from '../../support/bookings';

const { world, charger, swapSite, reach } = bookingWorld({ networks: ['2.2.1', '2.3.0'] });

type ChargerSite = ReturnType<typeof charger>;

/** Pushes the site's location with changed fields, and restores it when the test finishes. */
async function pushLocation(site: ChargerSite, getChanges: (location: any) => object) {
  const original = structuredClone(site.network.catalogue.spotsAt(site.locationId)[0]!.location);
  onTestFinished(() => site.network.putLocation(original));
  await site.network.putLocation({ ...original, ...getChanges(original) });
}

test('a network that closes the site during the slot alerts the driver', async () => {
  const site = charger();
  const booked = await site.book();
  const closing = {
    period_begin: new Date(site.slotStart).toISOString(),
    period_end: new Date(site.slotStart + HOUR).toISOString(),
  };
  await pushLocation(site, () => ({
    opening_times: { twentyfourseven: true, exceptional_closings: [closing] },
  }));
  expect(await booked.alerts('reliability')).toEqual(['booking_closed']);
});

test('a network that removes the booked connector but keeps its EVSE alerts the driver', async () => {
  const site = charger();
  const booked = await site.book();
  await pushLocation(site, ({ evses }) => ({
    evses: evses.map((evse: any) =>
      evse.uid === site.evseUid
        ? { ...evse, connectors: [{ ...evse.connectors[0], id: '2' }] }
        : evse,
    ),
  }));
  expect(await booked.alerts('reliability')).toEqual(['booking_removed']);
});

test('a network that removes the site alerts a driver who booked only parking', async () => {
  const site = charger();
  await site.change({ parking: { feePaise: 30_00, capacity: 1 } });
  const booked = await site.book({ wanted: { type: 'parking' } });
  await pushLocation(site, () => ({ publish: false }));
  expect(await booked.alerts('reliability')).toEqual(['booking_removed']);
});

test('taking the booked charger off sale alerts the driver', async () => {
  const site = charger();
  const booked = await site.book();
  const walkUp = await site.walkUp(world().guest());
  const session = await world().read<Session>(`sessions/${walkUp.id}`);
  for (let index = 0; index < chargingPolicy.lateStarts.count; index += 1) {
    await Work.run(world().server, (work) => noteLateStart(work, session));
  }
  expect(await booked.alerts('reliability')).toEqual(['booking_broken']);
});

test('handing over the last pack alerts another driver who holds one', async () => {
  const site = await swapSite(2);
  const first = await site.book({ slotStart: 'now', slotMinutes: 15 });
  const second = await site.book({ slotStart: 'now', slotMinutes: 15 });
  // Reconciliation reports a held pack that is not in stock.
  onTestFinished(async () => void (await second.cancel(90_00)));
  await site.change({ packs: [{ packType: PACK, pricePaise: 90_00, ready: 1, held: 2 }] });

  const attendant = await site.attendant();
  await attendant.call('staff.booking.redeem', { stationId: site.stationId, code: first.code });
  await attendant.call('staff.booking.recordSwap', {
    purchaseId: first.purchaseId,
    oldPacks: [{ packId: 'OLD-1', chargePercent: 10 }],
    newPacks: [{ packId: 'NEW-1', chargePercent: 98 }],
  });
  expect(await second.alerts('reliability')).toEqual(['booking_out_of_packs']);
});

test('a station that closes after the slot has started keeps no no-show fee', async () => {
  const site = await swapSite();
  const booked = await site.book();
  const closing = { from: site.slotStart + 5 * MINUTE, until: site.slotStart + HOUR };
  await site.change({ hours: { weekly: null, openings: [], closings: [closing] } });
  await reach(site.slotStart + 16 * MINUTE);
  expect(await booked.purchase()).toMatchObject({ keptPaise: 0, refundedPaise: 90_00 });
});

describe('disconnecting a network', () => {
  let site: ChargerSite;
  let booked: Awaited<ReturnType<ChargerSite['book']>>;

  beforeAll(async () => {
    site = charger('2.3.0');
    booked = await site.book();
    await disconnectNetwork(world().server, site.networkId);
    await world().advance(MINUTE, { jobs: true });
  });

  test('alerts the driver', async () => {
    expect(await booked.alerts('reliability')).toEqual(['booking_removed']);
  });

  test('stops new bookings', async () => {
    expect(await refusalOf(site.buy({ slotStart: site.slotStart + HOUR }))).toBe('not_bookable');
  });

  test('refunds a missed booking in full', async () => {
    await reach(site.slotStart + 16 * MINUTE);
    expect(await booked.purchase()).toMatchObject({ keptPaise: 0, refundedPaise: 200_00 });
  });
});
