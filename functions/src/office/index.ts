import type { Feature } from '../core/feature';
import { attentionHandlers } from './attention';
import { auditHandlers, logStaffRequests } from './audit';
import { syncBookingSwitch } from './booking-switch';
import { importHandlers } from './imports';
import { memberHandlers } from './members';
import { networkHandlers } from './networks';
import { orderHandlers } from './orders';
import { siteDownDeadline, trackOutages } from './outages';
import { overviewHandlers } from './overview';
import { settingsHandlers } from './settings';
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
    ...overviewHandlers,
    ...settingsHandlers,
    ...stationHandlers,
  },
  deadlines: [siteDownDeadline],
  listeners: [logStaffRequests, trackOutages],
  tasks: [syncBookingSwitch],
  jobs: [aggregateTotals],
};
