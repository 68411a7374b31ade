import { readFileSync } from 'node:fs';
import { MINUTE, SECOND } from '@urjapath/domain/time';
import { planFromFeed } from '../../dev/server/src/network';
import { locationFrom } from '../../dev/server/src/sample/locations';
import { showcase } from '../../dev/server/src/sample/showcase';
import { realData } from '../support/data';
import {
  checkoutOf,
  checkpoint,
  expect,
  goOffline,
  payAtCheckout,
  relaunch,
  showToCamera,
  test,
  type Backend,
} from '../support/journeys';
import {
  button,
  deliver,
  enterCode,
  factRow,
  heading,
  group,
  openCodeField,
  shown,
  stopAndExpectReceipt,
} from '../support/journeys/charging';

const charger = showcase['2.2.1'];

async function purchasesAt(backend: Backend, stationId: string) {
  const found = await backend.db.collection('purchases').where('stationId', '==', stationId).get();
  return found.docs.map((doc) => doc.data());
}

test(
  'with the camera denied, a pasted code opens the amount screen',
  { tag: '@check-05' },
  async ({ openApp, backend }) => {
    const broken = charger.spares[0]!;
    await backend.networks['2.2.1'].setEvse(broken.locationId, broken.evseUid, 'OUTOFORDER');
    const page = await openApp({ permissions: ['clipboard-read', 'clipboard-write'] });
    await page.getByRole('tab', { name: 'Scan' }).click();
    const field = page.getByRole('textbox', { name: 'Charger code' });
    await expect(heading(page, 'Camera access is off')).toBeVisible();
    await expect(field).toBeVisible();
    await expect(button(page, /NFC/)).toBeHidden();
    await checkpoint(page, 'scan without a camera');

    for (const [code, problem] of [
      ['IN*XXX*E404', "This charger isn't registered"],
      ['upi://pay?pa=someone@bank&am=200', 'That is a UPI payment sticker'],
      [broken.code, 'This charger is out of order'],
    ] as const) {
      await enterCode(page, code);
      await expect(page.getByRole('dialog')).toContainText(problem);
      await button(page, 'Close').click();
      await expect(field).toHaveValue(code);
    }

    await page.evaluate(
      (text) => navigator.clipboard.writeText(text),
      ` ${charger.code.toLowerCase()}\n`,
    );
    await button(page, 'Paste').click();
    await expect(heading(page, 'Choose amount')).toBeVisible();
    await expect(shown(page, '₹20 + GST = ₹23.60/kWh')).toBeVisible();
    await expect(shown(page, '8.47 kWh')).toBeVisible();
    await expect(button(page, 'Pay ₹200')).toBeEnabled();
    await checkpoint(page, 'charge amount');

    const amount = page.getByRole('textbox', { name: 'Amount to prepay' });
    await amount.fill('49');
    await expect(page.getByRole('alert')).toContainText('between ₹50 and ₹5,000');
    await expect(button(page, 'Pay')).toBeDisabled();
    await amount.fill('Rs. 1,000/-');
    await expect(button(page, 'Pay ₹1,000')).toBeEnabled();
    await page.getByRole('radio', { name: 'By kWh' }).click();
    await page.getByRole('checkbox', { name: '5 kWh' }).click();
    await expect(button(page, 'Pay ₹118')).toBeEnabled();

    await goOffline(page);
    await expect(shown(page, 'Needs connection')).toBeVisible();
    await expect(button(page, 'Pay ₹118')).toBeDisabled();
  },
);

test(
  '₹200 prepaid and 5 kWh give a ₹118 receipt and ₹82 back',
  { tag: '@check-06' },
  async ({ openApp, backend }, testInfo) => {
    await backend.setFaults('upi', { holdRefunds: true });
    const page = await openApp();
    await openCodeField(page);
    await enterCode(page, charger.code);
    await button(page, 'Pay ₹200').click();
    await expect(heading(page, 'Waiting for your payment')).toBeVisible();
    await checkpoint(page, 'payment waiting');
    await payAtCheckout(page);

    await deliver(page, backend.networks['2.2.1'], 5);
    await expect(group(page, 'Energy')).toContainText('5 kWh');
    await expect(group(page, 'Prepaid left')).toContainText('₹82');
    await stopAndExpectReceipt(page);
    await expect(factRow(page, 'Energy')).toContainText('₹100');
    await expect(factRow(page, 'GST 18%')).toContainText('₹18');
    await expect(page.getByTestId('bill-total')).toContainText('₹118');
    await expect(group(page, 'Refund')).toContainText('Refund started');
    await checkpoint(page, 'receipt');

    await backend.setFaults('upi', { holdRefunds: false });
    await backend.expectBooksToBalance();
    await expect(group(page, 'Refund')).toContainText(/Refunded.*Bank reference/);

    const [download] = await Promise.all([
      page.waitForEvent('download'),
      button(page, 'Save or share').click(),
    ]);
    const picture = testInfo.outputPath('receipt.png');
    await download.saveAs(picture);
    expect(readFileSync(picture).toString('latin1', 1, 4)).toBe('PNG');

    await relaunch(page, () => goOffline(page));
    await page.getByRole('tab', { name: 'Orders' }).click();
    await page.getByRole('radio', { name: /Past/ }).click();
    await button(page, new RegExp(charger.stationName)).click();
    await expect(factRow(page, 'Final charge')).toContainText('₹118');
  },
);

