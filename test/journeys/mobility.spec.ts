import type { Page } from '@playwright/test';
import { mobilityPolicy } from '@urjapath/domain/policy';
import { SECOND } from '@urjapath/domain/time';
import { checkpoint, expect, goOffline, goOnline, payAtCheckout, test } from '../support/journeys';
import { stationCard } from '../support/journeys/booking';
import { button, factRow, group, heading, shown } from '../support/journeys/charging';
import {
  createCrewMember,
  createPaidRequest,
  hubFleet,
  hubPosition,
  hubStation,
  openPastOrders,
} from '../support/journeys/hubs';
import { menuEntry, openMenuEntry, textbox } from '../support/journeys/shop';

const ASSIGNMENT_TIMEOUT = 15 * SECOND;
const scooter = {
  label: 'Scooter',
  body: 'two_wheeler' as const,
  connectorTypes: [],
  batteryKwh: 4,
  swapPackType: 'lfp-48v-2kwh',
  swapPackCount: 2,
};

const getRadio = (page: Page, name: string) => page.getByRole('radio', { name });

test(
  'a driver requests a charge and follows the crew that delivers it',
  { tag: ['@check-11', '@mobility'] },
  async ({ openApp, backend }) => {
    test.slow();
    const driver = await openApp({ as: await backend.driver({ vehicles: [{}] }) });
    const crew = await openApp({ as: await createCrewMember(backend), position: hubPosition });

    await test.step('the driver pays for a call-out', async () => {
      await openMenuEntry(crew, 'Crew jobs');
      await expect(heading(crew, 'No jobs waiting')).toBeVisible();
      await button(driver, 'Roadside charge or swap').click();
      await expect(button(driver, 'Continue')).toBeEnabled();
      await checkpoint(driver, 'mobility location');
      await button(driver, 'Continue').click();
      await button(driver, 'Increase Energy to add').click();
      await expect(getRadio(driver, 'A charge')).toContainText('₹30/kWh');
      await checkpoint(driver, 'mobility order');
      await textbox(driver, 'Landmark (optional)').fill('By the library gate');
      await button(driver, 'Pay ₹330').click();
      await payAtCheckout(driver);
      await expect(heading(driver, 'Finding you a crew')).toBeVisible();
      await checkpoint(driver, 'mobility requested');
    });

    await test.step('acceptance and the crew position reach the driver in 15 seconds', async () => {
      await checkpoint(crew, 'crew jobs');
      await button(crew, /Mobile charging.*6 kWh/).click();
      await button(crew, 'Accept').click();
      await Promise.all(
        [heading(driver, 'A crew has your request'), shown(driver, 'The crew is 1.1 km away')].map(
          (locator) => expect(locator).toBeVisible({ timeout: ASSIGNMENT_TIMEOUT }),
        ),
      );
      await expect(factRow(driver, 'Assigned')).toContainText(/\d:\d\d [ap]m/);
      await expect(shown(driver, 'ZZ01MV0001')).toBeVisible();
      await expect(button(driver, 'Call the crew')).toBeVisible();
      await expect(factRow(crew, 'Landmark')).toContainText('By the library gate');
      await expect(button(crew, 'Call customer')).toBeVisible();
      await checkpoint(crew, 'crew job');
    });

    await test.step('the position keeps updating after the crew leaves the job screen', async () => {
      await button(crew, 'On my way').click();
      await expect(heading(driver, 'Your crew is on the way')).toBeVisible();
      await button(crew, 'Back').click();
      await crew.context().setGeolocation({ latitude: 12.9761, longitude: 77.5946 });
      await expect(shown(driver, 'The crew is 500 m away')).toBeVisible({
        timeout: 3 * mobilityPolicy.shareEvery,
      });
      await expect(group(driver, 'Estimated time to reach you')).toContainText('2 min');
      await checkpoint(driver, 'mobility en route');
    });

    await test.step('Complete keeps the typed reading while offline', async () => {
      await button(crew, /Mobile charging.*On the way/).click();
      await button(crew, 'Arrived').click();
      await button(crew, 'Start').click();
      await button(crew, 'Complete').click();
      await expect(shown(crew, 'Enter the kWh from the meter')).toBeVisible();
      await textbox(crew, 'Energy delivered').fill('45');
      await expect(shown(crew, 'You entered 45 kWh, but the order is for 6 kWh.')).toBeVisible();
      await checkpoint(crew, 'crew reading too high');
      await textbox(crew, 'Energy delivered').fill('4.5');
      await goOffline(crew);
      await expect(shown(crew, 'Needs connection')).toBeVisible();
      await expect(button(crew, 'Complete')).toBeDisabled();
      await checkpoint(crew, 'crew complete offline');
      await goOnline(crew);
      await button(crew, 'Complete').click();
      await checkpoint(crew, 'crew complete confirmation');
      await button(crew, 'Complete and bill ₹285').click();
      await expect(heading(crew, 'Job completed')).toBeVisible();
      await checkpoint(crew, 'crew job completed');
    });

    await expect(factRow(driver, 'Final charge')).toContainText('₹285');
    await expect(factRow(driver, 'Delivered')).toContainText('4.5 kWh');
    await expect(group(driver, 'Refund')).toContainText('₹45');
    await checkpoint(driver, 'mobility receipt');
    expect(await backend.list('crewPositions')).toEqual([]);
    await backend.expectBooksToBalance();
  },
);

