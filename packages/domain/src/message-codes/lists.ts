export type ListErrorCode = 'list_unreadable';
