import { MINUTE } from '@urjapath/domain/time';
import { bookingFor, connectorFor } from '@urjapath/domain/trips';
import { expect, relaunch } from '../journeys';
import { breakStation, capturePlan } from '../journeys/trips';
import type { Tour, TourApp } from './tour';

async function selectTown(app: TourApp, fieldKey: string, town: string): Promise<void> {
  await app.fillField(fieldKey, town);
  await app.getByRole('group', 'search.places').getByRole('button').first().click();
}

export const tourTrips: Tour = async ({ backend, launchApp }) => {
  const driver = await backend.driver({ vehicles: [{}] });
  const app = await launchApp({ as: driver });
  await app.openTab('Trips');
  await selectTown(app, 'trips.form.from', 'Bengaluru');
  await selectTown(app, 'trips.form.to', 'Port Blair');
  await app.inspectScreen('Trips', app.getButton('trips.form.plan'));
  await app.pressButton('trips.departure.change');
  await app.inspectSheet('trips/departure-field');
  await app.closeSheet();
  await app.getButton('trips.point.open').first().click();
  await app.inspectSheet('trips/map-point-sheet');
  await app.closeSheet();
  await app.pressButton('trips.form.plan');
  await app.inspectScreen('TripGap', app.getText('trips.gap.title'));
  await app.goBack();

  await selectTown(app, 'trips.form.to', 'Hyderabad');
  const stop = (await capturePlan(app.page, () => app.pressButton('trips.form.plan'))).stops[0]!;
  await app.inspectScreen('TripPlan', app.getText('trips.plan.itinerary'));
  await app.pressButton('trips.saved.save');
  await app.getRow('trips.along.title').click();
  await app.inspectScreen('RouteStations', app.getRow('trips.along.at'));
  await app.goBack();

  await app.pressButton('trips.live.start');
  await app.pressButton('trips.live.replan');
  await app.inspectSheet('trips/replan-sheet');
  await app.closeSheet();
  await expect.poll(() => backend.list('tripWatches')).toHaveLength(1);
  const connectors = await backend.list(`stations/${stop.station.id}/connectors`);
  const purchase = await driver.call('booking.buy', {
    stationId: stop.station.id,
    vehicleId: driver.vehicles[0]!.id,
    tripId: (await backend.read(`tripWatches/${driver.userId}`)).tripId,
    wanted: { type: 'charge', connectorId: connectorFor(stop.station, connectors)!.id },
    slotStart: bookingFor(stop).startAt,
    slotMinutes: 30,
    pay: { providerId: 'koyal' },
  });
  await backend.upi.pay(purchase.payment!.id);
  await backend.settle();
  await backend.advance(45 * MINUTE);
  await relaunch(app.page);
  await app.openTab('Trips');
  await app.pressButton('trips.saved.title');
  await app.inspectSheet('trips/saved-trips');
  await app.closeSheet();

  await app.getRow('trips.late.title').click();
  await app.inspectScreen('TripPlan, running', app.getButton('trips.late.title'));
  await app.pressButton('trips.late.title');
  await app.inspectSheet('trips/late-sheet');
  await app.closeSheet();
  await breakStation(backend, stop.station.id);
  await app.inspectScreen(
    'TripPlan, failed stop',
    app.getButton('trips.replacement.cancelAndBook'),
  );
  await app.pressButton('trips.live.end');
  await app.inspectSheet('trips/end-trip');
};
