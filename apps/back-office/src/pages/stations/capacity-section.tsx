import { formatRupees } from '@urjapath/domain/money';
import { isEditable } from '@urjapath/domain/office';
import type { Station } from '@urjapath/domain/stations';
import { useTranslation } from 'react-i18next';
import { Section } from '../../components/layout';
import { List, ListItem } from '../../components/lists';
import { ActionButton, EditButton } from '../../forms/action';
import { FieldRow } from '../../forms/field';
import { NumberField, RupeesField } from '../../forms/text-fields';

export function SlotCapacityField({ name }: { name: string }) {
  const { t } = useTranslation();
  return (
    <NumberField
      name={name}
      label={t('stations.capacity.label')}
      hint={t('stations.capacity.hint')}
      error={t('stations.countError')}
    />
  );
}

export function CapacitySection({ station }: { station: Station }) {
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
              <SlotCapacityField name="changes.slotCapacity" />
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
