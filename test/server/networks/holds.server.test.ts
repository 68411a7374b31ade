import { HOUR, MINUTE } from '@urjapath/domain/time';
import {
  releaseHold,
  requestAdvanceBooking,
  requestReservation,
} from '@urjapath/functions/networks/reservations';
import type { TokenOrder } from '@urjapath/functions/networks/tokens';
import { afterAll, describe, expect, it } from 'vitest';
import { startPartners } from './partners';

const { world, act, partner } = await startPartners();
afterAll(world.close);

const statuses = ({ told }: any) => told('holdChanged').map(({ status }: any) => status);
const release = ({ purchaseId }: TokenOrder) => act((work) => releaseHold(work, purchaseId));
const reserve = (order: TokenOrder) =>
  act((work) => requestReservation(work, { ...order, until: work.now + 25 * MINUTE }));
const book = (order: TokenOrder, hoursAhead: number) =>
  act((work) => {
    const from = work.now + hoursAhead * HOUR;
    return requestAdvanceBooking(work, { ...order, from, until: from + 30 * MINUTE });
  });

describe('RESERVE_NOW', () => {
  it('keeps the charger for the token that then starts it', async () => {
    const { order, start } = await partner();
    const [mine, rival] = [order(), order()];
    await reserve(mine);
    await reserve(rival);
    expect([statuses(mine), statuses(rival)]).toEqual([['held'], ['refused']]);
    await start(mine);
    expect(mine.told('sessionReported').at(-1).status).toBe('active');
  });

  it('is retried, and can be cancelled by either side', async () => {
    const { cpo, order } = await partner();
    const [first, second] = [order(), order('E2')];
    cpo.setFaults({ noReply: true });
    await reserve(first);
    cpo.setFaults({});
    await reserve(second);
    await world.advance(MINUTE);
    await release(first);
    await cpo.cancelHolds('L1', 'E2');
    expect(cpo.state.reservations).toEqual([]);
    expect([statuses(first), statuses(second)]).toEqual([
      ['held'],
      ['held', 'cancelled_by_network'],
    ]);
  });
});

describe('Bookings', () => {
  it('is not asked of a network that lacks it', async () => {
    expect(await book((await partner()).order(), 2)).toBe(false);
  });

  it('books, moves in time, moves to another charger and cancels', async () => {
    const { cpo, order, got } = await partner({ version: '2.3.0' });
    const mine = order();
    expect(await book(mine, 2)).toBe(true);
    await book(mine, 4);
    await reserve(mine);
    expect(got('RESERVE_NOW')).toEqual([]);
    expect(cpo.state.bookings).toMatchObject([{ period: got('bookings')[1].period }]);

    await book(order('E2', mine.purchaseId), 4);
    expect(cpo.state.bookings).toMatchObject([
      { reservation_status: 'CANCELED' },
      { reservation_status: 'RESERVED' },
    ]);
    await release(mine);
    expect(cpo.state.bookings[1]?.reservation_status).toBe('CANCELED');
    expect(statuses(mine)).toEqual(['held', 'held', 'held']);
  });

  it('tells of a taken slot, a declined move and the network’s own cancellation', async () => {
    const { cpo, order, got } = await partner({ version: '2.3.0' });
    const [mine, rival] = [order(), order()];
    await book(mine, 2);
    for (const hoursAhead of [2, 3, 2]) await book(rival, hoursAhead);
    expect(statuses(rival)).toEqual(['refused', 'held', 'refused']);
    expect(cpo.state.bookings.at(-1)?.reservation_status).toBe('CANCELED');

    const other = await partner({ version: '2.3.0' });
    const forged = { ...cpo.state.bookings[0], reservation_status: 'CANCELED' };
    const path = `/receiver/bookings/IN/AAA/${got('bookings')[0].request_id}`;
    expect((await other.push('PUT', path, forged)).http).toBe(404);
    expect(statuses(mine)).toEqual(['held']);
    await cpo.cancelHolds('L1', 'E1');
    expect(statuses(mine)).toEqual(['held', 'cancelled_by_network']);
  });
});
