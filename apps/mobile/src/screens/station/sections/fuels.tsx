import { useTranslation } from 'react-i18next';
import { ItemRow } from '@/components/item-row';
import { formatAge } from '@/i18n';
import { priceWords } from '../words';
import { OfferTag } from './offer-tag';
import type { SectionProps } from './props';
import { Section } from './section';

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
          <ItemRow
            key={fuel}
            icon={unit === 'kg' ? 'flame' : 'water'}
            tone={status === 'available' && standing.status !== 'closed' ? 'green' : 'grey'}
            title={t(`fuels.${fuel}`)}
            detail={t('station.updated', { age: formatAge(updatedAt, now) })}
          >
            <OfferTag
              stationStatus={standing.status}
              status={status}
              label={status === 'offline' ? t('station.fuels.out') : t(`station.status.${status}`)}
              price={priceWords(pricePaise === null ? null : { paise: pricePaise, per: unit })}
            />
          </ItemRow>
        );
      })}
    </Section>
  );
}
