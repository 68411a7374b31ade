import type { ChargerOffer } from '@urjapath/domain/charging';
import { toPaise } from '@urjapath/domain/money';
import type { Station } from '@urjapath/domain/stations';
import { priceSummary, type ChargePlan, type Tariff } from '@urjapath/domain/tariffs';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/card';
import { Divider } from '@/components/divider';
import { FactRows } from '@/components/fact-rows';
import { ItemRow } from '@/components/item-row';
import { tariffFacts } from '@/components/station/tariff-words';
import { connectorWords } from '@/components/station/words';
import { Text } from '@/components/text';
import { useNow } from '@/hooks/use-now';
import { joinFacts, sentence } from '@/i18n';

function Prices({ tariff, plan, zone }: { tariff: Tariff; plan: ChargePlan; zone: string }) {
  const { t } = useTranslation();
  const { free, perKwh, perKwhPaise } = priceSummary(tariff, plan, zone);
  if (free) return <Text bold>{t('station.price.free')}</Text>;

  const rules = tariffFacts(tariff);
  const headline =
    perKwhPaise > 0 &&
    sentence('charge.priceWithGst', { netPaise: toPaise(perKwh), grossPaise: perKwhPaise });
  return (
    <>
      {!!headline && (
        <Text variant="lead" bold>
          {headline}
        </Text>
      )}
      {(rules.length > 1 || !headline) && (
        <>
          <FactRows facts={rules} />
          <Text variant="note" color="quiet">
            {t('charge.gstIncluded')}
          </Text>
        </>
      )}
    </>
  );
}

/** Which charger this is, and what it costs. */
export function ChargerCard({ station, offer }: { station: Station; offer: ChargerOffer }) {
  const { t } = useTranslation();
  const { connector, tariff } = offer;
  const plan = { startAt: useNow(), powerKw: connector.powerKw };
  return (
    <Card>
      <ItemRow
        icon="flash"
        title={station.name}
        detail={joinFacts([connector.label, connectorWords(connector)])}
      />
      <Divider />
      {tariff ? (
        <Prices tariff={tariff} plan={plan} zone={station.timeZone} />
      ) : (
        <Text bold>{t('station.price.unavailable')}</Text>
      )}
    </Card>
  );
}
