import type { Invoice } from '@urjapath/domain/invoices';
import { fetchMonthInvoices, fetchPersonalData } from '@/services/exports';
import { useAdapters } from './use-adapters';
import { useTask } from './use-task';

export function useSharePdf() {
  const { files } = useAdapters();
  return useTask((name: string, html: string) => files.sharePdf({ name, html }));
}

export function useMonthExport(toCsv: (invoices: Invoice[]) => string) {
  const { files } = useAdapters();
  return useTask(async (month: string) => {
    const text = toCsv(await fetchMonthInvoices(month));
    await files.shareText({ name: `urjapath-${month}.csv`, mimeType: 'text/csv', text });
  });
}

export function useDataExport() {
  const { files } = useAdapters();
  return useTask(async () => {
    const text = JSON.stringify(await fetchPersonalData(), null, 2);
    await files.shareText({ name: 'urjapath-my-data.json', mimeType: 'application/json', text });
  });
}
