import { showcase } from '@urjapath/dev-server/sample/index';
import { SECOND } from '@urjapath/domain/time';
import { expect, payAtCheckout, showToCamera, type Backend } from '../journeys';
import { cameraPhoto } from '../journeys/shop';
import type { Tour, TourApp } from './tour';

const { code, hostedAs, stationName } = showcase['2.2.1'];

async function tourScanner(app: TourApp): Promise<void> {
  await app.openTab('Scan');
  await app.inspectScreen('Scan', app.getText('scan.hint'));
  await app.pressButton('scanner.type');
  await app.inspectScreen('Scan, typing', app.getByRole('textbox', 'scan.codeLabel'));
  await app.fillField('scan.codeLabel', 'IN*XXX*E404');
  await app.pressButton('scanner.submit');
  await app.inspectSheet('scanner/scan-problem-sheet');
  await app.closeSheet();
  showToCamera(code);
  await app.pressButton('scanner.camera.ready.action');
  await app.inspectSheet('scan/match-sheet');
  await app.pressButton('scan.chooseAmount');
}

async function tourPayment(app: TourApp): Promise<void> {
  await app.inspectScreen('ChargeAmount', app.page.getByRole('radio', { name: 'Koyal UPI' }));
  await app.getCard('Family car').click();
  await app.inspectSheet('components/vehicle-chooser');
  await app.closeSheet();
  await app.page.getByRole('radio', { name: '80%' }).click();
  await app.fillField('charge.presentLevel', '20');
  await app.inspectScreen('ChargeAmount, level', app.getText('charge.buys'));
  await app.getByRole('radio', 'charge.units.rupees.name').click();
  await app.getPayButton('₹200').click();
  await app.inspectScreen('Payment', app.getText('payment.waiting.title'));
  await app.pressButton('payment.cancel.action');
  await app.inspectSheet('payment/cancel-payment');
  await app.closeSheet();
  await payAtCheckout(app.page, 'Fail');
  await app.inspectScreen('Payment, failed', app.getText('payment.failed.title'));
  await app.pressButton('components.retry');
  await payAtCheckout(app.page);
}

async function tourSupport(app: TourApp, backend: Backend): Promise<void> {
  await app.pressButton('support.getHelp');
  await app.inspectScreen('NewTicket', app.getCard(stationName));
  await app.getCard(stationName).click();
  await app.inspectSheet('support/order-choice');
  await app.closeSheet();
  await app.fillField('support.message.label', 'The cable is damaged.');
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton('photos.library');
  await (await fileChooser).setFiles(await cameraPhoto(app.page));
  await expect(app.getButton('photos.remove', { number: 1 })).toBeVisible();
  await app.pressButton('support.send');
  await expect(app.getButton('photos.view', { number: 1 })).toBeVisible();

  const admin = await backend.staff('admin');
  const [{ id: ticketId }] = await backend.list('tickets');
  await admin.call('staff.ticket.reply', { ticketId, text: 'We have told the operator.' });
  await app.inspectScreen('Ticket', app.getText('support.next.answered'));
  await app.pressButton('photos.view', { number: 1 });
  await app.inspectSheet('photos/stored-photos');
  await app.closeSheet();
  await app.goBack();
}

async function tourHistory(app: TourApp): Promise<void> {
  await app.openTab('Orders');
  await app.inspectScreen('Orders, past', app.getRow('orders.back'));
  await app.openTab('Account');
  await app.getRow('orders.sessions.menu').click();
  await app.inspectScreen('Sessions', app.getCard(stationName));
  await app.goBack();
  await app.getRow('orders.payments.menu').click();
  await app.inspectScreen('PaymentHistory', app.getCard(stationName));
  await app.goBack();
  await app.getRow('spending.menu').click();
  await app.inspectScreen('Spending', app.getText('spending.byVehicle'));
  await app.goBack();
  await app.getRow('rewards.menu').click();
  await app.inspectScreen('Rewards', app.getCard(stationName));
  await app.goBack();
  await app.getRow('support.menu').click();
  await app.inspectScreen('Tickets', app.getRow('support.statuses.answered'));
  await app.goBack();
}

export const tourCharging: Tour = async ({ backend, launchApp }) => {
  const network = backend.networks['2.2.1'];
  const driver = await backend.driver({ vehicles: [{}, { label: 'Taxi' }] });
  const app = await launchApp({ as: driver });
  await tourScanner(app);
  await backend.setFaults(hostedAs, { startPending: true });
  await tourPayment(app);
  await expect(app.getText('session.starting.flowing')).toBeVisible();
  await backend.advance(5 * SECOND);
  await app.inspectScreen('Session, plug in', app.getButton('session.cancelStart'));
  await backend.advance(70 * SECOND);

  await expect(app.getButton('session.stop')).toBeEnabled();
  await network.deliver((await network.sessions()).at(-1)!.id, 5);
  await app.inspectScreen('Session', app.page.getByText('28%', { exact: true }));
  await app.pressButton('session.stop');
  await expect(app.getByRole('group', 'refund.title')).toBeVisible();
  await backend.settle();
  await app.inspectScreen('Receipt', app.getText('refund.succeeded.note'));
  await app.getRow('invoice.forms.tax_invoice').click();
  await app.inspectScreen('Invoice', app.getButton('invoice.share'));
  await app.goBack();
  await tourSupport(app, backend);
  await app.pressButton('receipt.done');
  await tourHistory(app);

  // Purchase redirects as soon as its document loads, so it stays open only for a missing one.
  const alerts = await backend.db.collection(`users/${driver.userId}/alerts`).get();
  await Promise.all(alerts.docs.map(({ ref }) => ref.update({ purchaseId: 'missing' })));
  await app.getRow('inbox.menu').click();
  await app.getRow('alerts.session_started').click();
  await app.inspectScreen('Purchase, error', app.getText('components.loadFailed'));
};
