import type { AttentionTable } from './remedy';

export type PrivacyAlertCode = 'deletion_requested' | 'deletion_undone';

export const privacyAttention = {
  deletion_waiting: 'dismiss',
} satisfies AttentionTable;
