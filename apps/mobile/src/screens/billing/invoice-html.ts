import { renderDocumentHtml } from '@urjapath/domain/documents';
import type { Invoice } from '@urjapath/domain/invoices';
import { i18n } from '@/i18n';
import { buildInvoiceContent } from './invoice-content';

const LINE_COLUMNS = ['description', 'code', 'quantity', 'rate', 'amount'] as const;

/** Returns "English / translation", so that an accountant in another state can read the PDF. */
function translateBilingually(key: string): string {
  const english = i18n.t(key, { lng: 'en', defaultValue: '' });
  const translation = i18n.t(key, { defaultValue: '' });
  return english === translation ? english : `${english} / ${translation}`;
}

/** Returns the HTML document that the phone prints to a PDF. */
export function renderInvoiceHtml(invoice: Invoice, original: Invoice): string {
  const { lineItems, taxes, prepayment, ...content } = buildInvoiceContent(
    translateBilingually,
    invoice,
    original,
  );
  const usedColumns = LINE_COLUMNS.filter((column) => lineItems.some((item) => item[column]));
  const table = {
    columns: usedColumns.map((column) => translateBilingually(`invoice.${column}`)),
    rows: lineItems.map((item) => usedColumns.map((column) => item[column])),
  };
  return renderDocumentHtml({
    ...content,
    language: i18n.language,
    name: invoice.number,
    tables: [table],
    subtotals: taxes,
    payments: prepayment,
  });
}
