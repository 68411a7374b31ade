import { useTranslation } from 'react-i18next';
import { ItemRow } from '@/components/item-row';
import { Note } from '@/components/note';
import { Section } from '@/components/station/section';
import { Text } from '@/components/text';
import { formatPower } from '@/i18n';
import type { SectionProps } from './props';

export function Listed({ station }: SectionProps) {
  const { t } = useTranslation();
  if (station.source !== 'listed') return null;
  return (
    <>
      <Note tone="grey" message={t('station.listed.note')} />
      {station.listedChargers.length > 0 && (
        <Section icon="flash-outline" title={t('station.listed.chargers')}>
          {station.listedChargers.map(({ standards, powerKw, count }, index) => (
            <ItemRow
              key={index}
              icon="flash"
              tone="grey"
              title={standards.map((plug) => t(`plugs.${plug}`)).join(' + ')}
              detail={t('station.listed.count', { count })}
            >
              {powerKw !== null && <Text bold>{formatPower(powerKw)}</Text>}
            </ItemRow>
          ))}
        </Section>
      )}
    </>
  );
}
