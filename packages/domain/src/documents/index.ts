import { palettes } from '@urjapath/tokens';
import { escapeHtml } from '../html';

export interface LabelledValue {
  label: string;
  value: string;
}

export interface DocumentParty {
  role: string;
  name: string;
  details: string[];
}

/** The last column is right-aligned, for amounts. */
interface DocumentTable {
  caption?: string;
  columns: string[];
  rows: (string | undefined)[][];
}

/** An invoice or a statement, with all of its text translated and formatted. */
export interface PrintableDocument {
  language: string;
  /** The HTML title, which browsers suggest as the PDF's file name. */
  name: string;
  title: string;
  parties: DocumentParty[];
  metadata: LabelledValue[];
  tables: DocumentTable[];
  /** The rows above `total`. */
  subtotals: LabelledValue[];
  total: LabelledValue;
  /** The rows below `total`. */
  payments: LabelledValue[];
  remarks: string[];
}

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
caption { padding-bottom: 4px; text-align: left; font-weight: 700 }
.lines tr > * { padding-block: 8px; border-bottom: 1px solid ${colors.hairline} }
.lines thead th { border-bottom-color: ${colors.heading} }
.lines tr > :last-child, .totals td { padding-right: 0; text-align: right }
.totals { width: 56%; margin: 12px 0 32px auto }
.total > * { padding-block: 8px; border-top: 1px solid; color: inherit; font-size: 17px; font-weight: 700 }
footer { color: ${colors.quietOnWash}; font-size: 11px }`;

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

function renderParty({ role, name, details }: DocumentParty): string {
  const heading = renderText('h2', role) + renderText('strong', name);
  return `<section>${heading}${renderParagraphs(details)}</section>`;
}

function renderTable({ caption, columns, rows }: DocumentTable): string {
  const renderRow = (tag: string, cells: (string | undefined)[]) =>
    `<tr>${cells.map((cell) => renderText(tag, cell)).join('')}</tr>`;
  return `<table class="lines">${caption ? renderText('caption', caption) : ''}
<thead>${renderRow('th', columns)}</thead>
<tbody>${rows.map((row) => renderRow('td', row)).join('')}</tbody>
</table>`;
}

/** Returns a self-contained A4 page, for the phone or the browser to print as a PDF. */
export function renderDocumentHtml(content: PrintableDocument): string {
  return `<!doctype html>
<html lang="${escapeHtml(content.language)}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
${renderText('title', content.name)}
<style>${STYLE}</style>
${renderText('h1', content.title)}
<header>${content.parties.map(renderParty).join('')}</header>
<table class="metadata">${renderRows(content.metadata)}</table>
${content.tables.map(renderTable).join('\n')}
<table class="totals">
${renderRows(content.subtotals)}
<tr class="total">${renderCells(content.total)}</tr>
${renderRows(content.payments)}
</table>
<footer>${renderParagraphs(content.remarks)}</footer>
</html>`;
}
