import type { Feature } from '../core/feature';
import { amenityHandlers } from './amenities';
import { fuelReportHandlers } from './fuel-reports';

/** What drivers and staff report about a site. */
export const siteReports: Feature = { handlers: { ...amenityHandlers, ...fuelReportHandlers } };
