import type { Purchase } from '@urjapath/domain/purchases';
import { useTranslation } from 'react-i18next';
import { FactRows } from '@/components/fact-rows';
import { formatQuantity } from '@/components/mobility/format';
import { useMobilityRequest } from '@/hooks/use-mobility';

export function MobilityFacts({ purchase }: { purchase: Purchase }) {
  const { t } = useTranslation();
  const { data: request } = useMobilityRequest(
    purchase.product === 'mobility' ? purchase.id : null,
  );
  if (!request) return null;
  const { help, delivered, supportVehicle } = request;
  return (
    <FactRows
      facts={[
        { label: t('mobility.facts.ordered'), value: formatQuantity(help) },
        {
          label: t('mobility.facts.delivered'),
          value: delivered === null ? null : formatQuantity(help, delivered),
        },
        { label: t('mobility.facts.supportVehicle'), value: supportVehicle?.id },
      ]}
    />
  );
}
