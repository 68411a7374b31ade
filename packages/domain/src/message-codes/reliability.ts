import type { AttentionTable } from './remedy';

export const reliabilityAttention = {
  fault_reported: 'dismiss',
} satisfies AttentionTable;
