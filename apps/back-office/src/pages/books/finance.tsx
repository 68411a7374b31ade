import { calculateIdentity } from '@urjapath/domain/books';
import { formatAmount, formatRupees, type Paise } from '@urjapath/domain/money';
import type { ResultOf } from '@urjapath/domain/requests';
import { useTranslation } from 'react-i18next';
import { MetricTile, Page, Section } from '../../components/layout';
import { Notice } from '../../components/notice';
import { QueryState } from '../../components/query-state';
import { useRequestQuery } from '../../hooks/requests';
import type { en } from '../../i18n/en';
import { joinParts } from '../../i18n/format';
import { AmountRow, TotalRow } from './amount-row';
import { formatFreshness } from './format';
import { Losses } from './losses';

type Figure = [name: keyof typeof en.books.figures, amountPaise: Paise];

/** The terms of a sum, and then its total. */
function Sum({ terms, total: [totalName, totalPaise] }: { terms: Figure[]; total: Figure }) {
  const { t } = useTranslation();
  return (
    <div>
      <ul className="divide-y px-3">
        {terms.map(([name, amountPaise]) => (
          <li key={name}>
            <AmountRow label={t(`books.figures.${name}`)} amountPaise={amountPaise} />
          </li>
        ))}
      </ul>
      <TotalRow label={t(`books.figures.${totalName}`)} amountPaise={totalPaise} />
    </div>
  );
}

function PositionSummary({ position }: { position: ResultOf<'staff.books.get'> }) {
  const { t } = useTranslation();
  const { taxPaise, earnedPaise, fundsPaise, explainedPaise, unexplainedPaise } =
    calculateIdentity(position);
  const { owedByFleetsPaise, pendingRefundsPaise } = position;
  const shares: Figure[] = [
    ['held', position.heldPaise],
    ['owedToOperators', position.owedToOperatorsPaise],
    ['tax', taxPaise],
    ['earned', earnedPaise],
  ];
  const tiles: Figure[] = [...shares, ['writtenOff', position.writtenOffPaise]];
  return (
    <>
      <div className="grid gap-4 min-[24rem]:grid-cols-2 lg:grid-cols-3 xl:grid-cols-5">
        {tiles.map(([name, amountPaise]) => (
          <MetricTile
            key={name}
            label={t(`books.figures.${name}`)}
            value={formatRupees(amountPaise)}
          />
        ))}
      </div>
      {unexplainedPaise === 0 ? (
        <Notice tone="green">{t('books.finance.balanced')}</Notice>
      ) : (
        <Notice tone="red">
          {t('books.finance.unexplained', { amount: formatAmount(unexplainedPaise) })}
        </Notice>
      )}
      <div className="grid gap-4 lg:grid-cols-2 xl:grid-cols-3">
        <Section title={t('books.finance.sources')}>
          <Sum
            terms={[
              ['paid', position.paidPaise],
              ['refunded', -position.refundedPaise],
              ['paidOut', -position.paidOutPaise],
            ]}
            total={['funds', fundsPaise]}
          />
          <Sum
            terms={[
              ['owedByFleets', -owedByFleetsPaise],
              ['pendingRefunds', pendingRefundsPaise],
            ]}
            total={['cash', fundsPaise - owedByFleetsPaise + pendingRefundsPaise]}
          />
        </Section>
        <Section title={t('books.finance.owners')}>
          <Sum
            terms={[...shares, ['paidLoss', -position.paidLossPaise]]}
            total={['explained', explainedPaise]}
          />
        </Section>
        <Section title={t('books.finance.taxAndEarnings')}>
          <Sum
            terms={[
              ['gst', position.commissionGstPaise + position.ownSalesGstPaise],
              ['tcs', position.tcsPaise],
              ['tds', position.tdsPaise],
            ]}
            total={['taxTotal', taxPaise]}
          />
          <Sum
            terms={[
              ['commission', position.commissionPaise],
              ['ownSales', position.ownSalesPaise],
            ]}
            total={['earnedTotal', earnedPaise]}
          />
        </Section>
      </div>
    </>
  );
}

export default function FinancePage() {
  const { t } = useTranslation();
  const query = useRequestQuery('staff.books.get', {});
  return (
    <Page
      title={t('books.finance.title')}
      subtitle={joinParts(t('books.finance.subtitle'), formatFreshness(query.data?.postedUntil))}
    >
      <QueryState query={query}>{(position) => <PositionSummary position={position} />}</QueryState>
      <Losses />
    </Page>
  );
}
