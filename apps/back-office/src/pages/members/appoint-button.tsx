import { roles, type Role } from '@urjapath/domain/access';
import { officePolicy } from '@urjapath/domain/policy';
import type { Station } from '@urjapath/domain/stations';
import { closeOutline, personAddOutline } from 'ionicons/icons';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/button';
import { List, ListItem } from '../../components/lists';
import { StationPicker } from '../../components/pickers';
import { CreateButton } from '../../forms/action';
import { SelectField } from '../../forms/choice-fields';
import { OperatorField, PickerField } from '../../forms/picker-field';
import { TextField } from '../../forms/text-fields';
import { useStaff, type StaffRole } from '../../hooks/staff';

export function getGrantableRoles(role: StaffRole): readonly Role[] {
  return role === 'admin' ? roles : ['crew', 'attendant'];
}

function HubField({ operatorId }: { operatorId: string }) {
  const { t } = useTranslation();
  const {
    field: { onChange },
    fieldState,
  } = useController({ name: 'appointment.hubId', shouldUnregister: true });
  const [hubName, setHubName] = useState<string>();
  return (
    <PickerField label={t('terms.stationKinds.hub')} text={hubName} isInvalid={fieldState.invalid}>
      {(close) => (
        <StationPicker
          operatorId={operatorId}
          kind="hub"
          onSelect={(hub) => {
            onChange(hub.id);
            setHubName(hub.name);
            close();
          }}
        />
      )}
    </PickerField>
  );
}

function StationsField({ operatorId }: { operatorId: string }) {
  const { t } = useTranslation();
  const {
    field: { onChange },
    fieldState,
  } = useController({ name: 'appointment.stationIds', shouldUnregister: true });
  const [stations, setStations] = useState<Station[]>([]);
  const excludeStation = (stationId: string) => stations.filter(({ id }) => id !== stationId);

  function updateStations(nextStations: Station[]): void {
    setStations(nextStations);
    onChange(nextStations.map(({ id }) => id));
  }

  return (
    <div>
      <PickerField
        label={t('stations.title')}
        text={t('members.addStation')}
        error={t('members.stationsError', { limit: officePolicy.maxStationsPerAttendant })}
        isInvalid={fieldState.invalid}
      >
        {(close) => (
          <StationPicker
            operatorId={operatorId}
            onSelect={(station) => {
              updateStations([...excludeStation(station.id), station]);
              close();
            }}
          />
        )}
      </PickerField>
      <List>
        {stations.map(({ id, name }) => (
          <ListItem key={id} title={name}>
            <IconButton
              icon={closeOutline}
              label={t('common.removeNamed', { name })}
              onClick={() => updateStations(excludeStation(id))}
            />
          </ListItem>
        ))}
      </List>
    </div>
  );
}

function AppointmentFields() {
  const { t } = useTranslation();
  const staff = useStaff();
  const role: Role = useWatch({ name: 'appointment.grant' });
  const operatorId: string | undefined = useWatch({ name: 'appointment.operatorId' });
  return (
    <>
      <SelectField
        name="appointment.grant"
        label={t('members.role')}
        hint={t(`members.roleHints.${role}`)}
        options={getGrantableRoles(staff.role)}
        getLabel={(option) => t(`terms.roles.${option}`)}
      />
      {role !== 'admin' && <OperatorField name="appointment.operatorId" />}
      {operatorId && role === 'crew' && <HubField key={operatorId} operatorId={operatorId} />}
      {operatorId && role === 'attendant' && (
        <StationsField key={operatorId} operatorId={operatorId} />
      )}
    </>
  );
}

export function AppointButton() {
  const { t } = useTranslation();
  const { operator } = useStaff();
  return (
    <CreateButton
      request="staff.member.grant"
      icon={personAddOutline}
      title={t('members.appoint')}
      description={t('members.appointDescription')}
      successMessage={t('members.appointed')}
      defaultValues={{ appointment: { grant: 'attendant', operatorId: operator?.id } }}
    >
      <TextField
        name="contact"
        autoCapitalize="none"
        label={t('members.contact')}
        error={t('members.contactError')}
      />
      <AppointmentFields />
    </CreateButton>
  );
}
