import type { AttentionTable } from './remedy';

export const reconcileAttention = {
  books_differ: 'dismiss',
} satisfies AttentionTable;
