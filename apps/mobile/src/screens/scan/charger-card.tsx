import type { ChargerOffer } from '@urjapath/domain/charging';
import type { Station } from '@urjapath/domain/stations';
import { priceSummary } from '@urjapath/domain/tariffs';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/card';
import { Divider } from '@/components/divider';
import { FactRows } from '@/components/fact-rows';
import { ItemRow } from '@/components/item-row';
import { Text } from '@/components/text';
import { useNow } from '@/hooks/use-now';
import { describePlug, priceFacts } from './charger-words';

/** Which charger this is, and what it costs. */
export function ChargerCard({ station, offer }: { station: Station; offer: ChargerOffer }) {
  const { t } = useTranslation();
  const startAt = useNow();
  const { connector, tariff } = offer;
  const price =
    tariff && priceSummary(tariff, { startAt, powerKw: connector.powerKw }, station.timeZone);
  return (
    <Card>
      <ItemRow
        icon="flash"
        title={station.name}
        detail={`${connector.label} · ${describePlug(connector)}`}
      />
      <Divider />
      <FactRows
        facts={price ? priceFacts(price) : [{ label: t('scan.price'), value: t('charge.noPrice') }]}
      />
      {price?.varies && (
        <Text variant="note" color="quiet">
          {t('charge.varies')}
        </Text>
      )}
    </Card>
  );
}
