import type { Operator } from '@urjapath/domain/flags';
import { getOperatorPath } from '@/services/paths';
import { useLiveDoc } from './use-live';

export function useOperator(operatorId: string | null) {
  return useLiveDoc<Operator>(operatorId && getOperatorPath(operatorId), { keep: 'public' });
}
