import {
  formatStatementNumber,
  getNetAmount,
  getRate,
  type OperatorAccount,
} from '@urjapath/domain/books';
import { PLATFORM } from '@urjapath/domain/flags';
import { formatAmount, formatRupees } from '@urjapath/domain/money';
import type { StatementWithPayouts } from '@urjapath/domain/requests';
import { documentTextOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { MetricTile, Page, Section } from '../../components/layout';
import { ItemText } from '../../components/lists';
import { EmptyState, QueryState } from '../../components/query-state';
import { PagedTable, type Column, type RowOf } from '../../components/table';
import { useRequestQuery } from '../../hooks/requests';
import { useSearchParam } from '../../hooks/search-param';
import { useStaff, type OperatorRef } from '../../hooks/staff';
import { formatDateRange, joinParts } from '../../i18n/format';
import { BankSection, TermsSection } from './account-sections';
import { formatFreshness } from './format';
import { PayoutBadge } from './payout-badge';
import { StatementDrawer } from './statement-drawer';
import { StatementLines } from './statement-lines';

function StatementList({ operatorId }: { operatorId?: string }) {
  const { t } = useTranslation();
  const [statementId, selectId] = useSearchParam('id');
  const columns: Column<StatementWithPayouts>[] = [
    {
      header: t('books.statement.title'),
      render: ({ number, period, operator }) => (
        <ItemText
          title={number}
          subtitle={joinParts(!operatorId && operator.name, formatDateRange(period))}
        />
      ),
    },
    {
      header: t('books.lines.sales.label'),
      isNumeric: true,
      isSecondary: true,
      render: ({ amounts }) => formatAmount(amounts.sales),
    },
    {
      header: t('books.statement.netDue'),
      isNumeric: true,
      render: ({ netDuePaise }) => formatAmount(netDuePaise),
    },
    {
      header: t('books.statement.payout'),
      render: ({ payouts }) => <PayoutBadge status={payouts.at(-1)?.status} />,
    },
  ];
  return (
    <>
      <h2 className="pt-2 text-base font-bold text-heading">{t('books.statements.closed')}</h2>
      <PagedTable
        request="staff.statement.list"
        input={{ operatorId }}
        label={t('books.statements.closed')}
        emptyIcon={documentTextOutline}
        emptyMessage={t('books.statements.empty')}
        columns={columns}
        onSelect={({ id }) => selectId(id)}
      />
      {statementId && <StatementDrawer statementId={statementId} onClose={() => selectId(null)} />}
    </>
  );
}

function AccountSummary({ account }: { account: OperatorAccount }) {
  const { t } = useTranslation();
  const { id: operatorId, sequence, open, balancePaise, broughtForwardPaise } = account;
  const openPaise = broughtForwardPaise + (open ? getNetAmount(open.amounts) : 0);
  const tiles = [
    ['balance', balancePaise],
    ['open', openPaise],
    ['unpaid', balancePaise - openPaise],
    ['paid', account.paidOutPaise],
  ] as const;
  return (
    <>
      <div className="grid gap-4 min-[24rem]:grid-cols-2 xl:grid-cols-4">
        {tiles.map(([name, amountPaise]) => (
          <MetricTile
            key={name}
            label={t(`books.account.${name}.label`)}
            value={formatRupees(amountPaise)}
            note={t(`books.account.${name}.note`)}
          />
        ))}
      </div>
      <div className="grid items-start gap-4 xl:grid-cols-[3fr_2fr]">
        <Section
          title={t('books.statements.open')}
          subtitle={joinParts(
            formatStatementNumber(sequence),
            open && formatDateRange(open.period),
          )}
        >
          {open ? (
            <StatementLines statement={{ operatorId, sequence, broughtForwardPaise, ...open }} />
          ) : (
            <EmptyState message={t('books.statements.nothingOpen')} />
          )}
        </Section>
        <div className="min-w-0 space-y-4">
          <TermsSection account={account} />
          <BankSection account={account} />
        </div>
      </div>
    </>
  );
}

function OperatorStatements({ operator }: { operator: OperatorRef }) {
  const { t } = useTranslation();
  const query = useRequestQuery('staff.account.get', { operatorId: operator.id });
  return (
    <Page
      title={t('books.statements.title')}
      subtitle={joinParts(operator.name, formatFreshness(query.data?.postedUntil))}
    >
      <QueryState query={query}>{({ account }) => <AccountSummary account={account} />}</QueryState>
      <StatementList operatorId={operator.id} />
    </Page>
  );
}

function AllStatements() {
  const { t } = useTranslation();
  const { selectOperator } = useStaff();
  const columns: Column<RowOf<'staff.account.list'>>[] = [
    {
      header: t('common.operator'),
      render: ({ operatorName, cycle, bank }) => (
        <ItemText
          title={operatorName}
          subtitle={joinParts(t(`books.terms.cycles.${cycle}`), !bank && t('books.bank.none'))}
        />
      ),
    },
    {
      header: t('books.lines.commission.label'),
      isNumeric: true,
      isSecondary: true,
      render: ({ commissionRates }) => `${getRate(commissionRates, Infinity)}%`,
    },
    {
      header: t('books.account.paid.label'),
      isNumeric: true,
      isSecondary: true,
      render: ({ paidOutPaise }) => formatAmount(paidOutPaise),
    },
    {
      header: t('books.account.balance.label'),
      isNumeric: true,
      render: ({ balancePaise }) => formatAmount(balancePaise),
    },
  ];
  return (
    <Page title={t('books.statements.title')} subtitle={t('books.statements.allSubtitle')}>
      <PagedTable
        request="staff.account.list"
        input={{}}
        label={t('books.statements.balances')}
        emptyMessage={t('books.statements.noBalances')}
        columns={columns}
        onSelect={({ id, operatorName }) => selectOperator({ id, name: operatorName })}
      />
      <StatementList />
    </Page>
  );
}

export default function StatementsPage() {
  const { operator } = useStaff();
  // The platform keeps its own sales, so it has no statements.
  if (!operator || operator.id === PLATFORM) return <AllStatements />;
  return <OperatorStatements operator={operator} />;
}
