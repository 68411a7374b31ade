import type { Locator, Page } from '@playwright/test';
import { showcase, staffedShowcase } from '@urjapath/dev-server/sample/index';
import { sampleCabinets } from '@urjapath/dev-server/stand-ins/cabinets';
import type { OrderKind } from '@urjapath/domain/purchases';
import type { Station } from '@urjapath/domain/stations';
import { MINUTE } from '@urjapath/domain/time';
import { expect, type AppOptions, type Backend } from '.';
import { createFleet, FLEET_BILLING } from '../fleets';
import { openTab, selectOption } from './account';
import { stationCard } from './booking';
import { button, enterCode, heading, openCodeField, shown } from './charging';
import { completeFleetCharge } from './fleets';
import { hubFleet } from './hubs';
import { openMenuEntry, textbox } from './shop';

export interface PurchaseFlow {
  /** Creates the buyer. Where it can, it leaves one unit on sale, which their own hold then takes. */
  prepare(backend: Backend): Promise<AppOptions>;
  /** What the buyer does only once. It starts on a tab. */
  fillIn?(page: Page): Promise<void>;
  /** Goes from any tab to the screen with the Pay button. */
  openForm(page: Page): Promise<void>;
  /** Visible once the order is paid. */
  getPaidMarker(page: Page): Locator;
}

const charger = showcase['2.2.1'];
const cabinet = sampleCabinets[0]!;
const bike = hubFleet.sharedVehicles[0]!;
const FUEL_STATION = 'Palash Fuels Residency Road';
const scooter = {
  body: 'two_wheeler' as const,
  connectorTypes: [],
  swapPackType: 'lfp-48v-2kwh',
  swapPackCount: 1,
};

export const getPayButton = (page: Page) => button(page, /^(Pay|Swap now for) ₹/);

async function pressFromMap(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  await openTab(page, 'Map');
  for (const name of names) await button(page, name).click();
}

async function pressAtStation(page: Page, stationName: string, ...names: string[]): Promise<void> {
  await openTab(page, 'Map');
  await stationCard(page, stationName).click();
  for (const name of names) await button(page, name).click();
}

async function typeCode(page: Page, code: string): Promise<void> {
  await openCodeField(page);
  await enterCode(page, code);
}

async function prepareCarDriver(backend: Backend): Promise<AppOptions> {
  return { as: await backend.driver({ vehicles: [{}] }) };
}

async function prepareFuelStation(backend: Backend): Promise<AppOptions> {
  const capacities = { slotCapacity: 1, 'parking.capacity': 1 };
  await backend.db.doc(`stations/${staffedShowcase.fuel}`).update(capacities);
  const driver = await backend.driver({ vehicles: [{ kind: 'petrol', connectorTypes: [] }] });
  return { as: driver, preferences: { mode: 'fuel' } };
}

const getBookedMarker = (page: Page) => shown(page, "You're booked");

const roadsideHelp = {
  openForm: (page: Page) => pressFromMap(page, 'Roadside charge or swap', 'Continue'),
  getPaidMarker: (page: Page) => heading(page, 'Finding you a crew'),
};

/** Every kind of purchase but battery care, which is free. */
export const purchaseFlows = {
  charge: {
    prepare: async () => ({}),
    openForm: (page) => typeCode(page, charger.code),
    getPaidMarker: (page) => button(page, 'Stop charging'),
  },

  charge_booking: {
    prepare: prepareCarDriver,
    openForm: (page) => pressAtStation(page, charger.stationName, 'Book slot', 'Continue'),
    getPaidMarker: getBookedMarker,
  },

  fuel: {
    prepare: prepareFuelStation,
    openForm: (page) => pressAtStation(page, FUEL_STATION, 'Book slot', 'Continue'),
    getPaidMarker: getBookedMarker,
  },

  parking: {
    prepare: prepareFuelStation,
    openForm: (page) => pressAtStation(page, FUEL_STATION, 'Book parking only', 'Continue'),
    getPaidMarker: getBookedMarker,
  },

  swap: {
    async prepare(backend) {
      const path = `stations/${cabinet.stationId}`;
      const { packs } = await backend.read<Station>(path);
      await backend.db.doc(path).update({ packs: packs.map((stock) => ({ ...stock, ready: 1 })) });
      const rider = await backend.driver({ vehicles: [scooter] });
      return { as: rider, preferences: { lastProviderId: 'koyal' } };
    },
    openForm: (page) => pressAtStation(page, cabinet.name),
    getPaidMarker: (page) => button(page, 'Scan cabinet'),
  },

  mobility_charge: { ...roadsideHelp, prepare: prepareCarDriver },

  mobility_swap: {
    ...roadsideHelp,
    prepare: async (backend) => ({ as: await backend.driver({ vehicles: [scooter] }) }),
  },

  ride: {
    prepare: prepareCarDriver,
    openForm: (page) => typeCode(page, bike.code),
    getPaidMarker: (page) => button(page, 'End ride'),
  },

  ride_debt: {
    async prepare(backend) {
      const rider = await backend.driver();
      const ride = await rider.call('ride.buy', { code: bike.code, pay: { providerId: 'koyal' } });
      await backend.upi.pay(ride.payment!.id);
      await backend.settle();
      await backend.advance(55 * MINUTE);
      await rider.call('ride.end', { purchaseId: ride.id });
      return { as: rider };
    },
    openForm: (page) => pressFromMap(page, 'Shared bikes and cars', /^Pay the remaining/),
    getPaidMarker: (page) => heading(page, 'Receipt'),
  },

  goods: {
    async prepare(backend) {
      await backend.db.doc('products/portable-3kw').update({ stock: 1 });
      return { as: await backend.driver() };
    },
    async fillIn(page) {
      await openMenuEntry(page, 'Marketplace');
      await page.getByRole('checkbox', { name: 'Portable chargers' }).click();
      for (const name of [
        /3.3 kW portable charger/,
        'Add to cart',
        'View cart',
        'Go to checkout',
      ]) {
        await button(page, name).click();
      }
      await textbox(page, 'House, street and area').fill('12 Sample Road');
      await textbox(page, 'Town or city').fill('Pune');
      await textbox(page, 'PIN code').fill('411001');
      await button(page, 'Choose a state').click();
      await selectOption(page, 'Maharashtra');
      await expect(page.getByRole('dialog')).toBeHidden();
    },
    async openForm(page) {
      await openMenuEntry(page, 'Marketplace');
      await button(page, 'Cart, 1 item').click();
      await button(page, 'Go to checkout').click();
    },
    getPaidMarker: (page) => heading(page, 'Order placed'),
  },

  fleet_payment: {
    async prepare(backend) {
      const fleet = await createFleet(backend);
      await completeFleetCharge(backend, fleet, await fleet.addMember(), 1000);
      return { as: fleet.owner };
    },
    async openForm(page) {
      await openMenuEntry(page, FLEET_BILLING.name);
      await button(page, 'Pay what is owed').click();
    },
    getPaidMarker: (page) => heading(page, 'Receipt'),
  },
} satisfies Record<Exclude<OrderKind, 'care'>, PurchaseFlow>;

/** Presses Back on each screen, down to the tabs. */
export async function goBackToTabs(page: Page): Promise<void> {
  const [back, ordersTab] = [button(page, 'Back'), page.getByRole('tab', { name: 'Orders' })];
  await expect(async () => {
    if (await back.isVisible()) await back.click({ timeout: 2000 });
    await expect(ordersTab).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0], timeout: 30_000 });
}
