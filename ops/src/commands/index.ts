import type { OpsCommand } from '../context';
import { checkFeed } from './check-feed';
import { importStations } from './import-stations';
import { importRoads } from './import-roads';
import { migrate } from './migrate';
import { price } from './price';
import { reconcile } from './reconcile';
import { grantAndRevoke } from './roles';

export const commands: OpsCommand[] = [
  checkFeed,
  importStations,
  price,
  grantAndRevoke,
  importRoads,
  reconcile,
  migrate,
];
