import type { Operator } from '@urjapath/domain/flags';
import { gstinStateCode, gstStates } from '@urjapath/domain/input';
import { useTranslation } from 'react-i18next';
import { LinkButton } from '../../components/button';
import { Section } from '../../components/layout';
import { List, ListItem } from '../../components/lists';
import { QueryState } from '../../components/query-state';
import { ActionButton, AddButton } from '../../forms/action';
import { SelectField } from '../../forms/choice-fields';
import { TextField } from '../../forms/text-fields';
import { useRequestQuery } from '../../hooks/requests';
import { joinParts } from '../../i18n/format';
import { StationField } from './station-field';

const getStateName = (stateCode: string) => gstStates[stateCode] ?? stateCode;

const STATE_CODES = Object.keys(gstStates).sort((a, b) =>
  getStateName(a).localeCompare(getStateName(b)),
);

function GstinSection({ operator }: { operator: Operator }) {
  const { t } = useTranslation();
  const { id: operatorId, legal, registrations = {} } = operator;
  const addButton = (
    <AddButton
      request="staff.gstin.save"
      title={t('books.gstins.add')}
      description={t('books.gstins.addDescription')}
      defaultValues={{ operatorId }}
    >
      <TextField
        name="gstin"
        autoCapitalize="characters"
        label={t('books.columns.gstin')}
        error={t('books.gstins.error')}
      />
      <TextField name="address" isMultiline label={t('books.gstins.address')} />
    </AddButton>
  );
  return (
    <Section
      title={t('books.gstins.title')}
      subtitle={t('books.gstins.subtitle')}
      actions={addButton}
    >
      <List emptyMessage={t('books.gstins.empty')}>
        {legal?.gstin && (
          <ListItem
            title={getStateName(gstinStateCode(legal.gstin))}
            subtitle={joinParts(legal.gstin, t('books.gstins.main'))}
          >
            <LinkButton variant="text" to="/settings">
              {t('books.gstins.editMain')}
            </LinkButton>
          </ListItem>
        )}
        {STATE_CODES.filter((stateCode) => stateCode in registrations).map((stateCode) => (
          <ListItem
            key={stateCode}
            title={getStateName(stateCode)}
            subtitle={joinParts(registrations[stateCode]?.gstin, registrations[stateCode]?.address)}
          >
            <ActionButton
              request="staff.gstin.remove"
              isDestructive
              label={t('common.remove')}
              title={t('common.removeNamed', { name: getStateName(stateCode) })}
              description={t('books.gstins.removeDescription')}
              successMessage={t('common.removed')}
              defaultValues={{ operatorId, stateCode }}
            />
          </ListItem>
        ))}
      </List>
    </Section>
  );
}

function StationStateItem({ stationId, stateCode }: { stationId: string; stateCode: string }) {
  const { t } = useTranslation();
  const { data } = useRequestQuery('staff.station.get', { stationId });
  const name = data?.station.name ?? t('common.station');
  return (
    <ListItem title={name} subtitle={getStateName(stateCode)}>
      <ActionButton
        request="staff.gstin.setStationState"
        isDestructive
        label={t('common.remove')}
        title={t('books.stationStates.remove', { name })}
        successMessage={t('common.removed')}
        defaultValues={{ stationId, stateCode: null }}
      />
    </ListItem>
  );
}

function StationStateSection({ operator }: { operator: Operator }) {
  const { t } = useTranslation();
  const addButton = (
    <AddButton request="staff.gstin.setStationState" title={t('books.stationStates.add')}>
      <StationField operatorId={operator.id} />
      <SelectField
        name="stateCode"
        label={t('books.stationStates.state')}
        options={STATE_CODES}
        getLabel={getStateName}
      />
    </AddButton>
  );
  return (
    <Section
      title={t('books.stationStates.title')}
      subtitle={t('books.stationStates.subtitle')}
      actions={addButton}
    >
      <List emptyMessage={t('books.stationStates.empty')}>
        {Object.entries(operator.stationStates ?? {}).map(([stationId, stateCode]) => (
          <StationStateItem key={stationId} stationId={stationId} stateCode={stateCode} />
        ))}
      </List>
    </Section>
  );
}

export function RegistrationSections({ operatorId }: { operatorId: string }) {
  const query = useRequestQuery('staff.operator.get', { operatorId });
  return (
    <QueryState query={query}>
      {(operator) => (
        <div className="min-w-0 space-y-4">
          <GstinSection operator={operator} />
          <StationStateSection operator={operator} />
        </div>
      )}
    </QueryState>
  );
}
