import { useTranslation } from 'react-i18next';
import { Section } from '@/components/station/section';
import { priceWords } from '@/components/station/words';
import { packName } from '@/components/vehicle-words';
import { formatAge } from '@/i18n';
import { WatchButton } from '@/screens/station/watch-button';
import { OfferRow } from './offer-row';
import type { SectionProps } from './props';

export function Packs({ station, pin, standing, now }: SectionProps) {
  const { t } = useTranslation();
  if (pin.packs.length === 0) return null;
  return (
    <Section
      icon="battery-charging-outline"
      title={t('station.packs.title')}
      footnote={t('station.withGst')}
    >
      {pin.packs.map(({ packType, status, free, pricePaise }) => {
        const stock =
          free > 0 ? t('station.packs.ready', { count: free }) : t('station.packs.none');
        return (
          <OfferRow
            key={packType}
            icon="battery-full"
            title={packName(packType)}
            age={formatAge(station.updatedAt, now)}
            stationStatus={standing.status}
            status={status}
            label={status === 'unknown' ? t('station.status.unknown') : stock}
            price={priceWords({ paise: pricePaise, per: 'pack' })}
          >
            {status === 'busy' && standing.status !== 'closed' && (
              <WatchButton stationId={station.id} target={{ type: 'pack', packType }} />
            )}
          </OfferRow>
        );
      })}
    </Section>
  );
}
