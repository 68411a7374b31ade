import type { AttentionTable } from './remedy';

export type FleetErrorCode =
  | 'fleet_needs_phone'
  | 'fleet_too_many'
  | 'fleet_already_member'
  | 'fleet_plate_taken'
  | 'fleet_has_balance'
  | 'fleet_vehicle_needed'
  | 'fleet_odometer_needed'
  | 'fleet_suspended'
  | 'fleet_overdue'
  | 'fleet_no_credit'
  | 'fleet_order_limit'
  | 'fleet_day_limit'
  | 'fleet_month_limit'
  | 'fleet_energy_limit'
  | 'fleet_hours_limit'
  | 'fleet_overpayment'
  | 'fleet_transfer_repeated'
  | 'fleet_sheet_too_large'
  | 'fleet_sheet_not_text'
  | 'fleet_sheet_no_header'
  | 'fleet_sheet_open_quote';

export type FleetAlertCode =
  | 'fleet_invited'
  | 'fleet_removed'
  | 'fleet_payment_requested'
  | 'fleet_payment_declined'
  | 'fleet_order_flagged'
  | 'fleet_statement_ready'
  | 'fleet_credit_stopped';

export const fleetAttention = {
  fleet_surplus: 'dismiss',
  fleet_abandoned: 'dismiss',
} satisfies AttentionTable;
