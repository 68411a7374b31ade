import { sharedVehicleKinds, type Hub } from '@urjapath/domain/hubs';
import { formatRupees } from '@urjapath/domain/money';
import type { InputOf } from '@urjapath/domain/requests';
import { plugs } from '@urjapath/domain/stations';
import { packTypes } from '@urjapath/domain/vehicles';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/badge';
import { Section } from '../../components/layout';
import { List, ListItem } from '../../components/lists';
import { ActionButton, AddButton, EditButton } from '../../forms/action';
import { CheckboxField, CheckboxGroupField, SelectField } from '../../forms/choice-fields';
import { FieldRow } from '../../forms/field';
import { RupeesField, TextField } from '../../forms/text-fields';
import { formatPackType, joinParts } from '../../i18n/format';

function VehicleStatusBadge({ vehicle }: { vehicle: { taken: boolean; inService: boolean } }) {
  const { t } = useTranslation();
  if (vehicle.taken) return <Badge tone="blue">{t('hubs.inUse')}</Badge>;
  if (vehicle.inService) return <Badge tone="green">{t('hubs.ready')}</Badge>;
  return <Badge tone="grey">{t('hubs.outOfService')}</Badge>;
}

function RemoveVehicleButton({
  name,
  ...input
}: Omit<InputOf<'staff.hub.removeVehicle'>, 'reason'> & { name: string }) {
  const { t } = useTranslation();
  return (
    <ActionButton
      request="staff.hub.removeVehicle"
      isDestructive
      label={t('common.remove')}
      title={t('common.removeNamed', { name })}
      successMessage={t('common.removed')}
      defaultValues={input}
    />
  );
}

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
              defaultValues={{ hubId, vehicle: { ...vehicle, plate } }}
            >
              <SupportVehicleFields />
            </EditButton>
          </ListItem>
        ))}
      </List>
    </Section>
  );
}

function SharedVehicleFields() {
  const { t } = useTranslation();
  return (
    <>
      <FieldRow>
        <TextField name="vehicle.label" label={t('common.name')} />
        <SelectField
          name="vehicle.kind"
          label={t('common.kind')}
          options={sharedVehicleKinds}
          getLabel={(kind) => t(`hubs.vehicleKinds.${kind}`)}
        />
        <RupeesField name="vehicle.ratePaise" label={t('hubs.rate')} error={t('hubs.rateError')} />
        <RupeesField
          name="vehicle.depositPaise"
          label={t('hubs.deposit')}
          error={t('hubs.depositError')}
        />
      </FieldRow>
      <CheckboxField name="vehicle.inService" label={t('hubs.inService')} />
    </>
  );
}

export function SharedVehicleSection({ hub: { id: hubId, sharedVehicles } }: { hub: Hub }) {
  const { t } = useTranslation();
  return (
    <Section
      title={t('hubs.sharedVehicles')}
      actions={
        <AddButton
          request="staff.hub.saveSharedVehicle"
          title={t('hubs.addSharedVehicle')}
          defaultValues={{ hubId, vehicle: { kind: 'bike', inService: true } }}
        >
          <TextField
            name="vehicle.code"
            autoCapitalize="characters"
            label={t('hubs.lockCode')}
            error={t('hubs.lockCodeError')}
          />
          <SharedVehicleFields />
        </AddButton>
      }
    >
      <List emptyMessage={t('hubs.noSharedVehicles')}>
        {sharedVehicles.map((vehicle) => {
          const { id, code, kind, label, ratePaise, depositPaise, inService } = vehicle;
          return (
            <ListItem
              key={id}
              title={code}
              subtitle={joinParts(
                label,
                t('hubs.ratePerMinute', { rate: formatRupees(ratePaise) }),
              )}
            >
              <VehicleStatusBadge vehicle={vehicle} />
              <RemoveVehicleButton
                hubId={hubId}
                fleet="sharedVehicles"
                vehicleId={id}
                name={code}
              />
              <EditButton
                request="staff.hub.saveSharedVehicle"
                title={t('common.editNamed', { name: code })}
                defaultValues={{
                  hubId,
                  vehicle: { code, kind, label, ratePaise, depositPaise, inService },
                }}
              >
                <SharedVehicleFields />
              </EditButton>
            </ListItem>
          );
        })}
      </List>
    </Section>
  );
}
