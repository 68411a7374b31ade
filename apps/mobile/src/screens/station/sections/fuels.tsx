import { useTranslation } from 'react-i18next';
import { Section } from '@/components/station/section';
import { priceWords } from '@/components/station/words';
import { formatAge } from '@/i18n';
import { OfferRow } from './offer-row';
import type { SectionProps } from './props';

export function Fuels({ station, pin, standing, now }: SectionProps) {
  const { t } = useTranslation();
  if (pin.fuels.length === 0) return null;
  return (
    <Section
      icon="water-outline"
      title={t('station.fuels.title')}
      footnote={t('station.fuels.note')}
    >
      {pin.fuels.map(({ fuel, unit, status, pricePaise }) => {
        const { updatedAt } = station.fuels.find((offer) => offer.fuel === fuel) ?? station;
        return (
          <OfferRow
            key={fuel}
            icon={unit === 'kg' ? 'flame' : 'water'}
            title={t(`fuels.${fuel}`)}
            age={formatAge(updatedAt, now)}
            stationStatus={standing.status}
            status={status}
            label={status === 'offline' ? t('station.fuels.out') : t(`station.status.${status}`)}
            price={priceWords(pricePaise === null ? null : { paise: pricePaise, per: unit })}
          />
        );
      })}
    </Section>
  );
}
