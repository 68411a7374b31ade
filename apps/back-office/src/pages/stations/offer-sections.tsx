import { formatRupees, toPaise } from '@urjapath/domain/money';
import { isEditable } from '@urjapath/domain/office';
import { listPolicy } from '@urjapath/domain/policy';
import { fuels, type Fuel, type Station } from '@urjapath/domain/stations';
import { packTypes } from '@urjapath/domain/vehicles';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/badge';
import { Section } from '../../components/layout';
import { List, ListItem } from '../../components/lists';
import { ActionButton, EditButton } from '../../forms/action';
import { FieldRow } from '../../forms/field';
import { NumberField, RupeesField } from '../../forms/text-fields';
import { formatFuelPrice, formatPackType, joinParts } from '../../i18n/format';

interface StationProps {
  station: Station;
}

function FuelItem({ station, fuel }: StationProps & { fuel: Fuel }) {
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

export function FuelSection({ station }: StationProps) {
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

function PackItem({ station, packType }: StationProps & { packType: string }) {
  const { t } = useTranslation();
  const stock = station.packs.find((candidate) => candidate.packType === packType);
  const name = formatPackType(packType);
  const stationId = station.id;
  return (
    <ListItem
      title={name}
      subtitle={
        stock
          ? joinParts(
              formatRupees(stock.pricePaise),
              t('stations.packs.stock', { ready: stock.ready, held: stock.held }),
            )
          : t('stations.notSold')
      }
    >
      {stock && (
        <EditButton
          request="staff.station.update"
          label={t('common.stock')}
          title={t('common.editStock', { name })}
          defaultValues={{ stationId, changes: { stock: { packType, ready: stock.ready } } }}
        >
          <NumberField
            name="changes.stock.ready"
            label={t('stations.packs.ready')}
            hint={t('stations.packs.readyHint')}
            error={t('stations.countError')}
          />
        </EditButton>
      )}
      <EditButton
        request="staff.station.update"
        label={t('common.price')}
        title={t('stations.editPrice', { name })}
        defaultValues={{
          stationId,
          changes: { pack: { packType, pricePaise: stock?.pricePaise ?? null } },
        }}
      >
        <RupeesField
          name="changes.pack.pricePaise"
          isNullable
          label={t('stations.packs.price')}
          hint={t('stations.priceHint')}
        />
      </EditButton>
    </ListItem>
  );
}

export function PackSection({ station }: StationProps) {
  const { t } = useTranslation();
  if (!isEditable(station, 'pack')) return null;
  return (
    <Section title={t('stations.packs.title')}>
      <List>
        {packTypes.map((packType) => (
          <PackItem key={packType} station={station} packType={packType} />
        ))}
      </List>
    </Section>
  );
}

export function CapacitySection({ station }: StationProps) {
  const { t } = useTranslation();
  const { id: stationId, slotCapacity, parking } = station;
  const takesBookings = isEditable(station, 'slotCapacity');
  if (!isEditable(station, 'parking')) return null;
  return (
    <Section title={t('stations.capacity.title')}>
      <List>
        {takesBookings && (
          <ListItem
            title={t('stations.capacity.bookings')}
            subtitle={t('stations.capacity.summary', { count: slotCapacity })}
          >
            <EditButton
              request="staff.station.update"
              title={t('stations.capacity.edit')}
              defaultValues={{ stationId, changes: { slotCapacity } }}
            >
              <NumberField
                name="changes.slotCapacity"
                label={t('stations.capacity.label')}
                hint={t('stations.capacity.hint')}
                error={t('stations.countError')}
              />
            </EditButton>
          </ListItem>
        )}
        <ListItem
          title={t('terms.orderKinds.parking')}
          subtitle={
            parking
              ? t('stations.parking.summary', {
                  count: parking.capacity,
                  fee: formatRupees(parking.feePaise),
                })
              : t('stations.notSold')
          }
        >
          {parking && (
            <ActionButton
              request="staff.station.update"
              isDestructive
              label={t('common.remove')}
              title={t('stations.parking.remove')}
              defaultValues={{ stationId, changes: { parking: null } }}
            />
          )}
          <EditButton
            request="staff.station.update"
            title={t('stations.parking.edit')}
            defaultValues={{ stationId, changes: { parking: parking ?? {} } }}
          >
            <FieldRow>
              <NumberField
                name="changes.parking.capacity"
                label={t('stations.parking.spaces')}
                error={t('stations.parking.spacesError')}
              />
              <RupeesField name="changes.parking.feePaise" label={t('stations.parking.fee')} />
            </FieldRow>
          </EditButton>
        </ListItem>
      </List>
    </Section>
  );
}
