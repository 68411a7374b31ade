import type { AttentionTable } from './remedy';

export type RideErrorCode =
  | 'locks_unavailable'
  | 'lock_unreachable'
  | 'ride_code_unknown'
  | 'ride_vehicle_off'
  | 'ride_vehicle_taken'
  | 'ride_battery_low'
  | 'ride_price_changed'
  | 'ride_needs_phone'
  | 'ride_under_way'
  | 'ride_debt_owed'
  | 'ride_debt_paid'
  | 'ride_moving'
  | 'ride_not_at_hub';

export type RideAlertCode =
  | 'ride_started'
  | 'ride_unlock_failed'
  | 'ride_deposit_used'
  | 'ride_lock_failed'
  | 'ride_resumed'
  | 'ride_completed'
  | 'ride_overrun'
  | 'ride_debt_reduced'
  | 'ride_debt_waived'
  | 'ride_debt_cleared';

export const rideAttention = {
  ride_stuck: 'settle_order',
  lock_failed: 'dismiss',
  debt_written_off: 'dismiss',
} satisfies AttentionTable;
