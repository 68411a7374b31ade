import type { z } from 'zod';
import type { ListErrorCode } from '../lists';
import { accountRequests, type AccountErrorCode } from './accounts';
import { bookingRequests, type BookingAlertCode, type BookingErrorCode } from './bookings';
import { chargingRequests, type ChargingAlertCode, type ChargingErrorCode } from './charging';
import { purchaseRequests, type PurchaseAlertCode, type PurchaseErrorCode } from './purchases';
import { searchRequests } from './search';

export * from './accounts';
export * from './bookings';
export * from './charging';
export * from './purchases';
export type { RequestSpec, RequestTable } from './spec';

/** Every request that the server answers. It types the clients and validates on the server. */
export const requests = {
  ...accountRequests,
  ...bookingRequests,
  ...chargingRequests,
  ...purchaseRequests,
  ...searchRequests,
};

export type SubjectErrorCode =
  AccountErrorCode | BookingErrorCode | ChargingErrorCode | ListErrorCode | PurchaseErrorCode;

export type SubjectAlertCode = BookingAlertCode | ChargingAlertCode | PurchaseAlertCode;

export type Requests = typeof requests;
export type RequestName = keyof Requests;
export type InputOf<Name extends RequestName> = z.input<Requests[Name]['input']>;
export type ParsedInputOf<Name extends RequestName> = z.output<Requests[Name]['input']>;
export type ResultOf<Name extends RequestName> = Requests[Name]['result'];
