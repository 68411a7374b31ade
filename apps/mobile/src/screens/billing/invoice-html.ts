import { escapeHtml } from '@urjapath/domain/html';
import type { Invoice } from '@urjapath/domain/invoices';
import { palettes } from '@urjapath/tokens';
import { i18n } from '@/i18n';
import {
  buildInvoiceContent,
  type InvoiceParty,
  type LabelledValue,
  type LineItem,
} from './invoice-content';

const { colors } = palettes.light;

// Print output omits backgrounds, so the layout uses only borders and font weight. The system
// fonts cover every supported script.
const STYLE = `
@page { size: A4; margin: 16mm }
body { max-width: 760px; margin: 0 auto; padding: 16px; color: ${colors.heading};
  font: 13px/1.55 'Noto Sans', system-ui, sans-serif; overflow-wrap: break-word }
h1 { margin: 0; padding-bottom: 12px; font-size: 26px; border-bottom: 3px solid ${colors.brand} }
h2 { margin: 0 0 2px; font-size: 12px; color: ${colors.brandDeep} }
p { margin: 0 }
header { display: flex; gap: 32px; margin: 20px 0 }
header section { flex: 1; min-width: 0 }
strong { font-size: 15px }
table { width: 100%; border-collapse: collapse }
tr, .totals { break-inside: avoid }
th, td { padding: 3px 12px 3px 0; text-align: left; vertical-align: top }
th { font-weight: 400; color: ${colors.quietOnWash} }
.metadata { table-layout: fixed }
.metadata th { width: 34% }
.lines { margin-top: 24px }
.lines tr > * { padding-block: 8px; border-bottom: 1px solid ${colors.hairline} }
.lines thead th { border-bottom-color: ${colors.heading} }
.lines tr > :last-child, .totals td { padding-right: 0; text-align: right }
.totals { width: 56%; margin: 12px 0 32px auto }
.total > * { padding-block: 8px; border-top: 1px solid; color: inherit; font-size: 17px; font-weight: 700 }
footer { color: ${colors.quietOnWash}; font-size: 11px }`;

const LINE_COLUMNS = ['description', 'code', 'quantity', 'rate', 'amount'] as const;

/** Returns "English / translation", so that an accountant in another state can read the PDF. */
function translateBilingually(key: string): string {
  const english = i18n.t(key, { lng: 'en', defaultValue: '' });
  const translation = i18n.t(key, { defaultValue: '' });
  return english === translation ? english : `${english} / ${translation}`;
}

/** All text enters the document through this function, which escapes it. */
function renderText(tag: string, text = ''): string {
  return `<${tag}>${escapeHtml(text)}</${tag}>`;
}

function renderParagraphs(paragraphs: string[]): string {
  return paragraphs.map((paragraph) => renderText('p', paragraph)).join('');
}

function renderCells({ label, value }: LabelledValue): string {
  return renderText('th', label) + renderText('td', value);
}

function renderRows(rows: LabelledValue[]): string {
  return rows.map((row) => `<tr>${renderCells(row)}</tr>`).join('');
}

function renderParty({ role, name, details }: InvoiceParty): string {
  const heading = renderText('h2', role) + renderText('strong', name);
  return `<section>${heading}${renderParagraphs(details)}</section>`;
}

/** Omits the columns that are empty in every row. */
function renderLineItems(items: LineItem[]): string {
  const columns = LINE_COLUMNS.filter((column) => items.some((item) => item[column]));
  const headerCells = columns.map((column) =>
    renderText('th', translateBilingually(`invoice.${column}`)),
  );
  const rows = items.map((item) => {
    const cells = columns.map((column) => renderText('td', item[column]));
    return `<tr>${cells.join('')}</tr>`;
  });
  return `<table class="lines">
<thead><tr>${headerCells.join('')}</tr></thead>
<tbody>${rows.join('')}</tbody>
</table>`;
}

/** Returns the HTML document that the phone prints to a PDF. */
export function renderInvoiceHtml(invoice: Invoice, original: Invoice): string {
  const content = buildInvoiceContent(translateBilingually, invoice, original);
  return `<!doctype html>
<html lang="${escapeHtml(i18n.language)}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
${renderText('title', invoice.number)}
<style>${STYLE}</style>
${renderText('h1', content.title)}
<header>${content.parties.map(renderParty).join('')}</header>
<table class="metadata">${renderRows(content.metadata)}</table>
${renderLineItems(content.lineItems)}
<table class="totals">
${renderRows(content.taxes)}
<tr class="total">${renderCells(content.total)}</tr>
${renderRows(content.prepayment)}
</table>
<footer>${renderParagraphs(content.remarks)}</footer>
</html>`;
}
