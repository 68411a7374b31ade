import { renderDocumentHtml } from '@urjapath/domain/documents';
import type { Fleet } from '@urjapath/domain/fleets';
import { useAdapters } from '@/hooks/use-adapters';
import { useTask } from '@/hooks/use-task';
import { fetchFleetInvoices } from '@/services/exports';
import { buildStatementCsv, buildStatementDocument } from './statement-content';

export function useStatementExport(fleet: Fleet, format: 'pdf' | 'csv') {
  const { files } = useAdapters();
  return useTask(async (month: string) => {
    const invoices = await fetchFleetInvoices(fleet.id, month);
    const name = `urjapath-statement-${month}.${format}`;
    if (format === 'csv') {
      return files.shareText({ name, mimeType: 'text/csv', text: buildStatementCsv(invoices) });
    }
    const html = renderDocumentHtml(buildStatementDocument(fleet, month, invoices));
    return files.sharePdf({ name, html });
  });
}