test(
  'a swap requested with a manual pin is refunded when no crew accepts',
  { tag: '@mobility' },
  async ({ openApp, backend }) => {
    const driver = await backend.driver({ vehicles: [scooter] });
    const page = await openApp({ as: driver, position: null });
    await button(page, 'Roadside charge or swap').click();
    await textbox(page, 'Find your town').fill('Bengaluru');
    await button(page, /^Bengaluru/)
      .first()
      .click();
    await expect(button(page, 'Continue')).toBeDisabled();
    await checkpoint(page, 'mobility without location');
    await page.getByLabel('Map of your vehicle and nearby hubs').first().click();
    await button(page, 'Continue').click();
    await button(page, 'Pay ₹370').click();
    await payAtCheckout(page);
    await expect(heading(page, 'Finding you a crew')).toBeVisible();

    await backend.advance(mobilityPolicy.acceptWithin);
    await expect(shown(page, 'No crew was free to accept your request.')).toBeVisible();
    await expect(group(page, 'Refund')).toContainText('₹370');
    await checkpoint(page, 'mobility failed');
    await button(page, 'View receipt').click();
    await expect(factRow(page, 'Final charge')).toContainText('₹0');
    await button(page, 'Done').click();
    await button(page, 'Back').click();
    await openPastOrders(page);
    await expect(button(page, /Mobile swap.*Failed/)).toContainText('₹370 back to you');
    await backend.expectBooksToBalance();
  },
);

test(
  'a request at the hub has no call-out fee and is cancelled free',
  { tag: '@mobility' },
  async ({ openApp, backend }) => {
    const page = await openApp({ as: await backend.driver({ vehicles: [{}] }) });
    await stationCard(page, hubStation.name).click();
    await expect(button(page, 'Request a charge or swap')).toBeVisible();
    await checkpoint(page, 'hub station');
    await button(page, 'Request a charge or swap').click();
    await getRadio(page, 'At the hub').click();
    await button(page, 'Continue').click();
    await button(page, 'Pay ₹150').click();
    await payAtCheckout(page);
    await expect(shown(page, `Bring your vehicle to ${hubStation.name}.`)).toBeVisible();
    await button(page, 'Cancel request').click();
    await checkpoint(page, 'mobility cancellation');
    await button(page, 'Cancel and refund ₹150').click();
    await expect(group(page, 'Refund')).toContainText('₹150');
    await backend.expectBooksToBalance();
  },
);

test(
  'crew can hand a job back, or fail it with a full refund',
  { tag: '@mobility' },
  async ({ openApp, backend }) => {
    const crewMember = await createCrewMember(backend);
    const driver = await backend.driver({ vehicles: [scooter] });
    const purchaseId = await createPaidRequest(backend, driver, { wanted: { type: 'swap' } });
    const page = await openApp({ as: crewMember, position: hubPosition });
    const offerAlert = button(page, /A new job is waiting/).first();
    await openMenuEntry(page, 'Alerts');
    await offerAlert.click();
    await button(page, 'Accept').click();
    await button(page, 'Hand back').click();
    await getRadio(page, "I can't get to the vehicle").click();
    await checkpoint(page, 'crew hand back');
    await button(page, 'Hand the job back').click();

    await offerAlert.click();
    for (const step of ['Accept', 'On my way', 'Arrived', 'Start'])
      await button(page, step).click();
    await expect(group(page, 'Packs swapped')).toContainText('2');
    await button(page, "Couldn't complete").click();
    await getRadio(page, "The connector or pack doesn't fit").click();
    await button(page, 'End the job and refund').click();
    await expect(heading(page, 'Job closed with a full refund')).toBeVisible();
    expect(await backend.read(`purchases/${purchaseId}`)).toMatchObject({ refundedPaise: 370_00 });
  },
);

test(
  'the driver stops seeing a crew that hands the job back',
  { tag: '@mobility' },
  async ({ openApp, backend }) => {
    const crewMember = await createCrewMember(backend);
    const driver = await backend.driver({ vehicles: [{}] });
    const purchaseId = await createPaidRequest(backend, driver);
    await crewMember.call('crew.accept', { purchaseId, position: hubPosition });
    const page = await openApp({ as: driver });
    await button(page, /^A crew has your request/).click();
    await expect(shown(page, 'The crew is 1.1 km away')).toBeVisible();

    await crewMember.call('crew.handBack', { purchaseId, failure: 'equipment_fault' });
    await expect(shown(page, "The first crew couldn't come")).toBeVisible();
    await expect(shown(page, 'The crew is 1.1 km away')).toBeHidden();
  },
);

