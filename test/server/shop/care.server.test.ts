import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { refusalOf } from '../../support/bookings';
import { PHOTO } from '../../support/photos';
import { admin, alertCodes, openShop, world } from './world';

// Battery care is free, so it needs no provider.
openShop({ adapters: { paymentProviders: [] } });

const asked = { service: 'lifecycle', packId: ' lfp-48 ०७१ ', details: 'Half the range' } as const;

test('a request is tracked as an order and ends with a result', async () => {
  const driver = await world.driver();
  const repeat = [{ ...asked, photos: [PHOTO] }, { id: randomUUID() }] as [
    typeof asked,
    { id: string },
  ];
  const one = await driver.call('care.request', ...repeat);
  expect(await driver.call('care.request', ...repeat)).toEqual(one);
  expect(await refusalOf(driver.call('care.request', asked))).toBe('care_already_open');
  expect((await admin.call('staff.care.list', { state: 'requested' })).items).toMatchObject([
    {
      packId: 'LFP-48071',
      photoIds: [expect.any(String)],
      purchase: { status: 'requested', group: 'upcoming' },
    },
  ]);

  const result = {
    ...one,
    state: 'completed',
    note: 'Good for two more years',
    healthPercent: 82,
  } as const;
  expect(await refusalOf(admin.call('staff.care.update', result))).toBe('wrong_state');
  await admin.call('staff.care.update', {
    ...one,
    state: 'confirmed',
    note: 'Bring it to the hub',
  });
  await admin.call('staff.care.update', { ...one, state: 'in_review' });
  expect(await refusalOf(driver.call('care.cancel', one))).toBe('care_under_way');
  expect(await refusalOf(admin.call('staff.care.update', { ...result, note: ' ' }))).toBe(
    'invalid_input',
  );
  await admin.call('staff.care.update', result);

  expect(await admin.call('staff.care.get', one)).toMatchObject({
    request: { note: result.note, healthPercent: 82 },
    contact: { phone: driver.phone },
  });
  expect(await world.read(`purchases/${one.purchaseId}`)).toMatchObject({
    status: 'completed',
    paidPaise: 0,
  });
  expect(await alertCodes(driver)).toEqual(['care_completed', 'care_confirmed', 'care_in_review']);
});

test('only its driver cancels a request, and can then ask again', async () => {
  const driver = await world.driver();
  const one = await driver.call('care.request', asked);
  expect(await refusalOf(admin.call('care.cancel', one))).toBe('not_found');
  await driver.call('care.cancel', one);
  expect((await world.read(`purchases/${one.purchaseId}`)).status).toBe('cancelled');
  expect(await driver.call('care.request', asked)).not.toEqual(one);
});
