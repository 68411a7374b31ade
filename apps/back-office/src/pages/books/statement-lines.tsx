import {
  getNetAmount,
  statementLines,
  type Statement,
  type StatementEntry,
  type StatementLine,
} from '@urjapath/domain/books';
import { formatAmount } from '@urjapath/domain/money';
import { chevronDownOutline, chevronForwardOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/icon';
import { PagedTable, type Column } from '../../components/table';
import { useSearchParam } from '../../hooks/search-param';
import { formatDateTime } from '../../i18n/format';
import { AmountRow, TotalRow } from './amount-row';
import { OrderCell } from './order-cell';

/** A closed statement, or the open one so far. */
type StatementFigures = Pick<
  Statement,
  'operatorId' | 'sequence' | 'amounts' | 'broughtForwardPaise'
>;

interface LineProps {
  statement: StatementFigures;
  line: StatementLine;
}

function LineOrders({ statement: { operatorId, sequence }, line }: LineProps) {
  const { t } = useTranslation();
  const columns: Column<StatementEntry>[] = [
    { header: t('books.order'), render: (entry) => <OrderCell row={entry} /> },
    { header: t('books.date'), isSecondary: true, render: ({ at }) => formatDateTime(at) },
    {
      header: t('books.amount'),
      isNumeric: true,
      render: ({ amounts }) => formatAmount(amounts[line]),
    },
  ];
  return (
    <PagedTable
      request="staff.statement.entries"
      input={{ operatorId, sequence, line }}
      label={t('books.statement.lineOrders', { line: t(`books.lines.${line}.label`) })}
      emptyMessage={t('books.statement.noOrders')}
      columns={columns}
    />
  );
}

function ExpandableLine({ statement, line }: LineProps) {
  const { t } = useTranslation();
  // In the URL, so that Back from an order returns to its line.
  const [expandedKey, setExpandedKey] = useSearchParam('line');
  const key = `${statement.sequence}.${line}`;
  const isExpanded = expandedKey === key;
  return (
    <li>
      <button
        type="button"
        aria-expanded={isExpanded}
        onClick={() => setExpandedKey(isExpanded ? null : key)}
        className="flex w-full items-center gap-2 rounded-lg pr-3 text-left hover:bg-inset active:opacity-80"
      >
        <Icon
          icon={isExpanded ? chevronDownOutline : chevronForwardOutline}
          className="text-quiet"
        />
        <AmountRow
          label={t(`books.lines.${line}.label`)}
          note={t(`books.lines.${line}.note`)}
          amountPaise={statement.amounts[line]}
        />
      </button>
      {isExpanded && (
        <div className="pb-3">
          <LineOrders statement={statement} line={line} />
        </div>
      )}
    </li>
  );
}

export function StatementLines({ statement }: { statement: StatementFigures }) {
  const { t } = useTranslation();
  const { amounts, broughtForwardPaise } = statement;
  return (
    <>
      <ul className="divide-y">
        {broughtForwardPaise !== 0 && (
          <li className="pr-3 pl-5.5">
            <AmountRow
              label={t('books.statement.broughtForward')}
              amountPaise={broughtForwardPaise}
            />
          </li>
        )}
        {statementLines.map((line) => (
          <ExpandableLine key={line} statement={statement} line={line} />
        ))}
      </ul>
      <TotalRow
        label={t('books.statement.netDue')}
        amountPaise={broughtForwardPaise + getNetAmount(amounts)}
      />
    </>
  );
}
