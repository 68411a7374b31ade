export type TripErrorCode =
  'trip_same_place' | 'trip_starts_too_low' | 'trip_too_far_ahead' | 'trip_vehicle_unfit';

export type TripAlertCode = 'trip_stop_failed' | 'trip_stop_failed_with_backup';
