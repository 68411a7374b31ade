export type AccountErrorCode =
  | 'sms_unavailable'
  | 'sms_failed'
  | 'sms_rejected'
  | 'code_too_soon'
  | 'code_limit'
  | 'code_wrong'
  | 'code_spent'
  | 'code_expired'
  | 'phone_taken'
  | 'vehicle_unknown'
  | 'vehicle_invalid'
  | 'vehicle_incompatible'
  | 'works_elsewhere'
  // Firebase Auth's refusals, as the client names them.
  | 'wrong_password'
  | 'email_taken'
  | 'weak_password'
  | 'account_disabled';
