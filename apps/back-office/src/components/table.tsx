import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { Cursor, InputOf, Page, RequestName, ResultOf } from '@urjapath/domain/requests';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { sendRequest } from '../services/api';
import { Button } from './button';
import { EmptyState, QueryState } from './query-state';

export interface Column<Row> {
  header: string;
  render(row: Row): ReactNode;
  isNumeric?: boolean;
  /** Hidden on a phone. */
  isSecondary?: boolean;
  /** Holds buttons. On a phone they get a line of their own, under the row's other cells. */
  isAction?: boolean;
}

interface TableProps<Row> {
  label: string;
  columns: Column<Row>[];
  rows: Row[];
  onSelect?(row: Row): void;
}

function getCellClasses({ isNumeric, isSecondary, isAction }: Column<never>): string {
  const alignment = isNumeric ? 'text-right whitespace-nowrap tabular-nums' : 'text-left';
  const phoneLayout = isAction
    ? 'max-md:basis-full max-md:pt-0 max-md:empty:hidden'
    : 'first:flex-1';
  return `px-4 py-3 ${alignment} ${isSecondary ? 'max-md:hidden' : phoneLayout}`;
}

export function Table<Row>({ label, columns, rows, onSelect }: TableProps<Row>) {
  const rowLayout = columns.some(({ isAction }) => isAction)
    ? 'flex-wrap items-center max-md:flex'
    : '';
  return (
    <div className="overflow-x-auto">
      <table aria-label={label} className="w-full">
        <thead className="bg-inset">
          <tr className={rowLayout}>
            {columns.map((column) => (
              <th
                key={column.header}
                scope="col"
                className={`caption ${getCellClasses(column)} ${column.isAction ? 'max-md:hidden' : ''}`}
              >
                {column.header}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map((row, rowIndex) => (
            <tr
              key={rowIndex}
              onClick={() => onSelect?.(row)}
              className={`border-t ${rowLayout} ${onSelect ? 'cursor-pointer hover:bg-inset' : ''}`}
            >
              {columns.map((column, columnIndex) => (
                <td key={column.header} className={getCellClasses(column)}>
                  {/* The button makes the row reachable by keyboard. Its click bubbles to the row. */}
                  {onSelect && columnIndex === 0 ? (
                    <button type="button" className="min-h-6 text-left font-semibold text-heading">
                      {column.render(row)}
                    </button>
                  ) : (
                    column.render(row)
                  )}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}

interface ShowMoreFooterProps {
  shownCount: number;
  totalCount: number;
  onClick(): void;
}

/** For a table whose rows are all loaded, but not all rendered. */
export function ShowMoreFooter({ shownCount, totalCount, onClick }: ShowMoreFooterProps) {
  const { t } = useTranslation();
  if (shownCount >= totalCount) return null;
  return (
    <div className="flex items-center gap-2 border-t px-4 py-3">
      <span className="grow text-quiet">
        {t('common.showing', { shown: shownCount, total: totalCount })}
      </span>
      <Button onClick={onClick}>{t('common.showMore')}</Button>
    </div>
  );
}

type PagedRequestName = {
  [Name in RequestName]: ResultOf<Name> extends Page<unknown> ? Name : never;
}[RequestName];

export type RowOf<Name extends PagedRequestName> = ResultOf<Name>['items'][number];

interface PagedRequestProps<Name extends PagedRequestName> {
  request: Name;
  input: InputOf<Name>;
  emptyMessage: string;
  emptyIcon?: string;
}

type PagerProps<Name extends PagedRequestName> = PagedRequestProps<Name> & {
  children(rows: RowOf<Name>[]): ReactNode;
};

function CursorPager<Name extends PagedRequestName>({
  request,
  input,
  emptyMessage,
  emptyIcon,
  children,
}: PagerProps<Name>) {
  const { t } = useTranslation();
  const [cursors, setCursors] = useState<Cursor[]>([]);
  const pageInput = { ...input, after: cursors.at(-1) };
  const query = useQuery<Page<RowOf<Name>>>({
    queryKey: [request, pageInput],
    queryFn: () => sendRequest(request, pageInput),
    placeholderData: keepPreviousData,
  });

  return (
    <QueryState query={query}>
      {({ items, next }) => (
        <div aria-busy={query.isPlaceholderData} className="aria-busy:opacity-60">
          {items.length > 0 ? (
            children(items)
          ) : (
            <EmptyState icon={emptyIcon} message={emptyMessage} />
          )}
          {(next || cursors.length > 0) && (
            <div className="flex items-center gap-2 border-t px-4 py-3">
              <span className="grow text-quiet">
                {t('common.page', { number: cursors.length + 1 })}
              </span>
              <Button
                disabled={cursors.length === 0}
                onClick={() => setCursors(cursors.slice(0, -1))}
              >
                {t('common.previous')}
              </Button>
              <Button
                disabled={!next || query.isPlaceholderData}
                onClick={() => next && setCursors([...cursors, next])}
              >
                {t('common.next')}
              </Button>
            </div>
          )}
        </div>
      )}
    </QueryState>
  );
}

/** Fetches one server page at a time. A new `input` restarts at the first page. */
export function Pager<Name extends PagedRequestName>(props: PagerProps<Name>) {
  return <CursorPager key={JSON.stringify(props.input)} {...props} />;
}

export function PagedTable<Name extends PagedRequestName>({
  label,
  columns,
  onSelect,
  ...pagerProps
}: PagedRequestProps<Name> & Omit<TableProps<RowOf<Name>>, 'rows'>) {
  return (
    <div className="card overflow-hidden">
      <Pager {...pagerProps}>
        {(rows) => <Table label={label} columns={columns} rows={rows} onSelect={onSelect} />}
      </Pager>
    </div>
  );
}
