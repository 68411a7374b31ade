import type { CsvCell } from '@urjapath/domain/csv';
import { PLATFORM } from '@urjapath/domain/flags';
import { groupBy, sumBy } from '@urjapath/domain/groups';
import type { TaxDocument } from '@urjapath/domain/invoices';
import { getMonthRange } from '@urjapath/domain/periods';
import {
  buildGstr1Rows,
  getGstr8Amounts,
  getTaxAmounts,
  taxAmountFields,
} from '@urjapath/domain/tax-returns';
import { istDate } from '@urjapath/domain/time';
import { i18n } from '../../i18n';
import type { en } from '../../i18n/en';
import { sendRequest } from '../../services/api';
import { fetchAllPages } from './csv-button';
import { formatState } from './format';

/** Without an `operatorId`, an admin gets every seller. */
interface ReportScope {
  operatorId: string | undefined;
  month: string;
}

function buildHeader(...columns: (keyof typeof en.books.columns)[]): CsvCell[] {
  return columns.map((column) => i18n.t(`books.columns.${column}`));
}

/** The platform's own documents include its commission invoices. */
async function fetchDocuments({ operatorId, month }: ReportScope): Promise<TaxDocument[]> {
  const range = getMonthRange(month);
  const invoices = await fetchAllPages((paging) =>
    sendRequest('staff.invoice.list', { operatorId, range, ...paging }),
  );
  if (operatorId && operatorId !== PLATFORM) return invoices;
  const statements = await fetchAllPages((paging) =>
    sendRequest('staff.statement.list', { closedIn: range, ...paging }),
  );
  const commissionInvoices = statements.flatMap((statement) => statement.commissionInvoice ?? []);
  return [...invoices, ...commissionInvoices].sort((a, b) => a.issuedAt - b.issuedAt);
}

async function buildRegister(scope: ReportScope): Promise<CsvCell[][]> {
  const rows = (await fetchDocuments(scope)).map((document) => {
    const { seller, buyer } = document;
    const amounts = getTaxAmounts(document);
    return [
      istDate(document.issuedAt),
      i18n.t(`books.forms.${document.form}`),
      document.number,
      document.reference,
      seller.name,
      seller.gstin,
      buyer?.name,
      buyer?.gstin,
      formatState(document.placeOfSupply),
      ...taxAmountFields.map((field) => amounts[field] / 100),
      (amounts.total - amounts.taxable - amounts.nonGst) / 100,
    ];
  });
  const header = [
    ...buildHeader('date', 'form', 'number', 'reference', 'seller', 'sellerGstin'),
    ...buildHeader('buyer', 'buyerGstin', 'placeOfSupply', ...taxAmountFields, 'taxCharged'),
  ];
  return [header, ...rows];
}

async function buildGstr1(scope: ReportScope): Promise<CsvCell[][]> {
  const rows = buildGstr1Rows(await fetchDocuments(scope)).map((row) => [
    row.sellerGstin,
    i18n.t(`books.gstr1Tables.${row.table}`),
    row.buyerGstin,
    row.number,
    row.issuedAt && istDate(row.issuedAt),
    formatState(row.placeOfSupply),
    row.hsn,
    row.gstPercent,
    ...taxAmountFields.map((field) => row.amounts && row.amounts[field] / 100),
    row.lastNumber,
    row.documentCount,
  ]);
  const header = [
    ...buildHeader('sellerGstin', 'table', 'buyerGstin', 'number', 'date', 'placeOfSupply'),
    ...buildHeader('hsn', 'rate', ...taxAmountFields, 'lastNumber', 'documentCount'),
  ];
  return [header, ...rows];
}

const GSTR8_FIELDS = [
  'registeredSales',
  'registeredReturns',
  'unregisteredSales',
  'unregisteredReturns',
  'net',
  'igst',
  'cgst',
  'sgst',
] as const;

async function buildGstr8(scope: ReportScope): Promise<CsvCell[][]> {
  const rows = (await sendRequest('staff.books.withholdings', scope)).flatMap((row) => {
    const amounts = getGstr8Amounts(row);
    const rupees = GSTR8_FIELDS.map((field) => amounts[field] / 100);
    // Petrol and CNG are not taxable supplies.
    if (rupees.every((amount) => amount === 0)) return [];
    return [[row.gstin, row.sellerName, formatState(row.placeOfSupply), ...rupees]];
  });
  return [buildHeader('sellerGstin', 'seller', 'placeOfSupply', ...GSTR8_FIELDS), ...rows];
}

async function buildTdsReport(scope: ReportScope): Promise<CsvCell[][]> {
  const withholdings = await sendRequest('staff.books.withholdings', scope);
  const rows = [...groupBy(withholdings, (row) => row.operatorId).values()].map((group) => [
    group.at(-1)?.sellerName,
    group.find(({ gstin }) => gstin)?.gstin,
    sumBy(group, (row) => row.grossPaise) / 100,
    sumBy(group, (row) => row.tdsPaise) / 100,
  ]);
  return [buildHeader('seller', 'sellerGstin', 'gross', 'tds'), ...rows];
}

export const taxReports = [
  { name: 'register', buildRows: buildRegister },
  { name: 'gstr1', buildRows: buildGstr1 },
  { name: 'gstr8', buildRows: buildGstr8 },
  { name: 'tds', buildRows: buildTdsReport },
] as const;
