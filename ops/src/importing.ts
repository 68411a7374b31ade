import { basename } from 'node:path';
import { Refusal } from '@urjapath/domain/errors';
import { groupBy } from '@urjapath/domain/groups';
import {
  explainListRefusal,
  explainRemark,
  type Cells,
  type RowRemark,
  type StationList,
} from '@urjapath/domain/lists';
import { readStationList, type FileOptions } from '@urjapath/functions/lists/read';
import type { Context } from './context';
import { readUserFile } from './files';

export interface ImportOptions extends Omit<FileOptions, 'columns'> {
  column?: Cells;
  dryRun?: boolean;
  reason?: string;
}

const PROGRESS_EVERY = 5000;

/** The option that answers a problem. */
const HINTS: Record<string, string> = {
  no_kind: ' Use --kind.',
  no_fuel: ' Use --fuel.',
  no_positions: ' Use --column lat=TITLE --column lng=TITLE.',
  encoding: ' Use --encoding, as in --encoding windows-1252 or --encoding utf-16.',
};

const figure = (count: number) => count.toLocaleString('en-IN');
const placeOf = ({ sheet, row }: RowRemark) => `row ${row}${sheet ? ` of ${sheet}` : ''}`;

const asJson = (remark: RowRemark) => ({
  row: remark.row,
  reason: explainRemark(remark),
  ...(remark.sheet && { sheet: remark.sheet }),
});

function warningsOf({ skipped, doubts, unreadSheets }: StationList): string[] {
  const kindsOfDoubt = [...groupBy(doubts, ({ code }) => code)].flatMap(
    ([code, [first, ...more]]) => {
      if (!first) return [];
      const others = more.length > 0 ? ` and ${figure(more.length)} more` : '';
      return `Check ${placeOf(first)}${others}: ${explainRemark(first)}${HINTS[code] ?? ''}`;
    },
  );
  return [
    ...skipped.map((remark) => `Skipped ${placeOf(remark)}: ${explainRemark(remark)}`),
    ...kindsOfDoubt,
    ...unreadSheets.map((sheet) => `The sheet “${sheet}” has no positions, and was not read.`),
  ];
}

function progressReporter(): (stored: number, total: number) => void {
  let reported = 0;
  return (stored, total) => {
    if (stored < total && stored < reported + PROGRESS_EVERY) return;
    console.error(`Stored ${figure(stored)} of ${figure(total)} sites`);
    reported = stored;
  };
}

async function readList(file: string, { column: columns, ...options }: ImportOptions) {
  try {
    return await readStationList(await readUserFile(file), { ...options, columns });
  } catch (cause) {
    if (!(cause instanceof Refusal)) throw cause;
    const hint = HINTS[String(cause.values.problem)] ?? '';
    throw new Error(explainListRefusal(cause.values) + hint, { cause });
  }
}

export async function importFile(file: string, options: ImportOptions, context: Context) {
  console.error('Reading the file…');
  const list = await readList(file, options);
  const skipped = list.skipped.map(asJson);
  for (const warning of warningsOf(list)) console.error(`warning: ${warning}`);
  const { rows, sites, merged, doubts, unreadSheets } = list;
  const lines = [
    `Rows: ${figure(rows)}. Sites: ${figure(sites.length)}. Joined to an earlier row's site: ${figure(merged)}. Skipped: ${figure(skipped.length)}.`,
  ];
  if (options.dryRun) {
    const stations = sites.map(({ name, kind, lat, lng }) => ({ name, kind, lat, lng }));
    return context.print({ stations, skipped }, [...lines, 'Nothing was stored.'].join('\n'));
  }

  const { importList } = await import('@urjapath/functions/lists/import');
  const { runLoggedCommand } = await import('./audit');
  const counts = await context.withServer((server) =>
    runLoggedCommand(server, 'import-stations', { fileName: basename(file), ...options }, () =>
      importList(server, list, progressReporter()),
    ),
  );
  const { added, changed, unchanged, servedByPartner } = counts;
  lines.push(
    `Added: ${figure(added)}. Changed: ${figure(changed)}. Unchanged: ${figure(unchanged)}. Shown as a partner's station: ${figure(servedByPartner)}.`,
    added + changed > 0 ? 'The map and search follow within a few minutes.' : '',
  );
  context.print(
    {
      rows,
      sites: sites.length,
      merged,
      ...counts,
      skipped,
      doubts: doubts.map(asJson),
      unreadSheets,
    },
    lines.join('\n'),
  );
}
