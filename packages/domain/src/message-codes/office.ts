import type { AttentionTable } from './remedy';

export type OfficeErrorCode =
  | 'too_many_stations'
  | 'too_many_orders'
  | 'too_many_prices'
  | 'too_many_announcements'
  | 'station_price_changed'
  /** With the `refundedPaise` that the order now has. */
  | 'order_changed'
  | 'fill_unconfirmed'
  | 'pack_repeated'
  /** With the name of the `hub` that has the vehicle. */
  | 'hub_vehicle_exists'
  | 'station_not_editable'
  | 'packs_held'
  | 'hub_has_vehicles'
  | 'order_still_open'
  | 'search_invalid'
  | 'search_by_phone_forbidden'
  | 'member_unknown'
  | 'operator_name_taken'
  /** With the `problem`, and the `detail` that the network's client gave. */
  | 'network_error';

/** With the `station` of the driver's booking, and the `message` in their language. */
export type OfficeAlertCode = 'station_announcement';

export const officeAttention = {
  site_down: 'dismiss',
} satisfies AttentionTable;
