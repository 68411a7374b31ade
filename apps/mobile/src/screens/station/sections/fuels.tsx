import type { PinFuel } from '@urjapath/domain/pins';
import { getCurrentReports } from '@urjapath/domain/stations';
import { useTranslation } from 'react-i18next';
import { QueueReportButton } from '@/components/station/queue-report-button';
import { ReportLines } from '@/components/station/report-lines';
import { Section } from '@/components/station/section';
import { priceWords } from '@/components/station/words';
import { formatAge } from '@/i18n';
import { WatchButton } from '@/screens/station/watch-button';
import { OfferRow } from './offer-row';
import type { SectionProps } from './props';

function FuelRow({ offer, station, standing, now }: SectionProps & { offer: PinFuel }) {
  const { t } = useTranslation();
  const { fuel, unit, status, pricePaise } = offer;
  const { updatedAt } = station.fuels.find((stored) => stored.fuel === fuel) ?? station;
  const isOut = status === 'offline';
  const isOpen = standing.status !== 'closed';
  return (
    <OfferRow
      icon={unit === 'kg' ? 'flame' : 'water'}
      title={t(`fuels.${fuel}`)}
      age={formatAge(updatedAt, now)}
      stationStatus={standing.status}
      status={status}
      label={isOut ? t('station.fuels.out') : t(`station.status.${status}`)}
      price={priceWords(pricePaise === null ? null : { paise: pricePaise, per: unit })}
    >
      {isOpen && isOut && <WatchButton stationId={station.id} target={{ type: 'fuel', fuel }} />}
      {isOpen && !isOut && (
        <>
          <ReportLines reports={getCurrentReports(offer, now)} now={now} />
          <QueueReportButton kind="link" stationId={station.id} fuel={fuel} />
        </>
      )}
    </OfferRow>
  );
}

export function Fuels(props: SectionProps) {
  const { t } = useTranslation();
  const { pin, mainFuel } = props;
  if (pin.fuels.length === 0) return null;
  const offers = [...pin.fuels].sort(
    (a, b) => Number(b.fuel === mainFuel) - Number(a.fuel === mainFuel),
  );
  return (
    <Section
      icon="water-outline"
      title={t('station.fuels.title')}
      footnote={t('station.fuels.note')}
    >
      {offers.map((offer) => (
        <FuelRow key={offer.fuel} offer={offer} {...props} />
      ))}
    </Section>
  );
}
