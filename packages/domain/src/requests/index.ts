import type { z } from 'zod';
import { accountRequests } from './accounts';
import { bookingRequests } from './bookings';
import { booksRequests } from './books';
import { careRequests } from './care';
import { chargingRequests } from './charging';
import { fleetRequests, staffFleetRequests } from './fleets';
import { hubRequests } from './hubs';
import { invoiceRequests, sellerRequests, spendingRequests } from './invoices';
import { mobilityRequests } from './mobility';
import { officeRequests } from './office';
import { photoRequests } from './photos';
import { privacyRequests } from './privacy';
import { purchaseRequests } from './purchases';
import { pushRequests, reliabilityRequests } from './reliability';
import { rewardRequests } from './rewards';
import { rideRequests } from './rides';
import { searchRequests } from './search';
import { shopRequests } from './shop';
import { supportRequests } from './support';
import { tripRequests } from './trips';
import { occupancyRequests, siteReportRequests, watchRequests } from './waiting';

export * from './accounts';
export * from './bookings';
export * from './books';
export * from './care';
export * from './charging';
export * from './fleets';
export * from './hubs';
export * from './invoices';
export * from './mobility';
export * from './office';
export * from './operations';
export * from './paging';
export * from './photos';
export * from './privacy';
export * from './purchases';
export * from './reliability';
export * from './rewards';
export * from './shop';
export * from './support';
export * from './rides';
export type { RequestSpec } from './spec';

/** Every request that the server answers. It types the clients and validates on the server. */
export const requests = {
  ...accountRequests,
  ...bookingRequests,
  ...booksRequests,
  ...sellerRequests,
  ...chargingRequests,
  ...fleetRequests,
  ...staffFleetRequests,
  ...hubRequests,
  ...invoiceRequests,
  ...spendingRequests,
  ...privacyRequests,
  ...mobilityRequests,
  ...purchaseRequests,
  ...pushRequests,
  ...reliabilityRequests,
  ...rideRequests,
  ...searchRequests,
  ...shopRequests,
  ...careRequests,
  ...rewardRequests,
  ...supportRequests,
  ...photoRequests,
  ...tripRequests,
  ...siteReportRequests,
  ...watchRequests,
  ...occupancyRequests,
  ...officeRequests,
};

export type Requests = typeof requests;
export type RequestName = keyof Requests;
export type InputOf<Name extends RequestName> = z.input<Requests[Name]['input']>;
export type ParsedInputOf<Name extends RequestName> = z.output<Requests[Name]['input']>;
export type ResultOf<Name extends RequestName> = Requests[Name]['result'];
