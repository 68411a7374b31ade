import type { AttentionTable } from './remedy';

export type CoreErrorCode =
  | 'invalid_input'
  | 'too_large'
  | 'too_many_requests'
  | 'sign_in_required'
  | 'forbidden'
  | 'not_found'
  | 'wrong_state'
  | 'feature_off'
  | 'request_id_reused'
  | 'server_busy'
  | 'server_error'
  // The last two arise on the client. After `timeout` the request may still have been carried out.
  | 'offline'
  | 'timeout';

export const coreAttention = {
  task_failing: 'retry_task',
  deadline_failing: 'dismiss',
  job_failing: 'dismiss',
} satisfies AttentionTable;
