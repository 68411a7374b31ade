import { statementLines, type LineAmounts, type Statement } from '@urjapath/domain/books';
import {
  renderDocumentHtml,
  type DocumentParty,
  type PrintableDocument,
} from '@urjapath/domain/documents';
import type { LegalDetails } from '@urjapath/domain/flags';
import { taxesOf, type TaxDocument } from '@urjapath/domain/invoices';
import { formatAmount } from '@urjapath/domain/money';
import type { StatementWithPayouts } from '@urjapath/domain/requests';
import { istDate } from '@urjapath/domain/time';
import { i18n } from '../../i18n';
import { formatDate, formatDateRange } from '../../i18n/format';
import { sendRequest } from '../../services/api';
import { printDocument } from '../../services/print';
import { downloadCsv, fetchAllPages } from './csv-button';
import { formatState } from './format';

function buildParty(role: string, { name, address, gstin }: LegalDetails): DocumentParty {
  const details = [address, gstin ? `${i18n.t('books.columns.gstin')} ${gstin}` : ''];
  return { role, name, details: details.filter(Boolean) };
}

function printForStatement(
  { platform, operator }: Statement,
  content: Omit<PrintableDocument, 'language' | 'parties'>,
): void {
  const parties = [
    buildParty(i18n.t('books.document.from'), platform),
    buildParty(i18n.t('books.document.to'), operator),
  ];
  printDocument(content.name, renderDocumentHtml({ ...content, language: 'en-IN', parties }));
}

export function printStatement(statement: StatementWithPayouts): void {
  const { t } = i18n;
  const { number, period, amounts, broughtForwardPaise, netDuePaise, commissionInvoice } =
    statement;
  const metadata = [
    { label: t('books.columns.number'), value: number },
    { label: t('books.statement.period'), value: formatDateRange(period) },
    { label: t('books.date'), value: formatDate(statement.closedAt) },
    { label: t('books.commission.invoice'), value: commissionInvoice?.number ?? '' },
  ];
  const rows = [
    [t('books.statement.broughtForward'), formatAmount(broughtForwardPaise)],
    ...statementLines.map((line) => [t(`books.lines.${line}.label`), formatAmount(amounts[line])]),
  ];
  printForStatement(statement, {
    name: `${number} ${statement.operator.name}`,
    title: t('books.statement.title'),
    metadata: metadata.filter(({ value }) => value),
    tables: [{ columns: [t('books.document.description'), t('books.amount')], rows }],
    subtotals: [],
    total: { label: t('books.statement.netDue'), value: formatAmount(netDuePaise) },
    payments: statement.payouts.flatMap(({ bankReference }) =>
      bankReference ? [{ label: t('books.payouts.bankReference'), value: bankReference }] : [],
    ),
    remarks: [t(netDuePaise < 0 ? 'books.statement.carriedNote' : 'books.document.final')],
  });
}

export function printCommissionInvoice(statement: Statement, invoice: TaxDocument): void {
  const { t } = i18n;
  const { number, bill } = invoice;
  const description = t('books.commission.description', {
    period: formatDateRange(statement.period),
  });
  const columns = [t('books.document.description'), t('books.columns.hsn'), t('books.amount')];
  const rows = bill.lines.map(({ hsn, netPaise }) => [description, hsn, formatAmount(netPaise)]);
  printForStatement(statement, {
    name: number,
    title: t(`books.forms.${invoice.form}`),
    metadata: [
      { label: t('books.columns.number'), value: number },
      { label: t('books.date'), value: formatDate(invoice.issuedAt) },
      { label: t('books.statement.title'), value: statement.number },
      { label: t('books.columns.placeOfSupply'), value: formatState(invoice.placeOfSupply) },
      { label: t('books.document.reverseCharge'), value: t('books.document.no') },
    ],
    tables: [{ columns, rows }],
    subtotals: [
      { label: t('books.columns.taxable'), value: formatAmount(bill.netPaise) },
      ...taxesOf(invoice).map(({ name, percent, amountPaise }) => ({
        label: `${name} ${percent}%`,
        value: formatAmount(amountPaise),
      })),
    ],
    total: { label: t('books.columns.total'), value: formatAmount(bill.totalPaise) },
    payments: [],
    remarks: [t('books.commission.remark')],
  });
}

/** One row for each order, then the amount brought forward and the totals. */
export async function downloadStatementCsv(statement: Statement): Promise<void> {
  const { t } = i18n;
  const { operatorId, sequence } = statement;
  const entries = await fetchAllPages((paging) =>
    sendRequest('staff.statement.entries', { operatorId, sequence, ...paging }),
  );
  const listRupees = (amounts: Partial<LineAmounts>, netPaise: number) =>
    [...statementLines.map((line) => amounts[line] ?? 0), netPaise].map((paise) => paise / 100);
  const orderHeaders = [
    t('books.date'),
    t('books.order'),
    t('common.kind'),
    t('common.station'),
    t('books.commission.percent'),
  ];
  const padLabel = (label: string) => orderHeaders.map((_, index) => (index === 0 ? label : null));
  downloadCsv(`${statement.number} ${statement.operator.name}`, [
    [
      ...orderHeaders,
      ...statementLines.map((line) => t(`books.lines.${line}.label`)),
      t('books.statement.netDue'),
    ],
    ...entries.map((entry) => [
      istDate(entry.at),
      entry.reference,
      t(`terms.orderKinds.${entry.kind}`),
      entry.title,
      entry.commissionPercent,
      ...listRupees(entry.amounts, entry.netPaise),
    ]),
    [
      ...padLabel(t('books.statement.broughtForward')),
      ...listRupees({}, statement.broughtForwardPaise),
    ],
    [
      ...padLabel(t('books.columns.total')),
      ...listRupees(statement.amounts, statement.netDuePaise),
    ],
  ]);
}
