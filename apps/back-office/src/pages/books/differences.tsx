import {
  differenceStatuses,
  getOutstandingDifference,
  type CdrClaim,
} from '@urjapath/domain/books';
import { formatAmount } from '@urjapath/domain/money';
import { gitCompareOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { FilterChips } from '../../components/controls';
import { Page, Toolbar } from '../../components/layout';
import { PagedTable, type Column } from '../../components/table';
import { ActionButton } from '../../forms/action';
import { useSearchParam } from '../../hooks/search-param';
import { useStaff } from '../../hooks/staff';
import { formatDate } from '../../i18n/format';
import { OrderCell } from './order-cell';

function DecisionButtons({ claim }: { claim: CdrClaim }) {
  const { t } = useTranslation();
  const differencePaise = getOutstandingDifference(claim);
  const input = { purchaseId: claim.purchaseId, differencePaise };
  const values = {
    claimed: formatAmount(claim.claimedPaise),
    billed: formatAmount(claim.billedPaise),
    amount: formatAmount(Math.abs(differencePaise)),
  };
  return (
    <Toolbar>
      <ActionButton
        request="staff.difference.resolve"
        title={t('books.differences.accept')}
        description={t(`books.differences.${differencePaise > 0 ? 'add' : 'deduct'}`, values)}
        defaultValues={{ ...input, decision: 'accepted' }}
      />
      <ActionButton
        request="staff.difference.resolve"
        isDestructive
        title={t('books.differences.reject')}
        description={t('books.differences.rejectDescription', values)}
        defaultValues={{ ...input, decision: 'rejected' }}
      />
    </Toolbar>
  );
}

export default function DifferencesPage() {
  const { t } = useTranslation();
  const { role, operator } = useStaff();
  const [statusParam, setStatus] = useSearchParam('status');
  const status = differenceStatuses.find((option) => option === statusParam) ?? 'open';

  function renderDecision(claim: CdrClaim) {
    if (claim.status !== 'open') return claim.decisionReason;
    if (role !== 'admin') return t('books.differences.waiting');
    return <DecisionButtons key={claim.id} claim={claim} />;
  }

  const columns: Column<CdrClaim>[] = [
    { header: t('books.order'), render: (claim) => <OrderCell row={claim} /> },
    { header: t('books.date'), isSecondary: true, render: (claim) => formatDate(claim.updatedAt) },
    {
      header: t('books.differences.claimed'),
      isNumeric: true,
      isSecondary: true,
      render: (claim) => formatAmount(claim.claimedPaise),
    },
    {
      header: t('books.differences.billed'),
      isNumeric: true,
      isSecondary: true,
      render: (claim) => formatAmount(claim.billedPaise),
    },
    {
      header: t('books.differences.difference'),
      isNumeric: true,
      render: (claim) =>
        formatAmount(
          claim.status === 'accepted' ? claim.acceptedPaise : getOutstandingDifference(claim),
        ),
    },
    { header: t('books.differences.decision'), isAction: true, render: renderDecision },
  ];
  return (
    <Page title={t('books.differences.title')} subtitle={t('books.differences.subtitle')}>
      <FilterChips
        label={t('common.status')}
        options={differenceStatuses}
        value={status}
        getLabel={(option) => t(`books.differences.statuses.${option}`)}
        onChange={setStatus}
      />
      <PagedTable
        request="staff.difference.list"
        input={{ operatorId: operator?.id, status }}
        label={t('books.differences.title')}
        emptyIcon={gitCompareOutline}
        emptyMessage={t(`books.differences.empty.${status}`)}
        columns={columns}
      />
    </Page>
  );
}
