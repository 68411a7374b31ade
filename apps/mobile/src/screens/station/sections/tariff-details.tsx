import { formatRupees, toPaise } from '@urjapath/domain/money';
import { useTranslation } from 'react-i18next';
import { FactRows } from '@/components/fact-rows';
import { Section } from '@/components/station/section';
import { tariffFacts } from '@/components/station/tariff-words';
import type { SectionProps } from './props';

export function TariffDetails({ selected }: SectionProps) {
  const { t } = useTranslation();
  if (!selected?.tariff || !selected.price || selected.price.free) return null;
  const { perKwh, perKwhPaise } = selected.price;
  const sum = { before: formatRupees(toPaise(perKwh)), after: formatRupees(perKwhPaise) };
  return (
    <Section
      icon="pricetag-outline"
      title={t('station.tariff.title')}
      footnote={perKwhPaise > 0 ? t('station.tariff.gstSum', sum) : t('station.withGst')}
    >
      <FactRows facts={tariffFacts(selected.tariff)} />
    </Section>
  );
}
