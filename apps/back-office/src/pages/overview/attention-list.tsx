import { formatRupees } from '@urjapath/domain/money';
import { remedyByKind, type AttentionItem } from '@urjapath/domain/office';
import { checkmarkDoneOutline, warningOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { LinkButton } from '../../components/button';
import { Icon } from '../../components/icon';
import { Toolbar } from '../../components/layout';
import { ItemText } from '../../components/lists';
import { Pager } from '../../components/table';
import { ActionButton } from '../../forms/action';
import { useStaff } from '../../hooks/staff';
import { formatDateTime, joinParts } from '../../i18n/format';
import { getOrderLink, getStationLink } from '../links';

function AttentionRow({ item }: { item: AttentionItem }) {
  const { t } = useTranslation();
  const { order } = item;
  const remedy = remedyByKind[item.kind];
  return (
    <li className="flex items-start gap-3 border-t px-5 py-3">
      <Icon
        icon={warningOutline}
        className="rounded-lg bg-amber-wash p-2 text-base text-amber-ink"
      />
      <div className="min-w-0 space-y-2">
        <ItemText
          title={t(`overview.kinds.${item.kind}`)}
          subtitle={joinParts(
            order && t('orders.drawerTitle', { reference: order.reference }),
            order && formatRupees(order.amountPaise),
            item.detail || order?.title,
            formatDateTime(item.raisedAt),
          )}
        />
        <Toolbar>
          {item.purchaseId && (
            <LinkButton to={getOrderLink(item.purchaseId)}>{t('orders.open')}</LinkButton>
          )}
          {item.kind === 'site_down' && (
            <LinkButton to={getStationLink(item.subjectId)}>{t('stations.open')}</LinkButton>
          )}
          <ActionButton
            request="staff.attention.resolve"
            title={t(`overview.remedies.${remedy}.title`)}
            description={t(`overview.remedies.${remedy}.description`)}
            defaultValues={{ attentionId: item.id }}
          />
        </Toolbar>
      </div>
    </li>
  );
}

export function AttentionList() {
  const { t } = useTranslation();
  const { operator } = useStaff();
  return (
    <section aria-label={t('overview.attention')} className="card min-w-0 xl:order-last">
      <h2 className="px-5 py-4 text-base font-bold text-heading">{t('overview.attention')}</h2>
      <Pager
        request="staff.attention.list"
        input={{ operatorId: operator?.id }}
        emptyIcon={checkmarkDoneOutline}
        emptyMessage={t('overview.allClear')}
      >
        {(items) => (
          <ul>
            {items.map((item) => (
              <AttentionRow key={item.id} item={item} />
            ))}
          </ul>
        )}
      </Pager>
    </section>
  );
}
