import { formatPhone } from '@urjapath/domain/input';
import { formatRupees } from '@urjapath/domain/money';
import type { StaffFleet } from '@urjapath/domain/requests';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/badge';
import { Section, Toolbar } from '../../components/layout';
import { List, ListItem, Property, PropertyList } from '../../components/lists';
import { Drawer } from '../../components/modal';
import { QueryState } from '../../components/query-state';
import { ActionButton } from '../../forms/action';
import { RupeesField, TextField } from '../../forms/text-fields';
import { useRequestQuery } from '../../hooks/requests';
import { formatDate, formatDateTime, joinParts } from '../../i18n/format';

const STATUS_TONES = { active: 'green', overdue: 'red', suspended: 'grey' } as const;

export function FleetStatusBadge({ fleet: { status } }: { fleet: StaffFleet }) {
  const { t } = useTranslation();
  return <Badge tone={STATUS_TONES[status]}>{t(`fleets.statuses.${status}`)}</Badge>;
}

function FleetActions({ fleet }: { fleet: StaffFleet }) {
  const { t } = useTranslation();
  const { id: fleetId, creditLimitPaise, isSuspended, owedPaise } = fleet;
  const transferFields = (
    <>
      <RupeesField name="amountPaise" label={t('fleets.amountField')} />
      <TextField name="reference" label={t('fleets.referenceField')} />
    </>
  );
  return (
    <Toolbar>
      <ActionButton
        request="staff.fleet.setCredit"
        variant="primary"
        title={t('fleets.setCredit')}
        description={t('fleets.setCreditDescription')}
        defaultValues={{ fleetId, creditLimitPaise }}
      >
        <RupeesField name="creditLimitPaise" label={t('fleets.creditLimitField')} />
      </ActionButton>
      <ActionButton
        request="staff.fleet.recordTransfer"
        isRoutine
        title={t('fleets.recordTransfer')}
        description={t('fleets.recordTransferDescription')}
        defaultValues={{ fleetId, direction: 'received' }}
      >
        {transferFields}
      </ActionButton>
      {owedPaise < 0 && (
        <ActionButton
          request="staff.fleet.recordTransfer"
          isRoutine
          title={t('fleets.recordReturn')}
          description={t('fleets.recordReturnDescription')}
          defaultValues={{ fleetId, direction: 'returned', amountPaise: -owedPaise }}
        >
          {transferFields}
        </ActionButton>
      )}
      <ActionButton
        request="staff.fleet.suspend"
        isDestructive={!isSuspended}
        title={isSuspended ? t('fleets.resume') : t('fleets.suspend')}
        description={isSuspended ? undefined : t('fleets.suspendDescription')}
        defaultValues={{ fleetId, isSuspended: !isSuspended }}
      />
    </Toolbar>
  );
}

export function FleetDrawer({ fleetId, onClose }: { fleetId: string; onClose(): void }) {
  const { t } = useTranslation();
  const query = useRequestQuery('staff.fleet.get', { fleetId });
  return (
    <Drawer title={query.data?.fleet.billing.name ?? t('fleets.fleet')} onClose={onClose}>
      <QueryState query={query}>
        {({ fleet, managers, payments }) => (
          <>
            <FleetActions fleet={fleet} />
            <Section title={t('fleets.balance')} actions={<FleetStatusBadge fleet={fleet} />}>
              <PropertyList>
                <Property label={t('fleets.creditLimit')}>
                  {formatRupees(fleet.creditLimitPaise)}
                </Property>
                <Property label={fleet.owedPaise < 0 ? t('fleets.overpaid') : t('fleets.owed')}>
                  {formatRupees(Math.abs(fleet.owedPaise))}
                </Property>
                <Property label={t('fleets.overdue')}>{formatRupees(fleet.overduePaise)}</Property>
                <Property label={t('fleets.reserved')}>
                  {formatRupees(fleet.reservedPaise)}
                </Property>
              </PropertyList>
            </Section>
            <Section title={t('common.details')}>
              <PropertyList>
                <Property label={t('fleets.gstin')}>{fleet.billing.gstin}</Property>
                <Property label={t('fleets.address')}>{fleet.billing.address}</Property>
                <Property label={t('fleets.since')}>{formatDate(fleet.createdAt)}</Property>
              </PropertyList>
            </Section>
            <Section title={t('fleets.managers')}>
              <List emptyMessage={t('fleets.noManagers')}>
                {managers.map(({ id, name, phone, role }) => (
                  <ListItem
                    key={id}
                    title={joinParts(name, formatPhone(phone))}
                    subtitle={t(`fleets.roles.${role}`)}
                  />
                ))}
              </List>
            </Section>
            <Section title={t('fleets.payments')}>
              <List emptyMessage={t('fleets.noPayments')}>
                {payments.map(({ id, method, reference, amountPaise, at }) => (
                  <ListItem
                    key={id}
                    title={t(`fleets.methods.${method}`)}
                    subtitle={joinParts(formatDateTime(at), reference)}
                  >
                    {formatRupees(amountPaise)}
                  </ListItem>
                ))}
              </List>
            </Section>
          </>
        )}
      </QueryState>
    </Drawer>
  );
}
