import type { Invoice } from '@urjapath/domain/invoices';
import type { Cursor, ExportCursor } from '@urjapath/domain/requests';
import { send } from './requests';

async function fetchAllPages<Item, PageCursor>(
  fetchPage: (after?: PageCursor) => Promise<{ items: Item[]; next: PageCursor | null }>,
): Promise<Item[]> {
  let page = await fetchPage();
  const items = [...page.items];
  while (page.next) {
    page = await fetchPage(page.next);
    items.push(...page.items);
  }
  return items;
}

export function fetchMonthInvoices(month: string): Promise<Invoice[]> {
  return fetchAllPages((after?: Cursor) => send('invoice.ofMonth', { month, after }));
}

export function fetchFleetInvoices(fleetId: string, month: string): Promise<Invoice[]> {
  return fetchAllPages((after?: Cursor) => send('fleet.invoices', { fleetId, month, after }));
}

/** Returns every record that the server stores about the user, keyed by section. */
export async function fetchPersonalData(): Promise<Record<string, object[]>> {
  const parts = await fetchAllPages((after?: ExportCursor) => send('privacy.export', { after }));
  const recordsBySection: Record<string, object[]> = {};
  for (const { section, records } of parts) {
    recordsBySection[section] ??= [];
    recordsBySection[section].push(...records);
  }
  return recordsBySection;
}
