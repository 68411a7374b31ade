import { formatRupees } from '@urjapath/domain/money';
import { isEditable } from '@urjapath/domain/office';
import type { Station } from '@urjapath/domain/stations';
import { packTypes } from '@urjapath/domain/vehicles';
import { useTranslation } from 'react-i18next';
import { Section } from '../../components/layout';
import { List, ListItem } from '../../components/lists';
import { EditButton } from '../../forms/action';
import { NumberField, RupeesField } from '../../forms/text-fields';
import { formatPackType, joinParts } from '../../i18n/format';

function PackItem({ station, packType }: { station: Station; packType: string }) {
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

export function PackSection({ station }: { station: Station }) {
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
