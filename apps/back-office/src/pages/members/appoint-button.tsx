import { roles, type Role } from '@urjapath/domain/access';
import type { Member } from '@urjapath/domain/office';
import { officePolicy } from '@urjapath/domain/policy';
import { personAddOutline } from 'ionicons/icons';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StationPicker } from '../../components/pickers';
import { CreateButton, EditButton } from '../../forms/action';
import { SelectField } from '../../forms/choice-fields';
import { OperatorField, PickerField } from '../../forms/picker-field';
import { StationsField } from '../../forms/stations-field';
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
        <StationsField
          key={operatorId}
          name="appointment.stationIds"
          operatorId={operatorId}
          maxCount={officePolicy.maxStationsPerAttendant}
        />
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

export function EditWorkplaceButtons({ member }: { member: Member }) {
  const { t } = useTranslation();
  const { id: userId, operatorId, stations, logins } = member;
  if (!operatorId) return null;
  const stationIds = stations.map(({ id }) => id);
  return (
    <>
      {member.roles.includes('attendant') && (
        <EditButton
          request="staff.member.update"
          label={t('stations.title')}
          title={t('members.editStations', { login: logins[0] })}
          defaultValues={{ userId, appointment: { grant: 'attendant', operatorId, stationIds } }}
        >
          <StationsField
            name="appointment.stationIds"
            operatorId={operatorId}
            maxCount={officePolicy.maxStationsPerAttendant}
            initialStations={stations}
          />
        </EditButton>
      )}
      {member.roles.includes('crew') && (
        <EditButton
          request="staff.member.update"
          label={t('terms.stationKinds.hub')}
          title={t('members.editHub', { login: logins[0] })}
          defaultValues={{ userId, appointment: { grant: 'crew', operatorId } }}
        >
          <HubField operatorId={operatorId} />
        </EditButton>
      )}
    </>
  );
}
