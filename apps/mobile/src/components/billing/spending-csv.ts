import { writeCsv, type CsvCell } from '@urjapath/domain/csv';
import { getSignedAmount, getSpendingVehicle, spendingOf } from '@urjapath/domain/spending';
import { taxesOf, type Invoice, type TaxName } from '@urjapath/domain/invoices';
import { istDate } from '@urjapath/domain/time';
import { i18n } from '@/i18n';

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
    vehicle: getSpendingVehicle(invoice)?.label,
    plate: getSpendingVehicle(invoice)?.plate,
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

/** One row for each invoice and note. */
export function buildSpendingCsv(invoices: Invoice[]): string {
  const header = i18n.t('spending.columns', { returnObjects: true });
  const columns = Object.keys(header) as (keyof typeof header)[];
  const rows: Record<keyof typeof header, CsvCell>[] = [header, ...invoices.map(toCsvRow)];
  return writeCsv(rows.map((row) => columns.map((column) => row[column])));
}
