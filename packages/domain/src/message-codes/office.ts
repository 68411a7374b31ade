import type { AttentionTable } from './remedy';

export type OfficeErrorCode =
  | 'too_many_stations'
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

export const officeAttention = {
  site_down: 'dismiss',
} satisfies AttentionTable;
