import type { AttentionTable } from './remedy';

export type MobilityErrorCode =
  | 'out_of_reach'
  | 'no_crew_on_duty'
  | 'help_unsuited'
  | 'target_out_of_range'
  | 'help_price_changed'
  | 'help_already_asked'
  | 'call_out_fee_due'
  | 'job_started'
  | 'job_taken'
  | 'job_over'
  | 'job_is_own'
  | 'crew_busy'
  | 'no_support_vehicle';

export type MobilityAlertCode =
  | 'mobility_requested'
  | 'mobility_assigned'
  | 'mobility_en_route'
  | 'mobility_arrived'
  | 'mobility_charging'
  | 'mobility_completed'
  | 'mobility_cancelled'
  | 'mobility_failed'
  | 'mobility_no_crew'
  | 'mobility_handed_back'
  | 'mobility_overdue'
  | 'job_offered'
  | 'job_withdrawn';

export const mobilityAttention = {
  job_stuck: 'settle_order',
} satisfies AttentionTable;
