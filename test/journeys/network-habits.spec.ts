import type { Page } from '@playwright/test';
import { locationFrom } from '@urjapath/dev-server/sample/locations';
import { showcase } from '@urjapath/dev-server/sample/showcase';
import type { TariffName } from '@urjapath/dev-server/sample/tariffs';
import { MINUTE, SECOND } from '@urjapath/domain/time';
import {
  checkoutOf,
  checkpoint,
  expect,
  payAtCheckout,
  relaunch,
  test,
  type Backend,
} from '../support/journeys';
import {
  button,
  deliver,
  enterCode,
  factRow,
  group,
  heading,
  openCodeField,
  shown,
} from '../support/journeys/charging';

const charger = showcase['2.2.1'];

async function scanCharger(page: Page, code = charger.code): Promise<void> {
  await openCodeField(page);
  await enterCode(page, code);
}

/** The app learns the server's time at launch. */
async function advanceAndReopen(page: Page, backend: Backend, duration: number): Promise<void> {
  await relaunch(page, () => backend.advance(duration));
  await button(page, /Charging now/).click();
}

async function setTariff(backend: Backend, tariff: TariffName): Promise<void> {
  const sketch = charger.sketches[0]!;
  const bays = sketch.bays.map((bay) => ({ ...bay, tariff }));
  await backend.networks['2.2.1'].putLocation(locationFrom({ ...sketch, bays }));
}

test(
  'a network that starts slowly, reports rarely and never pushes charges to the receipt',
  { tag: '@slow-network' },
  async ({ openApp, backend }) => {
    const { code, hostedAs } = showcase['2.3.0'];
    const network = backend.networks['2.3.0'];
    await backend.setFaults(hostedAs, { dropPushes: true, startPending: true, totalsOnly: true });
    const page = await openApp();
    await scanCharger(page, code);
    await button(page, 'Pay ₹200').click();
    await payAtCheckout(page);
    await expect(shown(page, '₹200 paid')).toBeVisible();
    await backend.advance(6 * SECOND);
    await expect(heading(page, 'Plug in now')).toBeVisible();
    await expect(button(page, 'Cancel')).toBeEnabled();
    await checkpoint(page, 'session waiting for the plug');

    await backend.advance(70 * SECOND);
    await expect(button(page, 'Stop charging')).toBeEnabled();
    await advanceAndReopen(page, backend, 4 * MINUTE);
    await expect(shown(page, /Energy and cost are estimates/)).toBeVisible();
    await expect(shown(page, /of ₹200 prepaid used/)).toBeVisible();
    await expect(shown(page, 'The charger has stopped reporting')).toBeHidden();
    await checkpoint(page, 'session estimated');

    await deliver(page, network, 2);
    await backend.advance(30 * SECOND);
    await expect(group(page, 'Cost so far')).toContainText('₹47.20');
    await deliver(page, network, 6.5);
    await backend.advance(2 * MINUTE);
    await backend.advance(6 * SECOND);
    await expect(factRow(page, 'Final charge')).toContainText('₹200');
    await backend.expectBooksToBalance();
  },
);

test(
  'a driver charges to a battery level, and is alerted before the end',
  { tag: '@charge-to-level' },
  async ({ openApp, backend }) => {
    const network = backend.networks['2.2.1'];
    const driver = await backend.driver({ vehicles: [{ batteryKwh: 60 }] });
    const page = await openApp({ as: driver });
    await scanCharger(page);
    await page.getByRole('radio', { name: 'To 80%' }).click();
    await expect(shown(page, "Fill in your battery's details first.")).toBeVisible();
    const presentLevel = page.getByRole('textbox', { name: 'Battery level now' });
    await presentLevel.fill('85');
    await expect(page.getByRole('alert')).toContainText('Choose a level above');
    await presentLevel.fill('20%');
    await checkpoint(page, 'charge amount to a level');
    await button(page, /^Pay ₹/).click();
    await payAtCheckout(page);

    await expect(button(page, 'Stop charging')).toBeEnabled();
    await advanceAndReopen(page, backend, 10 * MINUTE);
    await deliver(page, network, 12);
    await expect(shown(page, /^40%$/)).toBeVisible();
    await expect(shown(page, 'Charging to 80%')).toBeVisible();
    await expect(shown(page, /About 2\d min left/)).toBeVisible();
    await checkpoint(page, 'session to a level');

    await deliver(page, network, 21);
    const alerts = await backend.list(`users/${driver.userId}/alerts`);
    expect(alerts.map(({ code }) => code)).toContain('session_ending');
    await deliver(page, network, 3);
    await expect(factRow(page, 'Ended')).toContainText('Your target was reached');
    await expect(factRow(page, 'Final charge')).toContainText('₹849.60');
  },
);

test(
  'a driver who plugged in first can pay, rescan to reach the session, and see the idle fee',
  { tag: '@scan' },
  async ({ openApp, backend }) => {
    const network = backend.networks['2.2.1'];
    await setTariff(backend, 'IDLE-FEE');
    await backend.setFaults(charger.hostedAs, { busyWhenPlugged: true });
    await network.plugIn(charger.locationId, charger.evseUid);
    const page = await openApp();
    await scanCharger(page);
    await expect(button(page, 'Pay ₹200')).toBeDisabled();
    await page.getByRole('checkbox', { name: 'My vehicle is plugged into Bay 1' }).click();
    await checkpoint(page, 'charge amount when plugged in');
    await button(page, 'Pay ₹200').click();
    await payAtCheckout(page);

    await deliver(page, network, 1);
    await network.idle((await network.sessions()).at(-1)!.id);
    await backend.advance(4.5 * MINUTE);
    await button(page, 'Back').click();
    await scanCharger(page);
    await expect(shown(page, 'Idle fee so far: ₹11.80')).toBeVisible();
    await expect(shown(page, /₹2\.36 a minute/)).toBeVisible();
    await checkpoint(page, 'session with an idle fee');
  },
);

test(
  'a free charger takes a deposit, and a late payment asks before it starts',
  { tag: '@scan' },
  async ({ openApp, backend }) => {
    await setTariff(backend, 'FREE');
    const page = await openApp();
    await scanCharger(page);
    await expect(shown(page, /The ₹50 is only a deposit/)).toBeVisible();
    await checkpoint(page, 'charge amount when free');
    await page.getByRole('radio', { name: 'By kWh' }).click();
    await button(page, 'Pay ₹50').click();
    await checkoutOf(page);
    await backend.advance(4 * MINUTE);
    await payAtCheckout(page);
    await expect(heading(page, 'Ready to charge?')).toBeVisible();
    await checkpoint(page, 'session awaiting confirmation');

    await button(page, 'Start charging').click();
    await deliver(page, backend.networks['2.2.1'], 10);
    await expect(group(page, 'Refund')).toContainText('₹50');
    await backend.expectBooksToBalance();
  },
);
