import type { z } from 'zod';
import type { ListErrorCode } from '../lists';
import { accountRequests, type AccountErrorCode } from './accounts';
import { bookingRequests, type BookingAlertCode, type BookingErrorCode } from './bookings';
import { careRequests, type CareAlertCode, type CareErrorCode } from './care';
import { chargingRequests, type ChargingAlertCode, type ChargingErrorCode } from './charging';
import { hubRequests, type HubErrorCode } from './hubs';
import { fleetRequests, invoiceRequests } from './invoices';
import { mobilityRequests, type MobilityAlertCode, type MobilityErrorCode } from './mobility';
import { officeRequests, type OfficeErrorCode } from './office';
import { photoRequests, type PhotoErrorCode } from './photos';
import { privacyRequests, type PrivacyAlertCode } from './privacy';
import { purchaseRequests, type PurchaseAlertCode, type PurchaseErrorCode } from './purchases';
import { pushRequests, reliabilityRequests } from './reliability';
import { rewardRequests, type RewardAlertCode } from './rewards';
import { rideRequests, type RideAlertCode, type RideErrorCode } from './rides';
import { searchRequests } from './search';
import { shopRequests, type ShopAlertCode, type ShopErrorCode } from './shop';
import { supportRequests, type SupportAlertCode, type SupportErrorCode } from './support';
import { tripRequests, type TripErrorCode } from './trips';

export * from './accounts';
export * from './bookings';
export * from './care';
export * from './charging';
export * from './hubs';
export * from './invoices';
export * from './mobility';
export * from './office';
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
  ...chargingRequests,
  ...hubRequests,
  ...invoiceRequests,
  ...fleetRequests,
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
  ...officeRequests,
};

export type SubjectErrorCode =
  | AccountErrorCode
  | BookingErrorCode
  | CareErrorCode
  | ChargingErrorCode
  | ListErrorCode
  | HubErrorCode
  | MobilityErrorCode
  | OfficeErrorCode
  | PhotoErrorCode
  | PurchaseErrorCode
  | ShopErrorCode
  | SupportErrorCode
  | RideErrorCode
  | TripErrorCode;

export type SubjectAlertCode =
  | BookingAlertCode
  | CareAlertCode
  | ChargingAlertCode
  | MobilityAlertCode
  | PrivacyAlertCode
  | PurchaseAlertCode
  | RewardAlertCode
  | ShopAlertCode
  | SupportAlertCode
  | RideAlertCode;

export type Requests = typeof requests;
export type RequestName = keyof Requests;
export type InputOf<Name extends RequestName> = z.input<Requests[Name]['input']>;
export type ParsedInputOf<Name extends RequestName> = z.output<Requests[Name]['input']>;
export type ResultOf<Name extends RequestName> = Requests[Name]['result'];
