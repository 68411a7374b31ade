import { showcase, staffedShowcase } from '@urjapath/dev-server/sample/index';
import { MINUTE } from '@urjapath/domain/time';
import { expect, payAtCheckout } from '../journeys';
import { setPlazaStatus } from '../journeys/waiting';
import type { Tour } from './tour';

const FUEL_STATION_NAME = 'Palash Fuels Residency Road';

export const tourWaiting: Tour = async ({ backend, launchApp }) => {
  const stationId = staffedShowcase.fuel;
  const driver = await backend.driver({
    vehicles: [{ label: 'Taxi', kind: 'cng', connectorTypes: [], batteryKwh: null }],
  });
  const app = await launchApp({ as: driver });
  await app.getCard(showcase['2.2.1'].stationName).click();
  await setPlazaStatus(backend, 'CHARGING');
  await app.getText('outlook.peak').waitFor();
  await app.getButton('watch.actions.charger').scrollIntoViewIfNeeded();
  await app.inspectScreen('Station, busy', app.getButton('watch.actions.charger'));
  await app.pressButton('watch.actions.charger');
  await app.getButton('watch.cancel').scrollIntoViewIfNeeded();
  await app.inspectScreen('Station, watched', app.getButton('watch.cancel'));
  await app.goBack();

  await app.getByRole('radio', 'modes.fuel').click();
  await app.getCard(FUEL_STATION_NAME).click();
  await app.pressButton('fill.now');
  await app.getPayButton('₹500').click();
  await payAtCheckout(app.page);
  await app.getByRole('heading', 'booking.title').waitFor();
  const [{ id: purchaseId, code }] = await backend.list('bookings');
  const attendant = await backend.staff('attendant', { stationIds: [stationId] });
  await attendant.call('staff.booking.redeem', { stationId, code });
  await attendant.call('staff.booking.recordFill', { purchaseId, finalPaise: 500_00 });

  await app.getByRole('checkbox', 'amenities.lighting').click();
  await app.pressButton('tags.send');
  await app.inspectScreen('Booking, tagged', app.getText('tags.thanks'));
  await app.pressButton('queue.report.action');
  await app.getByRole('radio', 'queue.wait', { minutes: 20 }).click();
  await app.getText('queue.report.thanks').waitFor();
  await app.inspectSheet('station/queue-report-button');
  await app.getByRole('radio', 'queue.pressure.low').click();
  await expect(app.getByRole('radio', 'queue.pressure.low')).toBeChecked();
  await app.closeSheet();

  await backend.advance(MINUTE, { jobs: true });
  await app.goBack();
  await app.inspectScreen('Map, queue', app.getText('queue.sources.driver'));
  await app.getCard(FUEL_STATION_NAME).click();
  await app.getButton('queue.report.action', { fuel: 'CNG' }).scrollIntoViewIfNeeded();
  await app.inspectScreen('Station, queue', app.getText('tags.fromDrivers'));
};

export const tourWithoutLocation: Tour = async ({ launchApp }) => {
  const app = await launchApp({ position: null });
  await app.pressButton('map.locate');
  await app.getText('map.notLocated').waitFor();
  await app.getText('map.notLocated').waitFor({ state: 'hidden' });
  await app.inspectScreen('Map, without location', app.getText('map.wide.denied'));
  await app.page.getByRole('searchbox').fill('Delhi');
  await app.inspectScreen(
    'Map, city search',
    app.page.getByRole('button', { name: /Delhi/ }).first(),
  );
  await expect(app.getText('map.wide.denied')).toBeHidden();
  await app.page.getByRole('searchbox').press('Enter');
  await app.inspectScreen('Map, whole city', app.getByRole('list', 'map.inView'));
};
