import { toPaise } from '@urjapath/domain/money';
import { isEditable } from '@urjapath/domain/office';
import { listPolicy } from '@urjapath/domain/policy';
import { fuels, type Fuel, type Station } from '@urjapath/domain/stations';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/badge';
import { Section } from '../../components/layout';
import { List, ListItem } from '../../components/lists';
import { EditButton } from '../../forms/action';
import { RupeesField } from '../../forms/text-fields';
import { formatFuelPrice } from '../../i18n/format';

function FuelItem({ station, fuel }: { station: Station; fuel: Fuel }) {
  const { t } = useTranslation();
  const offer = station.fuels.find((candidate) => candidate.fuel === fuel);
  const pricePaise = offer?.pricePerUnit ? toPaise(offer.pricePerUnit) : null;
  const name = t(`terms.fuels.${fuel}`);
  return (
    <ListItem title={name} subtitle={offer ? formatFuelPrice(offer) : t('stations.notSold')}>
      {offer?.available === false && <Badge tone="red">{t('counter.out')}</Badge>}
      <EditButton
        request="staff.station.update"
        title={t('stations.editPrice', { name })}
        defaultValues={{ stationId: station.id, changes: { fuel: { fuel, pricePaise } } }}
      >
        <RupeesField
          name="changes.fuel.pricePaise"
          isNullable
          label={t('stations.pumpPrice')}
          hint={t('stations.priceHint')}
          error={t('stations.pumpPriceError', listPolicy.pumpPrices[fuel])}
        />
      </EditButton>
    </ListItem>
  );
}

export function FuelSection({ station }: { station: Station }) {
  const { t } = useTranslation();
  if (!isEditable(station, 'fuel')) return null;
  return (
    <Section title={t('stations.fuelPrices')}>
      <List>
        {fuels.map((fuel) => (
          <FuelItem key={fuel} station={station} fuel={fuel} />
        ))}
      </List>
    </Section>
  );
}
