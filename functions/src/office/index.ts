import type { Feature } from '../core/feature';
import { attentionHandlers } from './attention';
import { auditHandlers, logStaffRequests } from './audit';
import { importHandlers } from './imports';
import { memberHandlers } from './members';
import { networkHandlers } from './networks';
import { syncOperatorStations } from './operator-sync';
import { orderListHandlers } from './order-list';
import { orderHandlers } from './orders';
import { siteDownDeadline, trackOutages } from './outages';
import { overviewHandlers } from './overview';
import { settingsHandlers } from './settings';
import { shiftHandlers } from './shifts';
import { stationHandlers } from './stations';
import { aggregateTotals } from './totals';

export const backOffice: Feature = {
  handlers: {
    ...attentionHandlers,
    ...auditHandlers,
    ...importHandlers,
    ...memberHandlers,
    ...networkHandlers,
    ...orderHandlers,
    ...orderListHandlers,
    ...overviewHandlers,
    ...settingsHandlers,
    ...shiftHandlers,
    ...stationHandlers,
  },
  deadlines: [siteDownDeadline],
  listeners: [logStaffRequests, trackOutages],
  tasks: [syncOperatorStations],
  jobs: [aggregateTotals],
};
