import { formatRupees } from '@urjapath/domain/money';
import type { Purchase } from '@urjapath/domain/purchases';
import { useTranslation } from 'react-i18next';
import { FactRows } from '@/components/fact-rows';
import { DebtNote } from '@/components/rides/debt-note';
import { formatRate } from '@/components/rides/vehicle-row';
import { useRide } from '@/hooks/use-rides';
import { formatTimer } from '@/i18n';

export function RideFacts({ purchase }: { purchase: Purchase }) {
  const { t } = useTranslation();
  const { data: ride } = useRide(purchase.product === 'ride' ? purchase.id : null);
  if (!ride?.startedAt || !ride.endedAt) return null;
  return (
    <FactRows
      facts={[
        { label: t('rides.receipt.endedAt'), value: ride.to?.name },
        { label: t('rides.live.time'), value: formatTimer(ride.endedAt - ride.startedAt) },
        { label: t('rides.receipt.rate'), value: formatRate(ride.ratePaise) },
        {
          label: t('rides.receipt.totalCost'),
          value: ride.costPaise > ride.depositPaise ? formatRupees(ride.costPaise) : null,
        },
      ]}
    />
  );
}

export function RideDebtNotice({ purchase }: { purchase: Purchase }) {
  return purchase.product === 'ride' && <DebtNote rideId={purchase.id} />;
}