test(
  'a charger that stays silent for 60 seconds fails, and all is refunded',
  { tag: '@check-07' },
  async ({ openApp, backend }) => {
    await backend.setFaults(charger.hostedAs, { neverStart: true });
    const page = await openApp();
    await openCodeField(page);
    await enterCode(page, charger.code);
    await button(page, 'Pay ₹200').click();
    await payAtCheckout(page);
    await expect(heading(page, 'Starting the charger')).toBeVisible();
    await checkpoint(page, 'session starting');

    await backend.advance(60 * SECOND);
    await expect(heading(page, 'Charging failed to start')).toBeVisible();
    await expect(shown(page, "The charger didn't answer in time.")).toBeVisible();
    await expect(group(page, 'Refund')).toContainText('₹200');
    await checkpoint(page, 'session failed');
    await backend.expectBooksToBalance();
  },
);

test(
  'a QR code seen by the camera is looked up once, and charges in two taps',
  { tag: '@scan' },
  async ({ openApp, backend }) => {
    await backend.db.doc(`operators/${charger.operatorId}`).update({ helpline: '1800 000 0000' });
    const page = await openApp();
    const lookUps: string[] = [];
    page.on('request', (request) => {
      if (request.method() === 'POST' && request.url().endsWith('/charge.lookUp'))
        lookUps.push(request.postDataJSON().input.code);
    });
    await page.getByRole('tab', { name: 'Scan' }).click();
    await expect(button(page, 'Turn the torch on')).toBeVisible();
    await checkpoint(page, 'scan');

    // The camera reads the shown code when it opens.
    await button(page, 'Paste or type the code').click();
    showToCamera(charger.code);
    await button(page, 'Use the camera').click();
    await expect(page.getByRole('dialog')).toContainText(charger.stationName);
    await checkpoint(page, 'charger found');

    const taps = await page.evaluateHandle(() => {
      const seen = { count: 0 };
      addEventListener('pointerdown', () => (seen.count += 1), true);
      return seen;
    });
    await button(page, 'Choose amount').click();
    await button(page, 'Pay ₹200').click();
    await payAtCheckout(page);
    await deliver(page, backend.networks['2.2.1'], 1);
    expect(await taps.jsonValue()).toEqual({ count: 2 });
    expect(lookUps).toEqual([charger.code]);
    await expect(group(page, 'Cost so far')).toContainText('₹23.60');
    await checkpoint(page, 'session');

    await button(page, 'Back').click();
    await expect(button(page, /Charging now/)).toContainText('1 kWh');
    await checkpoint(page, 'charging now');
    await button(page, /Charging now/).click();

    // Two readings measure the meter's interval.
    await backend.advance(30 * SECOND);
    await backend.advance(30 * SECOND);
    await backend.setFaults(charger.hostedAs, { silentMeter: true, ignoreStop: true });
    await backend.advance(3 * MINUTE);
    await relaunch(page);
    await button(page, /Charging now/).click();
    await expect(shown(page, 'The charger has stopped reporting')).toBeVisible();
    await expect(shown(page, /Last reading \d+ min ago/)).toBeVisible();
    await expect(button(page, 'Call the helpline: 1800 000 0000')).toBeVisible();
    await checkpoint(page, 'session silent');

    await button(page, 'Stop charging').click();
    await expect(button(page, 'Stopping the charger')).toBeDisabled();
    await backend.advance(30 * MINUTE);
    await expect(factRow(page, 'Final charge')).toContainText('₹23.60');
    await button(page, 'Done').click();
    await expect(page.getByRole('tab', { name: 'Map' })).toBeVisible();
    await expect(button(page, /Charging now|Stopping/)).toBeHidden();
  },
);

