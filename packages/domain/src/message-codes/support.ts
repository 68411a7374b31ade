export type SupportErrorCode = 'ticket_full' | 'ticket_photo_limit';

export type SupportAlertCode = 'ticket_answered' | 'ticket_closed';
