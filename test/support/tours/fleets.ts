import { showcase } from '@urjapath/dev-server/sample/index';
import { createFleet, FLEET_BILLING } from '../fleets';
import { expect } from '../journeys';
import { completeFleetCharge, orderFleetCharge } from '../journeys/fleets';
import type { Tour, TourApp } from './tour';

async function tourMembers(app: TourApp): Promise<void> {
  await app.getRow('fleets.members.title').click();
  await app.inspectScreen('FleetMembers', app.getButton('fleets.members.remove'));
  await app.pressButton('fleets.members.remove');
  await app.inspectSheet('fleets/members-screen');
  await app.closeSheet();
  await app.getButton('fleets.limits.title').last().click();
  await app.inspectScreen('FleetLimits', app.getText('fleets.limits.intro'));
  await app.goBack();
  await app.pressButton('fleets.invite.title');
  await app.inspectScreen('FleetInvite', app.getText('fleets.invite.phoneHint'));
  await app.goBack(2);
}

async function tourVehicles(app: TourApp): Promise<void> {
  await app.getRow('vehicles.title').click();
  await app.inspectScreen('FleetVehicles', app.getCard('Dzire CNG'));
  await app.getCard('Dzire CNG').click();
  await app.inspectScreen('FleetVehicle', app.getRow('fleets.vehicles.driver'));
  await app.getRow('fleets.vehicles.driver').click();
  await app.inspectSheet('fleets/driver-field');
  await app.closeSheet();
  await app.pressButton('vehicles.remove.action');
  await app.inspectSheet('fleets/vehicle-screen');
  await app.closeSheet();
  await app.goBack();
  await app.pressButton('fleets.import.title');
  await app.fillField('fleets.import.paste', 'Plate,Fuel\nKA02A1,Diesel\nKA02A2,CNG');
  await app.inspectScreen('FleetImport', app.getText('fleets.import.problems.bad_fuel'));
  await app.pressButton('fleets.import.add_one');
  await expect(app.getCard('KA02A2')).toBeVisible();
  await app.goBack();
}

async function tourMoney(app: TourApp): Promise<void> {
  await app.getRow('fleets.orders.flagged').click();
  await app.inspectScreen('FleetOrders', app.getText('fleets.anomalies.odometer_rollback'));
  await app.goBack();
  await app.getRow('fleets.report.title').click();
  await app.inspectScreen('FleetReport', app.getText('fleets.report.distance'));
  await app.goBack();
  await app.getRow('fleets.statement.title').click();
  await app.inspectScreen('FleetStatement', app.getText('fleets.statement.closing'));
  await app.pressButton('fleets.balance.repay');
  await app.inspectScreen('FleetRepay', app.page.getByRole('radio', { name: 'Koyal UPI' }));
  await app.goBack(2);
  await app.getRow('fleets.settings.title').click();
  await app.inspectScreen('FleetSettings', app.getText('fleets.settings.intro'));
}

export const tourFleetOwner: Tour = async ({ backend, launchApp }) => {
  const fleet = await createFleet(backend);
  const driver = await fleet.addMember();
  for (const odometerKm of [1000, 1040, 900]) {
    await completeFleetCharge(backend, fleet, driver, odometerKm);
  }
  await fleet.setLimits(driver.memberId, { dayPaise: 1500_00, hours: { from: 22, to: 6 } });
  await orderFleetCharge(fleet, driver, fleet.askManager);

  const app = await launchApp({ as: fleet.owner });
  await app.openTab('Account');
  await app.getCard(FLEET_BILLING.name).click();
  await app.inspectScreen('Fleet', app.getCard('Ravi Kumar'));
  await app.getCard('Ravi Kumar').click();
  await app.inspectScreen('FleetOrder', app.getPayButton('₹200'));
  await app.pressButton('fleets.decline');
  await app.inspectSheet('fleets/order-screen');
  await app.closeSheet();
  await app.goBack();
  await tourMembers(app);
  await tourVehicles(app);
  await tourMoney(app);
};

export const tourFleetDriver: Tour = async ({ backend, launchApp }) => {
  const fleet = await createFleet(backend, { creditLimitPaise: 0, asksOdometer: true });
  const driver = await fleet.addMember('driver', { vehicles: [{}] });
  const { stationId, connectorId, stationName, code } = showcase['2.2.1'];
  const network = backend.networks['2.2.1'];
  const order = { stationId, connectorId, amount: { paise: 200_00 }, pay: { providerId: 'koyal' } };
  const { id: purchaseId, payment } = await driver.call('charge.buy', order);
  await backend.upi.pay(payment!.id);
  await backend.settle();
  const sessionId = (await network.sessions()).at(-1)!.id;
  await network.deliver(sessionId, 5);
  await driver.call('charge.stop', { purchaseId });
  await backend.settle();

  const app = await launchApp({ as: driver });
  await app.openTab('Orders');
  await app.getCard(stationName).click();
  await app.getRow('receipt.assignVehicle').click();
  await app.inspectSheet('receipt/assign-vehicle');
  await app.page.getByRole('radio', { name: 'Family car' }).click();
  await app.pressButton('fleets.save');
  await expect(app.page.getByRole('dialog')).toBeHidden();
  await app.goBack();

  await app.openTab('Account');
  await app.getRow('fleets.menu').click();
  await app.inspectScreen('Fleets', app.getText('fleets.howToPay'));
  await app.pressButton('fleets.leave.action');
  await app.inspectSheet('fleets/fleets-screen');
  await app.closeSheet();
  await app.goBack();

  await app.openTab('Scan');
  await app.pressButton('scanner.type');
  await app.fillField('scan.codeLabel', code);
  await app.pressButton('scanner.submit');
  await app.inspectScreen('ChargeAmount, fleet', app.getButton('fleets.pay.askManager'));
  await app.fillField('fleets.odometer', '12,000');
  await app.pressButton('fleets.pay.askManager');
  await app.inspectScreen('Payment, asked a manager', app.getText('payment.asked.title'));
};
