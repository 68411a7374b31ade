import { afterAll, beforeAll, expect, test } from 'vitest';
import { measureBill } from '../../support/bill';
import { startWorld } from '../../support/world';

const world = await startWorld({ networks: ['2.2.1', '2.3.0'] });
afterAll(world.close);

let bill: Awaited<ReturnType<typeof measureBill>>;
beforeAll(async () => {
  bill = await measureBill(world);
}, 180_000);

test('an idle minute of sweeps and jobs costs at most 22 reads', () => {
  expect(bill.idleMinuteReads).toBeLessThanOrEqual(22);
});

test('a 45-minute charge with a reading every 30 seconds costs at most 200 reads', () => {
  expect(bill.chargeReads).toBeLessThanOrEqual(200);
});

test('the same charge costs at most 160 writes', () => {
  expect(bill.chargeWrites).toBeLessThanOrEqual(160);
});
