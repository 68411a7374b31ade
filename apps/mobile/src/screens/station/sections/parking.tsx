import { formatRupees } from '@urjapath/domain/money';
import { useTranslation } from 'react-i18next';
import { ItemRow } from '@/components/item-row';
import { Section } from '@/components/station/section';
import { Text } from '@/components/text';
import type { SectionProps } from './props';

export function Parking({ station: { parking } }: SectionProps) {
  const { t } = useTranslation();
  if (!parking) return null;
  return (
    <Section icon="car-outline" title={t('station.parking.title')}>
      <ItemRow
        title={t('station.parking.spaces', { count: parking.capacity })}
        detail={t('station.parking.note')}
      >
        <Text bold>
          {parking.feePaise > 0 ? formatRupees(parking.feePaise) : t('station.price.free')}
        </Text>
      </ItemRow>
    </Section>
  );
}
