import { accessControl } from './access';
import { accounts } from './accounts';
import { pushAlerts } from './alerts';
import { slotBooking } from './bookings';
import { bookkeeping } from './books';
import { batteryCare } from './care';
import { charging } from './charging';
import type { Feature } from './core/feature';
import { outboxRetries } from './core/outbox';
import { fleetAccounts } from './fleets';
import { hubFleets } from './hubs';
import { ingest } from './ingest';
import { invoicing } from './invoices';
import { stationLists } from './lists';
import { mobility } from './mobility';
import { networking } from './networks';
import { chargerOccupancy } from './occupancy';
import { backOffice } from './office';
import { privatePhotos } from './photos';
import { privacy } from './privacy';
import { products } from './products';
import { purchasing } from './purchases';
import { reconciliation } from './reconcile';
import { reliability } from './reliability';
import { rewards } from './rewards';
import { sharedRides } from './rides';
import { stationSearch } from './search';
import { marketplace } from './shop';
import { siteReports } from './site-reports';
import { spending } from './spending';
import { supportDesk } from './support';
import { mapTiles } from './tiles';
import { tripPlanning } from './trips';
import { availabilityWatches } from './watches';

export const features: Feature[] = [
  { deadlines: [outboxRetries], products },
  accounts,
  accessControl,
  purchasing,
  networking,
  charging,
  slotBooking,
  reliability,
  pushAlerts,
  hubFleets,
  mobility,
  sharedRides,
  marketplace,
  batteryCare,
  rewards,
  invoicing,
  fleetAccounts,
  bookkeeping,
  reconciliation,
  spending,
  privacy,
  supportDesk,
  privatePhotos,
  mapTiles,
  siteReports,
  availabilityWatches,
  chargerOccupancy,
  stationSearch,
  stationLists,
  ingest,
  tripPlanning,
  backOffice,
];
