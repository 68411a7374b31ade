import type { Page } from '@playwright/test';
import { sampleHubs } from '@urjapath/dev-server/sample/hubs';
import type { InputOf } from '@urjapath/domain/requests';
import type { Backend } from '.';
import type { TestUser } from '../callers';
import { BENGALURU } from './settings';

export const { station: hubStation, hub: hubFleet } = sampleHubs('showcase', 0)[0]!;
export const hubPosition = { lat: hubStation.lat, lng: hubStation.lng };

export function createCrewMember(backend: Backend) {
  return backend.staff('crew', { operatorId: hubStation.operatorId, hubId: hubStation.id });
}

/** Returns the id of a paid request. The default is a call-out for 5 kWh, which costs ₹300. */
export async function createPaidRequest(
  backend: Backend,
  driver: TestUser,
  overrides: Partial<InputOf<'mobility.buy'>> = {},
): Promise<string> {
  const { id, payment } = await driver.call('mobility.buy', {
    hubId: hubStation.id,
    vehicleId: 'vehicle-1',
    wanted: { type: 'charge', energyWh: 5000 },
    pin: BENGALURU,
    landmark: 'By the library gate',
    phone: '98765 43210',
    pay: { providerId: (await driver.call('purchase.providers', { method: 'upi' }))[0]!.id },
    ...overrides,
  });
  await backend.upi.pay(payment!.id);
  await backend.settle();
  return id;
}

export async function openPastOrders(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Orders' }).click();
  await page.getByRole('radio', { name: /Past/ }).click();
}
