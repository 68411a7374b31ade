import { getSignedAmount, spendingOf } from '@urjapath/domain/spending';
import { taxesOf, type Invoice, type TaxName } from '@urjapath/domain/invoices';
import { istDate } from '@urjapath/domain/time';
import Papa from 'papaparse';
import { i18n } from '@/i18n';

/** Papa Parse's own pattern misses a formula that has a line break or a leading space. */
const FORMULA_PATTERN = /^(\s*[=+\-@＝＋－＠]|[\t\r\n])/;

/** Amounts are numbers, so that a spreadsheet can add them up and a minus is not escaped. */
function toCsvRow(invoice: Invoice) {
  const { spentPaise, gstPaise, energyWh } = spendingOf(invoice);
  const sumTaxRupees = (...names: TaxName[]) => {
    const parts = taxesOf(invoice).filter(({ name }) => names.includes(name));
    return (
      getSignedAmount(
        invoice,
        parts.reduce((sum, part) => sum + part.amountPaise, 0),
      ) / 100
    );
  };
  return {
    date: istDate(invoice.issuedAt),
    form: i18n.t(`invoice.forms.${invoice.form}`),
    number: invoice.number,
    reference: invoice.reference,
    kind: i18n.t(`purchase.kinds.${invoice.kind}`),
    title: invoice.title,
    vehicle: invoice.vehicle?.label,
    plate: invoice.vehicle?.plate,
    seller: invoice.seller.name,
    sellerGstin: invoice.seller.gstin,
    buyerGstin: invoice.buyer?.gstin,
    energy: energyWh / 1000,
    net: (spentPaise - gstPaise) / 100,
    cgst: sumTaxRupees('CGST'),
    sgst: sumTaxRupees('SGST', 'UTGST'),
    igst: sumTaxRupees('IGST'),
    total: spentPaise / 100,
  };
}

/** One row for each invoice and note. Without the byte-order mark, Excel garbles Indian scripts. */
export function buildSpendingCsv(invoices: Invoice[]): string {
  const header = i18n.t('spending.columns', { returnObjects: true });
  const rows: Record<keyof typeof header, unknown>[] = [header, ...invoices.map(toCsvRow)];
  return (
    Papa.BYTE_ORDER_MARK + Papa.unparse(rows, { header: false, escapeFormulae: FORMULA_PATTERN })
  );
}
