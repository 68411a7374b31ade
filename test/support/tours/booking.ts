import { showcase } from '@urjapath/dev-server/sample/index';
import { bayIds } from '@urjapath/dev-server/sample/locations';
import { sampleCabinets } from '@urjapath/dev-server/stand-ins/cabinets';
import { vehiclePresets } from '@urjapath/domain/vehicles';
import { payAtCheckout } from '../journeys';
import type { Tour } from './tour';

const plaza = showcase['2.2.1'];
const cabinet = sampleCabinets[0]!;
const scooter = vehiclePresets.find(({ label }) => label === '48 V swap scooter')!;
const FUEL_STATION_NAME = 'Palash Fuels Residency Road';

export const tourBooking: Tour = async ({ backend, launchApp }) => {
  await backend.advanceTo('08:06', { jobs: true });
  const driver = await backend.driver({ vehicles: [{}] });
  const app = await launchApp({ as: driver });
  await app.getCard(plaza.stationName).click();
  await app.inspectScreen('Station', app.getButton('booking.actions.book'));
  await app.pressButton('booking.actions.book');
  await app.inspectScreen('SlotPicker', app.getText('booking.policy.title'));
  await app.getCard('Bay 1').click();
  await app.inspectSheet('booking/service-choice');
  await app.closeSheet();
  await app.pressButton('booking.picker.continue');
  await app.inspectScreen('ConfirmBooking', app.getPayButton('₹590'));
  await app.getPayButton('₹590').click();
  await payAtCheckout(app.page);
  await app.inspectScreen('Booked', app.getText('booking.steps.title'));

  await app.pressButton('booking.booked.home');
  await app.openTab('Orders');
  await app.inspectScreen('Orders', app.getText('orders.next.title'));
  await app.getCard(plaza.stationName).click();
  await app.inspectScreen('Booking', app.getButton('booking.move.action'));
  await app.pressButton('booking.move.action');
  await app.inspectScreen('MoveBooking', app.getButton('booking.picker.moreTimes'));
  await app.goBack();
  await app.pressButton('booking.cancel.action');
  await app.inspectSheet('booking/cancel-sheet');
  await app.closeSheet();

  await app.pressButton('booking.actions.scan');
  await app.pressButton('scanner.type');
  await app.fillField('scan.codeLabel', bayIds(plaza.sketches[0]!, 2).code);
  await app.pressButton('scanner.submit');
  await app.inspectSheet('booking/bay-change-sheet');
  await app.closeSheet();
  await app.pressButton('booking.actions.checkIn');
  await backend.networks['2.2.1'].setEvse(plaza.locationId, plaza.evseUid, 'CHARGING');
  await app.inspectScreen('Booking, checked in', app.getText('booking.countdown.starts'));
  await app.pressButton('booking.actions.start');
  await app.inspectSheet('booking/start-footer');
  await app.closeSheet();

  await backend.networks['2.2.1'].setEvse(plaza.locationId, plaza.evseUid, 'OUTOFORDER');
  await app.getText('booking.troubles.broken').scrollIntoViewIfNeeded();
  await app.inspectScreen('Booking, broken charger', app.getText('alternatives.title'));

  const [{ id: purchaseId, quote }] = await backend.list('bookings');
  await driver.call('booking.cancel', { purchaseId, refundPaise: quote.totalPaise });
  await app.pressButton('booking.actions.again');
  await app.inspectScreen('BookAgain', app.getPayButton('₹590'));
};

export const tourSwapAndFuel: Tour = async ({ backend, launchApp }) => {
  await backend.advanceTo('09:50', { jobs: true });
  const driver = await backend.driver({
    vehicles: [scooter, { label: 'Taxi', kind: 'cng', connectorTypes: [], batteryKwh: null }],
  });
  const app = await launchApp({ as: driver });
  await app.getCard(cabinet.name).click();
  await app.inspectScreen('Station, swap', app.getButton('swap.now'));
  await app.pressButton('swap.now');
  await app.getPayButton('₹90').click();
  await payAtCheckout(app.page);
  await app.pressButton('swap.scan.action');
  await app.inspectScreen('CabinetScan', app.getText('swap.scan.hint'));
  await app.pressButton('scanner.type');
  await app.fillField('swap.scan.codeLabel', cabinet.code);
  await app.pressButton('scanner.submit');
  await app.inspectSheet('swap/cabinet-scan-screen');
  await app.pressButton('swap.scan.open');
  await app.inspectScreen('Booking, swapped', app.getByRole('group', 'swap.newPack'));
  await app.goBack();

  await app.getByRole('radio', 'modes.fuel').click();
  await app.inspectScreen('Map, fuel', app.getCard(FUEL_STATION_NAME));
  await app.getCard(FUEL_STATION_NAME).click();
  await app.inspectScreen('Station, fuel', app.getButton('booking.actions.book'));
  await app.pressButton('booking.actions.book');
  await app.inspectScreen('SlotPicker, fuel', app.getText('booking.policy.title'));
  await app.goBack();
  await app.pressButton('fill.now');
  await app.inspectScreen('FillNow', app.getPayButton('₹500'));
};
