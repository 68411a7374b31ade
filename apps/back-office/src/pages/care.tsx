import {
  careStates,
  careTransitions,
  type CareRequest,
  type CareState,
} from '@urjapath/domain/care';
import { batteryHalfOutline } from 'ionicons/icons';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OrderStatusBadge } from '../components/badge';
import { FilterChips } from '../components/controls';
import { Page, Section, Toolbar } from '../components/layout';
import { ItemText, Property, PropertyList } from '../components/lists';
import { Drawer } from '../components/modal';
import { Photos } from '../components/photos';
import { QueryState } from '../components/query-state';
import { PagedTable, type Column, type RowOf } from '../components/table';
import { ActionButton } from '../forms/action';
import { NumberField, TextField } from '../forms/text-fields';
import { useRequestQuery } from '../hooks/requests';
import { useSearchParam } from '../hooks/search-param';
import { formatContact, formatDateTime, formatPercent } from '../i18n/format';

function CareActions({ request }: { request: CareRequest }) {
  const { t } = useTranslation();
  const nextStates = careTransitions[request.state].filter((state) => state !== 'requested');
  return (
    <Toolbar>
      {nextStates.map((state) => (
        <ActionButton
          key={state}
          request="staff.care.update"
          isRoutine
          isDestructive={state === 'cancelled'}
          title={t(`care.actions.${state}`)}
          defaultValues={{ purchaseId: request.id, state }}
        >
          {state === 'completed' && request.service === 'lifecycle' && (
            <NumberField
              name="healthPercent"
              isOptional
              label={t('care.healthField')}
              error={t('common.percentError')}
            />
          )}
          <TextField
            name="note"
            isMultiline
            isOptional={state === 'in_review'}
            label={t('care.note')}
            hint={t(`care.noteHints.${state}`)}
          />
        </ActionButton>
      ))}
    </Toolbar>
  );
}

function CareDrawer({ purchaseId, onClose }: { purchaseId: string; onClose(): void }) {
  const { t } = useTranslation();
  const query = useRequestQuery('staff.care.get', { purchaseId });
  return (
    <Drawer
      title={t('care.drawerTitle', { packId: query.data?.request.packId ?? '' })}
      onClose={onClose}
    >
      <QueryState query={query}>
        {({ request, contact }) => (
          <>
            <CareActions request={request} />
            <Section
              title={t(`care.services.${request.service}`)}
              subtitle={formatDateTime(request.createdAt)}
              actions={<OrderStatusBadge status={request.state} />}
            >
              <PropertyList>
                <Property label={t('common.driver')}>{contact && formatContact(contact)}</Property>
                <Property label={t('common.details')}>{request.details}</Property>
                <Property label={t('care.health')}>
                  {request.healthPercent !== null && formatPercent(request.healthPercent)}
                </Property>
                <Property label={t('care.note')}>{request.note}</Property>
              </PropertyList>
              <Photos photoIds={request.photoIds} />
            </Section>
          </>
        )}
      </QueryState>
    </Drawer>
  );
}

export default function CarePage() {
  const { t } = useTranslation();
  const [purchaseId, selectId] = useSearchParam('id');
  const [state, setState] = useState<CareState>('requested');
  const columns: Column<RowOf<'staff.care.list'>>[] = [
    {
      header: t('care.pack'),
      render: ({ packId, service }) => (
        <ItemText title={packId} subtitle={t(`care.services.${service}`)} />
      ),
    },
    {
      header: t('common.reference'),
      isSecondary: true,
      render: ({ purchase }) => purchase.reference,
    },
    {
      header: t('terms.orderStatuses.requested'),
      isSecondary: true,
      render: ({ createdAt }) => formatDateTime(createdAt),
    },
    {
      header: t('common.status'),
      render: (request) => <OrderStatusBadge status={request.state} />,
    },
  ];
  return (
    <Page title={t('care.title')} subtitle={t('care.subtitle')}>
      <FilterChips
        label={t('common.status')}
        options={careStates}
        value={state}
        getLabel={(option) => t(`terms.orderStatuses.${option}`)}
        onChange={setState}
      />
      <PagedTable
        request="staff.care.list"
        input={{ state }}
        label={t('care.title')}
        emptyIcon={batteryHalfOutline}
        emptyMessage={t('care.empty')}
        columns={columns}
        onSelect={({ id }) => selectId(id)}
      />
      {purchaseId && <CareDrawer purchaseId={purchaseId} onClose={() => selectId(null)} />}
    </Page>
  );
}
