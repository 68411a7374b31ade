import { labelOf } from './cells';
import { sumChargers } from './chargers';
import { latestFuels } from './fuels';
import type { ListedSite } from './model';
import { groupBy } from '../groups';

function joinRows(rows: ListedSite[]): ListedSite {
  return rows.reduce((site, row) => ({
    ...site,
    address: site.address || row.address,
    city: site.city || row.city,
    hours: site.hours ?? row.hours,
    listedChargers: sumChargers([...site.listedChargers, ...row.listedChargers]),
    fuels: latestFuels([...site.fuels, ...row.fuels]),
  }));
}

/** Oil companies place several dealers at one town's centre, and only their names tell them apart. */
function dealersAmong(rows: ListedSite[]): ListedSite[] {
  const dealers = groupBy(rows, ({ name }) => labelOf(name));
  if (dealers.size === 1) return [joinRows(rows)];
  return [...dealers].map(([name, own]) => {
    const site = joinRows(own);
    return { ...site, key: `${site.key},${name}` };
  });
}

/** Rows of one kind and operator at one position are one site. */
export function groupIntoSites(rows: ListedSite[]): ListedSite[] {
  return [...groupBy(rows, ({ key }) => key).values()].flatMap((together) =>
    together[1]?.kind === 'fuel' ? dealersAmong(together) : joinRows(together),
  );
}
