import { gstStates } from '@urjapath/domain/input';
import type { DeliveryAddress } from '@urjapath/domain/shop';
import { cubeOutline } from 'ionicons/icons';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router-dom';
import { FilterChips } from '../components/controls';
import { Page, Toolbar } from '../components/layout';
import { Property, PropertyList } from '../components/lists';
import { Pager, type RowOf } from '../components/table';
import { ActionButton } from '../forms/action';
import { CheckboxField } from '../forms/choice-fields';
import { FieldRow } from '../forms/field';
import { TextField } from '../forms/text-fields';
import { formatDateTime, joinParts } from '../i18n/format';
import { getOrderLink } from './links';

type GoodsRow = RowOf<'staff.goods.list'>;

const STATES = ['placed', 'shipped', 'completed', 'cancelled'] as const;

function formatAddress({
  name,
  phone,
  street,
  landmark,
  city,
  stateCode,
  pinCode,
}: DeliveryAddress): string {
  const lines = [
    joinParts(name, phone),
    joinParts(street, landmark),
    `${city}, ${gstStates[stateCode]} ${pinCode}`,
  ];
  return lines.join('\n');
}

function DispatchActions({ order: { id: purchaseId, state, tracking } }: { order: GoodsRow }) {
  const { t } = useTranslation();
  if (state !== 'placed' && state !== 'shipped') return null;
  const isShipped = state === 'shipped';
  return (
    <Toolbar>
      {isShipped && (
        <ActionButton
          request="staff.goods.deliver"
          variant="primary"
          isRoutine
          title={t('dispatch.deliver')}
          defaultValues={{ purchaseId }}
        />
      )}
      <ActionButton
        request="staff.goods.dispatch"
        variant={isShipped ? 'secondary' : 'primary'}
        isRoutine
        title={isShipped ? t('dispatch.editTracking') : t('dispatch.ship')}
        defaultValues={{ purchaseId, tracking: { ...tracking } }}
      >
        <FieldRow>
          <TextField name="tracking.courier" label={t('dispatch.courier')} />
          <TextField name="tracking.number" label={t('dispatch.trackingNumber')} />
        </FieldRow>
        <TextField
          name="tracking.url"
          type="url"
          isOptional
          isNullable
          label={t('dispatch.trackingUrl')}
          error={t('networks.urlError')}
        />
      </ActionButton>
      <ActionButton
        request="staff.goods.cancel"
        isDestructive
        title={t('dispatch.cancel')}
        successMessage={t('common.refundStarted')}
        defaultValues={{ purchaseId, restock: !isShipped }}
      >
        <CheckboxField name="restock" label={t('dispatch.restock')} />
      </ActionButton>
    </Toolbar>
  );
}

function GoodsOrderItem({ order }: { order: GoodsRow }) {
  const { t } = useTranslation();
  return (
    <li className="space-y-3 p-4 sm:p-5">
      <div className="flex flex-wrap items-center justify-between gap-3">
        <div>
          <Link className="link text-base" to={getOrderLink(order.id)}>
            {order.purchase.reference}
          </Link>
          <p className="text-quiet">{formatDateTime(order.createdAt)}</p>
        </div>
        <DispatchActions order={order} />
      </div>
      <div className="max-w-xl">
        <PropertyList>
          <Property label={t('dispatch.items')}>
            {order.items.map(({ quantity, name }) => `${quantity} × ${name.en}`).join('\n')}
          </Property>
          <Property label={t('dispatch.address')}>
            {order.address.street && formatAddress(order.address)}
          </Property>
          <Property label={t('dispatch.tracking')}>
            {joinParts(order.tracking?.courier, order.tracking?.number)}
          </Property>
        </PropertyList>
      </div>
    </li>
  );
}

export default function DispatchPage() {
  const { t } = useTranslation();
  const [state, setState] = useState<(typeof STATES)[number]>('placed');
  return (
    <Page title={t('dispatch.title')} subtitle={t('dispatch.subtitle')}>
      <FilterChips
        label={t('common.status')}
        options={STATES}
        value={state}
        getLabel={(option) => t(`dispatch.states.${option}`)}
        onChange={setState}
      />
      <div className="card">
        <Pager
          request="staff.goods.list"
          input={{ state }}
          emptyIcon={cubeOutline}
          emptyMessage={t('dispatch.empty')}
        >
          {(orders) => (
            <ul className="divide-y">
              {orders.map((order) => (
                <GoodsOrderItem key={order.id} order={order} />
              ))}
            </ul>
          )}
        </Pager>
      </div>
    </Page>
  );
}
