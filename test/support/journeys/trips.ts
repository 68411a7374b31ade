import type { Page } from '@playwright/test';
import { showcase } from '@urjapath/dev-server/sample/index';
import type { Position } from '@urjapath/domain/geo';
import type { TripPlan } from '@urjapath/domain/trips';
import { expect, payAtCheckout, type Backend } from '.';
import { button, group } from './charging';

export const getField = (page: Page, name: string) =>
  page.getByRole('textbox', { name, exact: true });

export const openTrips = (page: Page) => page.getByRole('tab', { name: 'Trips' }).click();

export const getStopButton = (page: Page, number: number, name: string | RegExp) =>
  group(page, `Stop ${number}`).getByRole('button', { name });

export async function pickPlace(page: Page, fieldName: string, text: string): Promise<void> {
  await getField(page, fieldName).fill(text);
  await group(page, 'Places').getByRole('button').first().click();
}

/** Returns the first plan that the server sends once `action` has begun. */
export async function capturePlan(page: Page, action: () => Promise<unknown>): Promise<TripPlan> {
  const reply = page.waitForResponse(
    async (response) =>
      response.url().endsWith('/trip.plan') &&
      response.request().method() === 'POST' &&
      'plan' in (await response.json()).result,
  );
  await action();
  return (await (await reply).json()).result.plan;
}

export const planTrip = (page: Page) => capturePlan(page, () => button(page, 'Plan trip').click());

/** From the slot picker of a stop, and back to the plan. */
export async function payForStop(page: Page): Promise<void> {
  await button(page, 'Continue').click();
  await button(page, /^Pay ₹/).click();
  await payAtCheckout(page);
  await button(page, 'Back to the trip').click();
}

export async function bookStop(page: Page, number: number): Promise<void> {
  await getStopButton(page, number, 'Book this stop').click();
  await payForStop(page);
  await expect(getStopButton(page, number, /^Booked, /)).toBeVisible();
}

export const movePhone = (page: Page, { lat, lng }: Position) =>
  page.context().setGeolocation({ latitude: lat, longitude: lng });

export function getNetwork(backend: Backend, networkId: string) {
  return backend.networks[networkId === showcase['2.2.1'].networkId ? '2.2.1' : '2.3.0'];
}

/** Has the network report every charger of a station out of order. */
export async function breakStation(backend: Backend, stationId: string): Promise<void> {
  for (const { ocpi } of await backend.list(`stations/${stationId}/connectors`)) {
    await getNetwork(backend, ocpi.networkId).setEvse(ocpi.locationId, ocpi.evseUid, 'OUTOFORDER');
  }
}
