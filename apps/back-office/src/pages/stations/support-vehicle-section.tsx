import { type Hub } from '@urjapath/domain/hubs';
import { plugs } from '@urjapath/domain/stations';
import { packTypes } from '@urjapath/domain/vehicles';
import { useTranslation } from 'react-i18next';
import { Section } from '../../components/layout';
import { List, ListItem } from '../../components/lists';
import { AddButton, EditButton } from '../../forms/action';
import { CheckboxField, CheckboxGroupField } from '../../forms/choice-fields';
import { TextField } from '../../forms/text-fields';
import { formatPackType } from '../../i18n/format';
import { RemoveVehicleButton, VehicleStatusBadge } from './vehicle-controls';

function SupportVehicleFields() {
  const { t } = useTranslation();
  return (
    <>
      <TextField name="vehicle.label" label={t('common.name')} />
      <CheckboxField name="vehicle.inService" label={t('hubs.inService')} />
      <CheckboxGroupField
        name="vehicle.plugs"
        label={t('hubs.plugs')}
        options={plugs}
        getLabel={(plug) => t(`terms.plugs.${plug}`)}
      />
      <CheckboxGroupField
        name="vehicle.packTypes"
        label={t('hubs.packs')}
        options={packTypes}
        getLabel={formatPackType}
      />
    </>
  );
}

export function SupportVehicleSection({ hub: { id: hubId, supportVehicles } }: { hub: Hub }) {
  const { t } = useTranslation();
  return (
    <Section
      title={t('hubs.supportVehicles')}
      actions={
        <AddButton
          request="staff.hub.saveSupportVehicle"
          title={t('hubs.addSupportVehicle')}
          defaultValues={{ hubId, vehicle: { plugs: [], packTypes: [], inService: true } }}
        >
          <TextField
            name="vehicle.plate"
            autoCapitalize="characters"
            label={t('hubs.plate')}
            error={t('hubs.plateError')}
          />
          <SupportVehicleFields />
        </AddButton>
      }
    >
      <List emptyMessage={t('hubs.noSupportVehicles')}>
        {supportVehicles.map(({ id: plate, ...vehicle }) => (
          <ListItem key={plate} title={plate} subtitle={vehicle.label}>
            <VehicleStatusBadge vehicle={vehicle} />
            <RemoveVehicleButton
              hubId={hubId}
              fleet="supportVehicles"
              vehicleId={plate}
              name={plate}
            />
            <EditButton
              request="staff.hub.saveSupportVehicle"
              title={t('common.editNamed', { name: plate })}
              defaultValues={{ hubId, intent: 'edit', vehicle: { ...vehicle, plate } }}
            >
              <SupportVehicleFields />
            </EditButton>
          </ListItem>
        ))}
      </List>
    </Section>
  );
}
