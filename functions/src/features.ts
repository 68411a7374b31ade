import { accessControl } from './access';
import { accounts } from './accounts';
import { slotBooking } from './bookings';
import { charging } from './charging';
import type { Feature } from './core/feature';
import { outboxRetries } from './core/outbox';
import { ingest } from './ingest';
import { stationLists } from './lists';
import { networking } from './networks';
import { purchasing } from './purchases';
import { stationSearch } from './search';
import { mapTiles } from './tiles';

export const features: Feature[] = [
  { deadlines: [outboxRetries] },
  accounts,
  accessControl,
  purchasing,
  networking,
  charging,
  slotBooking,
  mapTiles,
  stationSearch,
  stationLists,
  ingest,
];
