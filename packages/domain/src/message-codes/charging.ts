import type { AttentionTable } from './remedy';

/** Why a connector can never be started from the app. */
export type StartBlocker = 'charger_needs_card' | 'charger_not_startable';

/** Why a connector cannot be bought right now. */
export type ChargerProblem =
  | StartBlocker
  | 'charger_busy'
  | 'charger_reserved'
  | 'charger_broken'
  | 'charger_status_unknown'
  | 'charger_unpriced'
  | 'station_closed';

export type ChargingErrorCode =
  | ChargerProblem
  | 'charger_not_registered'
  | 'code_is_payment_sticker'
  | 'code_ambiguous'
  | 'amount_out_of_range'
  | 'amount_below_fees'
  | 'level_already_reached'
  | 'charger_just_booked'
  | 'price_changed';

export type ChargingAlertCode =
  | 'session_started'
  | 'session_failed'
  | 'session_completed'
  | 'session_idle'
  | 'session_confirm_start'
  | 'session_ending'
  | 'session_booked_next'
  | 'session_awaiting_record';

export const chargingAttention = {
  session_silent: 'settle_order',
  meter_silent: 'dismiss',
  stop_unanswered: 'dismiss',
  large_loss: 'dismiss',
  charger_off_sale: 'resume_sales',
} satisfies AttentionTable;
