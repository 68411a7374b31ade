import type { AttentionTable } from './remedy';

export type StationErrorCode = 'already_available' | 'not_at_station' | 'visit_not_taggable';

export type StationAlertCode = 'charger_available' | 'fuel_available' | 'pack_available';

export const stationAttention = {
  station_malformed: 'dismiss',
} satisfies AttentionTable;
