import type { SubjectErrorCode } from '../requests';

/** Stable codes. The interfaces translate them; the server sends no sentences. */
export type ErrorCode =
  | SubjectErrorCode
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

/** Values for a sentence's placeholders. Names ending in `Paise` are money, and in `At` times. */
export type Values = Record<string, string | number>;

/** An expected "no", with a reason that the caller can be told. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly values: Values = {},
  ) {
    super(code);
    this.name = 'Refusal';
  }
}
