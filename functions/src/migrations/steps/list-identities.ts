import { holdingsIn, inventories, type Holdings, type Inventory } from '../../lists/inventory';
import { getSiteIdentity } from '../../lists/moved-sites';
import { stations } from '../../stations/records';
import type { MigrationStep } from '../step';

/** Lets an import recognise a listed station that a newer list has moved. */
export const addListIdentities: MigrationStep<Inventory> = {
  id: 'list-identities',
  collection: inventories,
  pageSize: 1,
  async migrate(work, inventory) {
    const holdings: Holdings = holdingsIn(inventory);
    const oldEntries = Object.entries(holdings).filter(([, [, , identity]]) => !identity);
    if (oldEntries.length === 0) return;
    await Promise.all(
      oldEntries.map(async ([id, [content, cover]]) => {
        const station = await work.getUnlocked(stations, id);
        if (station) holdings[id] = [content, cover, getSiteIdentity(station)];
      }),
    );
    work.put(inventories, { ...inventory, sites: JSON.stringify(holdings) });
  },
};
