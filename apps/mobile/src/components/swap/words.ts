import type { Pack, SwapRecord } from '@urjapath/domain/bookings';
import type { Fact } from '@/components/fact-rows';
import { i18n } from '@/i18n';

export const chargeLevel = ({ chargePercent }: Pack) =>
  i18n.t('swap.percent', { percent: chargePercent });

export function packFacts({ status, oldPacks, newPacks }: SwapRecord): Fact[] {
  const fact = (label: string) => (pack: Pack) => ({
    label,
    detail: pack.packId,
    value: chargeLevel(pack),
  });
  return [
    ...oldPacks.map(fact(i18n.t(status === 'failed' ? 'swap.keptPack' : 'swap.oldPack'))),
    ...newPacks.map(fact(i18n.t('swap.newPack'))),
  ];
}
