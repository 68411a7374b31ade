import type { AttentionTable } from './remedy';

export type SlotProblem = 'slot_past' | 'slot_too_far' | 'slot_closed';
export type Shortage = 'slot_taken' | 'parking_full';

export type BookingErrorCode =
  | SlotProblem
  | Shortage
  | 'not_bookable'
  | 'fuel_unavailable'
  | 'fuel_unpriced'
  | 'packs_unavailable'
  | 'booking_price_changed'
  | 'too_many_unpaid'
  | 'check_in_not_open'
  | 'booking_unpaid'
  | 'booking_over'
  | 'booking_in_service'
  | 'charger_not_free_yet'
  | 'refund_changed'
  | 'already_moved'
  | 'same_slot'
  | 'stop_already_booked'
  | 'booking_code_unknown'
  | 'booking_not_redeemed'
  | 'wrong_pack_count'
  | 'cabinets_unavailable'
  | 'cabinet_unknown'
  | 'cabinet_elsewhere'
  | 'cabinet_unreachable';

export type BookingAlertCode =
  | 'booking_broken'
  | 'booking_occupied'
  | 'booking_removed'
  | 'booking_closed'
  | 'booking_out_of_fuel'
  | 'booking_out_of_packs'
  | 'booking_unreliable'
  | 'booking_hold_lost'
  | 'booking_confirmed'
  | 'booking_move_offer'
  | 'booking_charger_free'
  | 'booking_fee_waived'
  | 'booking_expired'
  | 'booking_completed'
  | 'booking_pay_at_pump'
  | 'booking_no_show'
  | 'booking_failed';

export const bookingAttention = {
  fuel_unsettled: 'settle_order',
  swap_unsettled: 'settle_order',
  pack_kept: 'dismiss',
} satisfies AttentionTable;
