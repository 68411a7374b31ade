import type { PrintableDocument } from '@urjapath/domain/documents';
import { summarizeStatement, type Fleet, type StatementSummary } from '@urjapath/domain/fleets';
import { groupBy, sumBy } from '@urjapath/domain/groups';
import type { Invoice } from '@urjapath/domain/invoices';
import { formatAmount } from '@urjapath/domain/money';
import { monthStart, spendingOf } from '@urjapath/domain/spending';
import { buildSpendingCsv } from '@/components/billing/spending-csv';
import { formatDate, formatFullDate, formatMonth, i18n, joinFacts } from '@/i18n';

/** By GSTIN, as a GST return wants them. Sellers that have none follow, by name. */
function groupBySeller(invoices: Invoice[]): Invoice[][] {
  const groups = groupBy(invoices, ({ seller }) => seller.gstin ?? `~${seller.name}`);
  return [...groups].sort(([a], [b]) => (a < b ? -1 : 1)).map(([, group]) => group);
}

function formatAmountCells(invoices: Invoice[]): string[] {
  const spending = invoices.map(spendingOf);
  const totalPaise = sumBy(spending, ({ spentPaise }) => spentPaise);
  const taxPaise = sumBy(spending, ({ gstPaise }) => gstPaise);
  return [totalPaise - taxPaise, taxPaise, totalPaise].map((paise) => formatAmount(paise));
}

function buildSellerTable(invoices: Invoice[]): PrintableDocument['tables'][number] {
  const seller = invoices[0]?.seller;
  const rows = invoices.map((invoice) => [
    formatDate(invoice.issuedAt),
    joinFacts([i18n.t(`invoice.forms.${invoice.form}`), invoice.number]),
    invoice.vehicle?.plate || invoice.vehicle?.label,
    ...formatAmountCells([invoice]),
  ]);
  return {
    caption: joinFacts([
      seller?.name,
      seller?.gstin && `${i18n.t('invoice.gstin')} ${seller.gstin}`,
    ]),
    columns: [
      i18n.t('spending.columns.date'),
      i18n.t('spending.columns.form'),
      i18n.t('spending.columns.vehicle'),
      i18n.t('spending.columns.net'),
      'GST (₹)',
      i18n.t('spending.columns.total'),
    ],
    rows: [...rows, [i18n.t('invoice.total'), '', '', ...formatAmountCells(invoices)]],
  };
}

/** The last day on which a payment is on time. */
export function formatDueDate({ dueAt }: StatementSummary): string {
  return formatFullDate(dueAt - 1);
}

/** The rows that lead from the opening to the closing balance. `spentPaise` is of all orders. */
export function listBalanceRows(summary: StatementSummary, spentPaise: number) {
  return [
    { label: i18n.t('fleets.statement.opening'), amountPaise: summary.openingPaise },
    { label: i18n.t('fleets.statement.orders'), amountPaise: spentPaise },
    {
      label: i18n.t('fleets.statement.paidByManagers'),
      amountPaise: summary.chargedPaise - spentPaise,
    },
    { label: i18n.t('fleets.statement.payments'), amountPaise: 0 - summary.paidPaise },
  ];
}

export function buildStatementDocument(
  fleet: Fleet,
  month: string,
  invoices: Invoice[],
): PrintableDocument {
  const { name, address, gstin } = fleet.billing;
  const summary = summarizeStatement(fleet, month);
  const spentPaise = sumBy(invoices, (invoice) => spendingOf(invoice).spentPaise);
  const title = joinFacts([i18n.t('fleets.statement.title'), formatMonth(monthStart(month))]);
  const details = gstin ? [address, `${i18n.t('invoice.gstin')} ${gstin}`] : [address];
  return {
    language: i18n.language,
    name: title,
    title,
    parties: [{ role: i18n.t('invoice.buyer'), name, details }],
    metadata: [{ label: i18n.t('fleets.statement.dueDate'), value: formatDueDate(summary) }],
    tables: groupBySeller(invoices).map(buildSellerTable),
    subtotals: listBalanceRows(summary, spentPaise).map(({ label, amountPaise }) => ({
      label,
      value: formatAmount(amountPaise),
    })),
    total: { label: i18n.t('fleets.statement.closing'), value: formatAmount(summary.closingPaise) },
    payments: [],
    remarks: [i18n.t('fleets.statement.remark')],
  };
}

export function buildStatementCsv(invoices: Invoice[]): string {
  return buildSpendingCsv(groupBySeller(invoices).flat());
}
