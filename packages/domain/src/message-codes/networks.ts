import type { AttentionTable } from './remedy';

export const networkAttention = {
  network_failing: 'dismiss',
} satisfies AttentionTable;
