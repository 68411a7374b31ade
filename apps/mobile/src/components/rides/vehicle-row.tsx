import type { SharedVehicle } from '@urjapath/domain/hubs';
import { formatRupees, type Paise } from '@urjapath/domain/money';
import { useTranslation } from 'react-i18next';
import { ItemRow } from '@/components/item-row';
import { Text } from '@/components/text';
import { i18n, joinFacts } from '@/i18n';

export const vehicleIcons = { bike: 'bicycle-outline', car: 'car-outline' } as const;

export function formatRate(ratePaise: Paise): string {
  return i18n.t('station.price.minute', { price: formatRupees(ratePaise) });
}

export function VehicleRow({ vehicle }: { vehicle: SharedVehicle }) {
  const { t } = useTranslation();
  const { kind, label, code, battery, ratePaise } = vehicle;
  return (
    <ItemRow
      icon={vehicleIcons[kind]}
      title={label}
      detail={joinFacts([code, battery && t('rides.battery', { percent: battery.percent })])}
    >
      <Text bold>{formatRate(ratePaise)}</Text>
    </ItemRow>
  );
}
