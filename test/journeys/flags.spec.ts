import { flagNames, type FlagName } from '@urjapath/domain/flags';
import type { RequestName } from '@urjapath/domain/requests';
import { checkpoint, expect, test } from '../support/journeys';
import { button, heading, shown } from '../support/journeys/charging';
import { menuEntry, openMenuEntry } from '../support/journeys/shop';
import { setFlags, stockProduct } from '../support/shop';

const FEATURES: Record<FlagName, { menuTitles: string[]; requests: RequestName[] }> = {
  marketplace: {
    menuTitles: ['Marketplace'],
    requests: ['shop.products', 'shop.lookUp', 'shop.buy'],
  },
  batteryCare: { menuTitles: ['Battery care'], requests: ['care.request'] },
  rewards: { menuTitles: ['Rewards'], requests: ['rewards.ledger'] },
  crew: {
    menuTitles: ['Roadside charge or swap', 'Crew jobs'],
    requests: ['mobility.hubs', 'mobility.buy'],
  },
  sharedMobility: {
    menuTitles: ['Shared bikes and cars'],
    requests: ['ride.hubs', 'ride.lookUp', 'ride.buy'],
  },
  fleets: { menuTitles: ['Fleets'], requests: ['fleet.create', 'fleet.invite'] },
};

const ALL_MENU_TITLES = Object.values(FEATURES).flatMap((feature) => feature.menuTitles);

for (const flag of flagNames) {
  test(
    `disabling ${flag} removes its menu entries, screens and requests`,
    { tag: '@check-09' },
    async ({ openApp, backend }) => {
      const { menuTitles, requests } = FEATURES[flag];
      // A crew member sees every menu entry that a flag controls.
      const user = await backend.staff('crew', { hubId: 'any-hub' }, { vehicles: [{}] });
      const page = await openApp({ as: user });
      const accountTab = page.getByRole('tab', { name: 'Account' });
      await openMenuEntry(page, menuTitles[0]!);
      await expect(accountTab).toBeHidden();

      await setFlags(backend.db, flag);

      await expect(accountTab).toBeVisible();
      for (const title of ALL_MENU_TITLES) {
        await expect(menuEntry(page, title)).toHaveCount(menuTitles.includes(title) ? 0 : 1);
      }
      for (const name of requests) await expect(user.call(name, {})).rejects.toThrow('feature_off');
    },
  );
}

test(
  'a paid shop order can be cancelled while every flag is off',
  { tag: ['@check-09', '@marketplace'] },
  async ({ openApp, backend }) => {
    const driver = await backend.driver();
    const product = await stockProduct(backend.db);
    const { payment } = await product.buy(driver);
    await backend.cards.pay(payment!.id);
    await setFlags(backend.db, ...flagNames);
    const page = await openApp({ as: driver });

    await page.getByRole('tab', { name: 'Orders' }).click();
    await button(page, /wall charger.*Shop order/).click();
    await button(page, 'Cancel order').click();
    await expect(shown(page, /The full ₹1,180 goes back/)).toBeVisible();
    await button(page, 'Cancel and refund').click();

    await expect(heading(page, 'Order cancelled')).toBeVisible();
    await checkpoint(page, 'cancelled shop order');
    await backend.expectBooksToBalance();
  },
);