test(
  'a crew member’s slips are caught or undone',
  { tag: '@mobility' },
  async ({ openApp, backend }) => {
    const crewMember = await createCrewMember(backend);
    const purchaseId = await createPaidRequest(backend, await backend.driver({ vehicles: [{}] }));
    await crewMember.call('crew.accept', { purchaseId, position: hubPosition });
    const page = await openApp({ as: crewMember, position: hubPosition });

    await test.step('signing out warns of the open job', async () => {
      await page.getByRole('tab', { name: 'Account' }).click();
      await button(page, 'Sign out').click();
      await expect(shown(page, 'A customer is waiting on your job')).toBeVisible();
      await checkpoint(page, 'crew sign out');
      await button(page, 'Open the job').click();
    });

    await test.step('a second tap on the step button is ignored', async () => {
      // Runs in the page, so the second tap follows the new label at once even under load.
      const secondTap = page.waitForFunction(() => {
        const buttons = [...document.querySelectorAll<HTMLElement>('[role=button]')];
        const arrivedButton = buttons.find(({ textContent }) => textContent === 'Arrived');
        arrivedButton?.click();
        return arrivedButton !== undefined;
      });
      await button(page, 'On my way').click();
      await secondTap;
      await expect(button(page, 'Undo “On my way”')).toBeEnabled();
      await checkpoint(page, 'crew en route');
    });

    await button(page, 'Undo “On my way”').click();
    await expect(button(page, 'On my way')).toBeVisible();
  },
);

test(
  'a driver chooses among the hubs with crew on duty',
  { tag: '@mobility' },
  async ({ openApp, backend }) => {
    const hubId = 'second-hub';
    const { operatorId, lat } = hubStation;
    await backend.db
      .doc(`stations/${hubId}`)
      .set({ ...hubStation, id: hubId, name: 'Second hub', lat: lat + 0.03 });
    await backend.db
      .doc(`hubs/${hubId}`)
      .set({ ...hubFleet, id: hubId, sharedVehicles: [], sharedIds: [] });
    const crew = await openApp({ as: await backend.staff('crew', { operatorId, hubId }) });
    const driver = await openApp({ as: await backend.driver({ vehicles: [{}] }) });
    await button(driver, 'Roadside charge or swap').click();
    await button(driver, 'Continue').click();
    await getRadio(driver, 'Second hub').click();
    await checkpoint(driver, 'mobility hub choice');

    await openMenuEntry(crew, 'Crew jobs');
    await crew.getByRole('switch', { name: 'On duty' }).click();
    await expect(shown(crew, 'Switch on to get new jobs.')).toBeVisible();
    await checkpoint(crew, 'crew off duty');

    await button(driver, 'Pay ₹300').click();
    await expect(shown(driver, 'Second hub has no crew on duty now.')).toBeVisible();
    await expect(getRadio(driver, 'Second hub')).toBeHidden();
  },
);

test('denied location blocks crew mode', { tag: '@mobility' }, async ({ openApp, backend }) => {
  const page = await openApp({ as: await createCrewMember(backend), position: null });
  await openMenuEntry(page, 'Crew jobs');
  await expect(heading(page, 'Crew mode needs your location')).toBeVisible();
  await checkpoint(page, 'crew without location');
});

test(
  'revoking the crew role closes the open job and removes the menu entry',
  { tag: '@mobility' },
  async ({ openApp, backend }) => {
    const crewMember = await createCrewMember(backend);
    const purchaseId = await createPaidRequest(backend, await backend.driver({ vehicles: [{}] }));
    await crewMember.call('crew.accept', { purchaseId, position: hubPosition });
    const page = await openApp({ as: crewMember, position: hubPosition });
    await openMenuEntry(page, 'Your current job');
    await expect(button(page, 'On my way')).toBeVisible();

    const admin = await backend.staff('admin');
    await admin.call('staff.member.revoke', {
      userId: crewMember.userId,
      role: 'crew',
      reason: 'Left the company',
    });
    await expect(menuEntry(page, 'Roadside charge or swap')).toBeVisible();
    await expect(menuEntry(page, 'Crew jobs')).toBeHidden();
  },
);

test(
  'an operator’s switches and message reach Station Detail without a restart',
  { tag: '@mobility' },
  async ({ openApp, backend }) => {
    const { operatorId } = hubStation;
    const manager = await backend.staff('operator', { operatorId });
    const page = await openApp({ preferences: { language: 'hi' } });
    await page.getByRole('button', { name: hubStation.name }).first().click();
    const callOutFee = shown(page, '₹150');
    await expect(callOutFee).toBeVisible();

    const message = { en: 'The vans are being serviced today.', hi: 'आज वैन की सर्विस हो रही है।' };
    await manager.call('staff.operator.update', {
      operatorId,
      changes: { service: { service: 'crew', on: false }, message },
      reason: 'Maintenance',
    });
    await expect(shown(page, message.hi)).toBeVisible();
    await expect(callOutFee).toBeHidden();
  },
);
