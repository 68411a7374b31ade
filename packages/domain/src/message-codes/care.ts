export type CareErrorCode = 'care_already_open' | 'care_under_way';

export type CareAlertCode =
  'care_confirmed' | 'care_in_review' | 'care_completed' | 'care_cancelled';
