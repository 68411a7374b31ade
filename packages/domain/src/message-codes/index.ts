import type { AccountErrorCode } from './accounts';
import { bookingAttention, type BookingAlertCode, type BookingErrorCode } from './bookings';
import { booksAttention, type BooksErrorCode } from './books';
import type { CareAlertCode, CareErrorCode } from './care';
import { chargingAttention, type ChargingAlertCode, type ChargingErrorCode } from './charging';
import { coreAttention, type CoreErrorCode } from './core';
import { fleetAttention, type FleetAlertCode, type FleetErrorCode } from './fleets';
import type { HubErrorCode } from './hubs';
import type { ListErrorCode } from './lists';
import { mobilityAttention, type MobilityAlertCode, type MobilityErrorCode } from './mobility';
import { networkAttention } from './networks';
import { officeAttention, type OfficeAlertCode, type OfficeErrorCode } from './office';
import type { PhotoErrorCode } from './photos';
import { privacyAttention, type PrivacyAlertCode } from './privacy';
import { purchaseAttention, type PurchaseAlertCode, type PurchaseErrorCode } from './purchases';
import { reconcileAttention } from './reconcile';
import { reliabilityAttention } from './reliability';
import type { RewardAlertCode } from './rewards';
import { rideAttention, type RideAlertCode, type RideErrorCode } from './rides';
import { shopAttention, type ShopAlertCode, type ShopErrorCode } from './shop';
import { stationAttention, type StationAlertCode, type StationErrorCode } from './stations';
import type { SupportAlertCode, SupportErrorCode } from './support';
import type { TripAlertCode, TripErrorCode } from './trips';

// The server sends stable codes, and the interfaces translate them. Every subject depends on this
// directory, so it imports nothing from outside.

export type { BookingAlertCode, Shortage, SlotProblem } from './bookings';
export type { ChargerProblem, ChargingAlertCode, StartBlocker } from './charging';
export type { MobilityAlertCode } from './mobility';
export type { Remedy } from './remedy';
export type { RideAlertCode } from './rides';
export type { ShopAlertCode } from './shop';
export type { SupportAlertCode } from './support';

export type ErrorCode =
  | AccountErrorCode
  | BookingErrorCode
  | BooksErrorCode
  | CareErrorCode
  | ChargingErrorCode
  | CoreErrorCode
  | FleetErrorCode
  | HubErrorCode
  | ListErrorCode
  | MobilityErrorCode
  | OfficeErrorCode
  | PhotoErrorCode
  | PurchaseErrorCode
  | RideErrorCode
  | ShopErrorCode
  | StationErrorCode
  | SupportErrorCode
  | TripErrorCode;

export type AlertCode =
  | BookingAlertCode
  | CareAlertCode
  | ChargingAlertCode
  | FleetAlertCode
  | MobilityAlertCode
  | OfficeAlertCode
  | PrivacyAlertCode
  | PurchaseAlertCode
  | RewardAlertCode
  | RideAlertCode
  | ShopAlertCode
  | StationAlertCode
  | SupportAlertCode
  | TripAlertCode;

export const remedyByKind = {
  ...bookingAttention,
  ...booksAttention,
  ...chargingAttention,
  ...coreAttention,
  ...fleetAttention,
  ...mobilityAttention,
  ...networkAttention,
  ...officeAttention,
  ...privacyAttention,
  ...purchaseAttention,
  ...reconcileAttention,
  ...reliabilityAttention,
  ...rideAttention,
  ...shopAttention,
  ...stationAttention,
};

export type AttentionKind = keyof typeof remedyByKind;