test(
  'a purchase survives the app being killed, before the reply and mid-payment',
  { tag: '@scan' },
  async ({ openApp, backend }) => {
    const page = await openApp();
    await openCodeField(page);
    await enterCode(page, charger.code);
    await page.route('**/charge.buy', async (route) => {
      await route.fetch();
      await route.abort();
    });
    await button(page, 'Pay ₹200').click();
    await expect(shown(page, "Checking. Don't pay again")).toBeVisible();

    await relaunch(page, () => page.unrouteAll({ behavior: 'ignoreErrors' }));
    await button(page, 'Open the payment page').click();
    await checkoutOf(page);
    await relaunch(page, () => payAtCheckout(page));

    await deliver(page, backend.networks['2.2.1'], 5);
    await stopAndExpectReceipt(page);
    expect(await purchasesAt(backend, charger.stationId)).toMatchObject([
      { paidPaise: 200_00, paymentIds: [expect.any(String)] },
    ]);
    await backend.expectBooksToBalance();
  },
);

test(
  'a driver cancels a pending payment, then retries a failed one elsewhere',
  { tag: '@scan' },
  async ({ openApp, backend }) => {
    const page = await openApp({ as: await backend.driver() });
    await openCodeField(page);
    await enterCode(page, charger.code);
    await button(page, 'Pay ₹200').click();
    await payAtCheckout(page, 'Leave pending');
    await expect(heading(page, "Checking. Don't pay again")).toBeVisible();
    await button(page, 'Cancel order').click();
    await checkpoint(page, 'cancel payment');
    await button(page, 'Yes, cancel it').click();
    await expect(heading(page, 'Order cancelled')).toBeVisible();
    await button(page, 'Start again').click();

    await button(page, 'Pay ₹200').click();
    await payAtCheckout(page, 'Fail');
    await expect(heading(page, 'Payment failed')).toBeVisible();
    await checkpoint(page, 'payment failed');
    await page.getByRole('radio', { name: /Saras Pay/ }).click();
    const phone = page.getByRole('textbox', { name: 'Mobile number' });
    await phone.fill('12345');
    await button(page, 'Try again').click();
    await expect(page.getByRole('alert')).toContainText('10-digit');
    await phone.fill('098765 43210');
    await button(page, 'Try again').click();
    await payAtCheckout(page);

    await expect(button(page, 'Stop charging')).toBeVisible();
    await button(page, 'Back').click();
    await button(page, /Charging now/).click();
    await deliver(page, backend.networks['2.2.1'], 5);
    await stopAndExpectReceipt(page);
    await expect(factRow(page, 'You paid')).toContainText(/Saras Pay.*₹200/);
    await backend.expectBooksToBalance();

    await button(page, 'Done').click();
    await openCodeField(page);
    await enterCode(page, charger.code);
    await expect(page.getByRole('radio', { name: /Saras Pay/ })).toBeChecked();
  },
);

test(
  'a charger with two guns asks which, and an unpaid order expires',
  { tag: '@scan' },
  async ({ openApp, backend }) => {
    const location = locationFrom(charger.sketches[0]!);
    const { connectors } = location.evses![0]!;
    connectors.push({ ...connectors[0]!, id: '2' });
    await backend.networks['2.2.1'].putLocation(location);

    showToCamera(charger.code);
    const page = await openApp();
    await page.getByRole('tab', { name: 'Scan' }).click();
    await expect(heading(page, 'Which gun are you using?')).toBeVisible();
    await expect(button(page, 'Choose amount')).toBeDisabled();
    await page.getByRole('radio', { name: /Bay 1 #2/ }).click();
    await checkpoint(page, 'which gun');
    await button(page, 'Choose amount').click();
    await expect(shown(page, /Bay 1 #2/)).toBeVisible();
    await button(page, 'Pay ₹200').click();
    await checkoutOf(page);

    await backend.advance(10 * MINUTE);
    await expect(heading(page, 'The time to pay has expired')).toBeVisible();
    await checkpoint(page, 'payment expired');
  },
);

test(
  'a guest charges at an EVSE from the last page of a recorded feed',
  { tag: '@real-feed' },
  async ({ openApp, backend }) => {
    const file = realData('ocpi/feeds/otopriz.json');
    test.skip(!file, 'Needs URJAPATH_DATA');
    const plan = planFromFeed(
      { id: 'recorded', name: 'Recorded', version: '2.2.1', partyId: 'REC', pageSize: 100 },
      JSON.parse(readFileSync(file!, 'utf8')),
    );
    const countStations = async () =>
      (await backend.db.collection('stations').count().get()).data().count;
    const before = await countStations();
    await backend.addNetwork(plan);
    expect((await countStations()) - before).toBe(500);

    const location = plan.locations.at(-1) as any;
    showToCamera(location.evses[0].evse_id);
    const page = await openApp();
    await page.getByRole('tab', { name: 'Scan' }).click();
    await expect(page.getByRole('dialog')).toContainText(location.name);
    await button(page, 'Choose amount').click();
    await button(page, 'Pay ₹200').click();
    await payAtCheckout(page);
    await deliver(page, backend.network(plan.id), 5);
    await stopAndExpectReceipt(page);
    await expect(shown(page, location.name)).toBeVisible();
    await backend.expectBooksToBalance();
  },
);
