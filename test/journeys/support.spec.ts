import type { Page } from '@playwright/test';
import { showcase } from '@urjapath/dev-server/sample/index';
import { cellAt } from '@urjapath/domain/bookings';
import { HOUR } from '@urjapath/domain/time';
import type { TestUser } from '../support/callers';
import { checkpoint, expect, goOffline, goOnline, payAtCheckout, test } from '../support/journeys';
import { button, enterCode, openCodeField, shown } from '../support/journeys/charging';
import { signInWithToken } from '../support/journeys/phone';
import { attach, cameraPhoto, jpegFile, openMenuEntry, textbox } from '../support/journeys/shop';
import { HOME, TINY_JPEG } from '../support/photos';

const MESSAGE = 'The gun is stuck <b>fast';

test(
  'a guest reads help offline, writes about a charge, and keeps the thread on signing in',
  { tag: '@support' },
  async ({ openApp, backend }) => {
    test.slow();
    await backend.db.doc('settings/platform').update({ helpline: '1800 000 0000' });
    const admin = await backend.staff('admin');
    const page = await openApp();

    await test.step('help is searched without a connection', async () => {
      await openMenuEntry(page, 'Help');
      await expect(button(page, /Call the helpline/)).toBeVisible();
      await checkpoint(page, 'help');
      await goOffline(page);
      await page
        .getByRole('button', { expanded: false })
        .evaluateAll((questions) => questions.forEach((one) => (one as HTMLElement).click()));
      await expect(shown(page, /After that we keep 50%/)).toBeVisible();
      await expect(shown(page, /\{\{|undefined|NaN/)).toHaveCount(0);
      await expect(shown(page, 'grievances@urjapath.example')).toBeVisible();
      await textbox(page, 'Search help').fill('mony debited');
      await expect(shown(page, /^Don't pay again\. We keep checking/)).toBeVisible();
      await checkpoint(page, 'help search offline');
      await goOnline(page);
      await button(page, 'Back').click();
    });

    await test.step('Get help on a charge fills the form in', async () => {
      await openCodeField(page);
      await enterCode(page, showcase['2.2.1'].code);
      await button(page, 'Pay ₹200').click();
      await payAtCheckout(page);
      await expect(button(page, 'Stop charging')).toBeEnabled();
      await button(page, 'Get help').click();
      await expect(button(page, new RegExp(showcase['2.2.1'].stationName))).toBeVisible();
      await expect(page.getByRole('checkbox', { name: 'Charging' })).toBeChecked();
    });

    await test.step('a bad attachment is refused, and the message is kept', async () => {
      await textbox(page, 'What happened?').fill(MESSAGE);
      await attach(page, {
        name: 'bill.pdf',
        mimeType: 'application/pdf',
        buffer: Buffer.from('%PDF'),
      });
      await expect(shown(page, /isn't a photo we can read/)).toBeVisible();
      await attach(page, jpegFile(Buffer.concat([TINY_JPEG], 25 * 1024 * 1024 + 1)));
      await expect(shown(page, /That photo is too large/)).toBeVisible();
      await attach(page, await cameraPhoto(page), jpegFile(Buffer.from('Only named like a photo')));
      await expect(shown(page, /isn't a photo we can read/)).toBeVisible();
      await attach(page, ...[TINY_JPEG, TINY_JPEG, TINY_JPEG].map(jpegFile));
      await expect(shown(page, /Only 3 photos fit/)).toBeVisible();
      await expect(textbox(page, 'What happened?')).toHaveValue(MESSAGE);
      await checkpoint(page, 'new ticket');
    });

    await test.step('sending again after a lost reply makes one ticket', async () => {
      let sent: string[] = [];
      await page.route(
        '**/ticket.open',
        async (route) => {
          sent = route.request().postDataJSON().input.photos;
          await route.fetch();
          await route.abort();
        },
        { times: 1 },
      );
      await button(page, 'Send to support').click();
      await expect(shown(page, /We didn't get a reply/)).toBeVisible();
      expect(sent.map((photo) => Buffer.from(photo, 'base64').includes(HOME))).toEqual([
        false,
        false,
        false,
      ]);
      await button(page, 'Send to support').click();
      await expect(button(page, 'View photo 1').locator('img')).toHaveJSProperty(
        'naturalWidth',
        1280,
      );
      expect(await backend.list('tickets')).toHaveLength(1);
      expect(await backend.list('photos')).toHaveLength(3);
    });

    const [{ id: ticketId }] = await backend.list('tickets');
    await admin.call('staff.ticket.reply', {
      ticketId,
      text: 'Please unlock the car with its key.',
    });
    await expect(shown(page, 'Please unlock the car with its key.')).toBeVisible();
    await textbox(page, 'Your reply').fill('That worked');
    await button(page, 'Send reply').click();
    await expect(textbox(page, 'Your reply')).toHaveValue('');
    await expect(shown(page, 'That worked')).toBeVisible();
    await checkpoint(page, 'ticket thread');
    await button(page, 'Back').click();
    await expect(button(page, 'Stop charging')).toBeVisible();
    await button(page, 'Back').click();

    const { userId } = await backend.driver();
    await signInWithToken(page, await backend.auth.createCustomToken(userId));
    await expect.poll(async () => (await backend.read(`tickets/${ticketId}`)).userId).toBe(userId);
    await openMenuEntry(page, 'Support tickets');
    await expect(button(page, /That worked/)).toBeVisible();
    await checkpoint(page, 'tickets');
    await button(page, /That worked/).click();
    await expect(shown(page, MESSAGE)).toBeVisible();
    await button(page, 'Mark as solved').click();
    await expect(shown(page, /This ticket is closed/)).toBeVisible();
  },
);

test(
  'Get help on a booking fills in its order and category',
  { tag: '@support' },
  async ({ openApp, backend }) => {
    const { stationId, connectorId, stationName } = showcase['2.2.1'];
    const driver = await backend.driver({ vehicles: [{}] });
    const { payment } = await driver.call('booking.buy', {
      stationId,
      vehicleId: 'vehicle-1',
      wanted: { type: 'charge', connectorId },
      slotStart: cellAt(await backend.now()) + 3 * HOUR,
      slotMinutes: 30,
      pay: { providerId: 'koyal' },
    });
    await backend.upi.pay(payment!.id);
    await backend.settle();
    const page = await openApp({ as: driver });
    await page.getByRole('tab', { name: 'Orders' }).click();
    await button(page, new RegExp(stationName)).click();

    await button(page, 'Get help').click();

    await expect(page.getByRole('checkbox', { name: 'Bookings' })).toBeChecked();
    await expect(button(page, new RegExp(stationName))).toBeVisible();
  },
);

test.describe('a reply', { tag: '@support' }, () => {
  async function createDriverWithTicket(backend: { driver(): Promise<TestUser> }) {
    const driver = await backend.driver();
    await driver.call('ticket.open', { category: 'other', text: 'My first message' });
    return driver;
  }

  async function openTicket(page: Page) {
    await openMenuEntry(page, 'Support tickets');
    await button(page, /My first message/).click();
  }

  test('keeps text that is typed while it is sent', async ({ openApp, backend }) => {
    const page = await openApp({ as: await createDriverWithTicket(backend) });
    await openTicket(page);
    await page.route('**/ticket.reply', async (route) => {
      await textbox(page, 'Your reply').fill('It worked. One more thing');
      await route.fallback();
    });

    await textbox(page, 'Your reply').fill('It worked.');
    await button(page, 'Send reply').click();

    await expect(textbox(page, 'Your reply')).toHaveValue('One more thing');
  });

  test('puts a transparent PNG on white', async ({ openApp, backend }) => {
    const page = await openApp({ as: await createDriverWithTicket(backend) });
    await openTicket(page);
    const dataUrl = await page.evaluate(() => document.createElement('canvas').toDataURL());
    const buffer = Buffer.from(dataUrl.split(',')[1]!, 'base64');

    await attach(page, { name: 'clear.png', mimeType: 'image/png', buffer });

    const pixel = await button(page, 'Remove photo 1')
      .locator('img')
      .evaluate(async (image: HTMLImageElement) => {
        await image.decode();
        const context = document.createElement('canvas').getContext('2d')!;
        context.drawImage(image, 0, 0);
        return [...context.getImageData(0, 0, 1, 1).data];
      });
    expect(pixel).toEqual([255, 255, 255, 255]);
  });
});
