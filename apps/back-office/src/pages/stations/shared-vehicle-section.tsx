import { sharedVehicleKinds, type Hub } from '@urjapath/domain/hubs';
import { formatRupees } from '@urjapath/domain/money';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Section } from '../../components/layout';
import { List, ListItem } from '../../components/lists';
import { AddButton, EditButton } from '../../forms/action';
import { Checkbox, CheckboxField, SelectField } from '../../forms/choice-fields';
import { FieldRow } from '../../forms/field';
import { RupeesField, TextField } from '../../forms/text-fields';
import { joinParts } from '../../i18n/format';
import { RemoveVehicleButton, VehicleStatusBadge } from './vehicle-controls';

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

function MoveField() {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
  } = useController({ name: 'intent' });
  const handleChange = (isMove: boolean) => onChange(isMove ? 'move' : 'add');
  return <Checkbox label={t('hubs.move')} isChecked={value === 'move'} onChange={handleChange} />;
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
          <MoveField />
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
                  intent: 'edit',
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
