import { showcase } from '@urjapath/dev-server/sample/showcase';
import { MINUTE } from '@urjapath/domain/time';
import { payAtCheckout } from '../journeys';
import { createCrewMember, createPaidRequest, hubFleet, hubPosition } from '../journeys/hubs';
import type { Tour } from './tour';

const bike = hubFleet.sharedVehicles[0]!;

export const tourMobility: Tour = async ({ backend, launchApp }) => {
  const crewMember = await createCrewMember(backend);
  const app = await launchApp({ as: await backend.driver({ vehicles: [{}] }) });

  await app.getCard(showcase['2.2.1'].stationName).click();
  await app.pressButton('faultReport.action');
  await app.inspectSheet('support/fault-report-button');
  await app.closeSheet();
  await app.goBack();

  await app.pressButton('mobility.title');
  await app.inspectScreen('MobilityLocation', app.getText('mobility.location.movePin'));
  await app.pressButton('mobility.location.continue');
  await app.inspectScreen('MobilityOrder', app.getPayButton('₹300'));
  await app.getPayButton('₹300').click();
  await payAtCheckout(app.page);
  await app.inspectScreen('MobilityTracking', app.getText('mobility.tracking.refundCountdown'));
  const [{ id: purchaseId }] = await backend.list('purchases');
  await crewMember.call('crew.accept', { purchaseId, position: hubPosition });
  await app.inspectScreen(
    'MobilityTracking, assigned',
    app.getText('mobility.tracking.crewDistance'),
  );
  await app.pressButton('mobility.cancel.action');
  await app.inspectSheet('mobility/cancel-footer');
};

export const tourRide: Tour = async ({ backend, launchApp }) => {
  const app = await launchApp({ as: await backend.driver() });
  await app.pressButton('rides.title');
  await app.inspectScreen('SharedVehicles', app.page.getByText(bike.code));
  await app.pressButton('rides.map.scan');
  await app.inspectScreen('RideScan', app.getText('rides.scan.hint'));
  await app.pressButton('scanner.type');
  await app.fillField('rides.scan.codeLabel', bike.code);
  await app.pressButton('scanner.submit');
  await app.inspectScreen('RideConfirm', app.getButton('rides.confirm.pay'));
  await app.pressButton('rides.confirm.pay');
  await payAtCheckout(app.page);
  await app.inspectScreen('Ride', app.getByRole('group', 'rides.live.depositLeft'));

  await backend.advance(55 * MINUTE);
  await app.pressButton('rides.live.end');
  await app.inspectScreen('Receipt, ride', app.getButton('rides.debt.pay'));
  await app.pressButton('rides.debt.pay');
  await app.inspectScreen('RideDebt', app.page.getByRole('radio', { name: 'Koyal UPI' }));
};

export const tourCrew: Tour = async ({ backend, launchApp }) => {
  const crewMember = await createCrewMember(backend);
  await createPaidRequest(backend, await backend.driver({ vehicles: [{}] }));
  const app = await launchApp({ as: crewMember, position: hubPosition });

  await app.openTab('Account');
  await app.getRow('crew.menu').click();
  await app.inspectScreen('CrewJobs', app.getRow('purchase.kinds.mobility_charge'));
  await app.getRow('purchase.kinds.mobility_charge').click();
  await app.pressButton('crew.job.accept');
  await app.inspectScreen('CrewJob', app.getButton('crew.job.call'));
  await app.pressButton('crew.release.handBack.action');
  await app.inspectSheet('crew/release-button');
  await app.closeSheet();

  await app.pressButton('crew.job.steps.en_route');
  await app.pressButton('crew.job.steps.arrived');
  await app.pressButton('crew.job.steps.charging');
  await app.fillField('crew.complete.energy', '4.5');
  await app.inspectScreen('CrewJob, completing', app.getButton('crew.complete.action'));
  await app.pressButton('crew.complete.action');
  await app.inspectSheet('crew/completion-page');
};
