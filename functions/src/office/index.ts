import type { Feature } from '../core/feature';
import { announcementHandlers, deliverAnnouncement } from './announcements';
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
import { priceHandlers, priceScheduleDeadline } from './prices';
import { settingsHandlers } from './settings';
import { shiftHandlers } from './shifts';
import { stationHandlers } from './stations';
import { aggregateTotals } from './totals';

export const backOffice: Feature = {
  handlers: {
    ...announcementHandlers,
    ...attentionHandlers,
    ...auditHandlers,
    ...importHandlers,
    ...memberHandlers,
    ...networkHandlers,
    ...orderHandlers,
    ...orderListHandlers,
    ...overviewHandlers,
    ...priceHandlers,
    ...settingsHandlers,
    ...shiftHandlers,
    ...stationHandlers,
  },
  deadlines: [priceScheduleDeadline, siteDownDeadline],
  listeners: [logStaffRequests, trackOutages],
  tasks: [deliverAnnouncement, syncOperatorStations],
  jobs: [aggregateTotals],
};
