import { useMutation } from '@tanstack/react-query';
import { writeCsv, type CsvCell } from '@urjapath/domain/csv';
import { invoicePolicy } from '@urjapath/domain/policy';
import type { Cursor, Page } from '@urjapath/domain/requests';
import { downloadOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonStyle } from '../../components/button';
import { Notice } from '../../components/notice';
import { formatError } from '../../i18n/format';
import { downloadFile } from '../../services/download';

export async function fetchAllPages<Item>(
  fetchPage: (paging: { after?: Cursor; pageSize: number }) => Promise<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let after: Cursor | undefined;
  do {
    const page = await fetchPage({ after, pageSize: invoicePolicy.rowsPerPage });
    items.push(...page.items);
    after = page.next ?? undefined;
  } while (after);
  return items;
}

export function downloadCsv(baseName: string, rows: CsvCell[][]): void {
  downloadFile(`${baseName}.csv`, writeCsv(rows), 'text/csv');
}

interface CsvButtonProps extends Pick<ButtonStyle, 'variant'> {
  /** The accessible name, which is also shown unless there is a shorter `label`. */
  title: string;
  label?: string;
  onDownload(): Promise<void>;
}

export function CsvButton({ title, label = title, variant, onDownload }: CsvButtonProps) {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useMutation({ mutationFn: onDownload });
  return (
    <>
      <Button
        aria-label={title}
        variant={variant}
        icon={downloadOutline}
        disabled={isPending}
        onClick={() => mutate()}
      >
        {isPending ? t('common.working') : label}
      </Button>
      {error && <Notice tone="red">{formatError(error)}</Notice>}
    </>
  );
}
