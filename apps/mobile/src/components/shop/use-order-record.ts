import { useLiveDoc } from '@/hooks/use-live';
import { getCareRequestPath, getGoodsOrderPath } from '@/services/paths';

const pathBuilders = { goods: getGoodsOrderPath, care: getCareRequestPath };

export type TrackedKind = keyof typeof pathBuilders;

/** Follows the goods order or care request that shares a purchase's id. */
export function useOrderRecord<Doc>(kind: TrackedKind, purchaseId: string) {
  return useLiveDoc<Doc>(pathBuilders[kind](purchaseId), { keep: 'personal' });
}
