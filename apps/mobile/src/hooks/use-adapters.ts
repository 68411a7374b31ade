import type { Adapters } from '@/adapters';
import { backend } from '@/services/backend';

export function useAdapters(): Adapters {
  return backend().adapters;
}
