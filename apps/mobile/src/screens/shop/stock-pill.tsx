import { shopPolicy } from '@urjapath/domain/policy';
import { useTranslation } from 'react-i18next';
import { StatusPill } from '@/components/status-pill';

export function StockPill({ stock }: { stock: number }) {
  const { t } = useTranslation();
  if (stock === 0) return <StatusPill tone="grey" label={t('shop.stock.none')} />;
  if (stock > shopPolicy.lowStock)
    return <StatusPill tone="green" label={t('shop.stock.plenty')} />;
  return <StatusPill tone="amber" label={t('shop.stock.few', { count: stock })} />;
}
