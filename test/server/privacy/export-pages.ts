import type { ExportPart } from '@urjapath/domain/privacy';
import type { ExportCursor } from '@urjapath/domain/requests';
import type { TestCaller } from '../../support/callers';

export async function fetchExportParts(
  caller: TestCaller,
  after?: ExportCursor,
): Promise<ExportPart[]> {
  const { items, next } = await caller.call('privacy.export', { after });
  return next ? [...items, ...(await fetchExportParts(caller, next))] : items;
}
