import { formatRupees, type Paise } from '@urjapath/domain/money';
import {
  getPriceKey,
  getPriceLimits,
  type PricedStation,
  type PriceEntry,
} from '@urjapath/domain/office';
import { useId, type ClipboardEvent, type KeyboardEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { ItemText } from '../../components/lists';
import { formatProductName } from '../../i18n/format';
import { formatPriceText, parseDraft, type PriceDraft, type PriceDrafts } from './drafts';

const ROW_STEP_BY_KEY: Record<string, number> = { ArrowUp: -1, ArrowDown: 1, Enter: 1 };

/** Moves up or down a column, as in a spreadsheet. */
function handleKeyDown(event: KeyboardEvent<HTMLInputElement>): void {
  const step = ROW_STEP_BY_KEY[event.key];
  const cell = event.currentTarget.closest('td');
  const row = cell?.closest('tr');
  if (!step || !cell || !row) return;
  event.preventDefault();
  const nextRow = row.closest('table')?.rows[row.rowIndex + step];
  nextRow?.cells[cell.cellIndex]?.querySelector('input')?.focus();
}

interface PriceCellProps {
  station: PricedStation;
  product: string;
  draft: PriceDraft | undefined;
  scheduledPaise: Paise | undefined;
  onChange(draft: PriceDraft): void;
  onPasteCells(text: string): void;
}

function PriceCell({
  station,
  product,
  draft,
  scheduledPaise,
  onChange,
  onPasteCells,
}: PriceCellProps) {
  const { t } = useTranslation();
  const noteId = useId();
  const currentPaise = station.prices[product];
  const change = draft ? parseDraft(draft, station) : null;
  const isInvalid = change === 'invalid';

  function formatNote(): string | null {
    if (isInvalid) {
      const { minPaise, maxPaise } = getPriceLimits(product);
      return t('prices.limits', { min: formatRupees(minPaise), max: formatRupees(maxPaise) });
    }
    if (change)
      return currentPaise
        ? t('prices.was', { price: formatRupees(currentPaise) })
        : t('prices.new');
    return scheduledPaise
      ? t('prices.fromRevision', { price: formatRupees(scheduledPaise) })
      : null;
  }

  function handlePaste(event: ClipboardEvent): void {
    const text = event.clipboardData.getData('text/plain');
    if (!/[\t\r\n]/.test(text)) return;
    event.preventDefault();
    onPasteCells(text);
  }

  return (
    <td className="w-36 min-w-32 px-2 py-2 align-top last:pr-4">
      <input
        inputMode="decimal"
        autoComplete="off"
        aria-label={t('prices.cell', {
          product: formatProductName(product),
          station: station.name,
        })}
        aria-invalid={isInvalid}
        aria-describedby={noteId}
        placeholder={formatPriceText(currentPaise) || t('stations.notSold')}
        value={draft?.text ?? formatPriceText(currentPaise)}
        onChange={({ target }) => onChange({ stationId: station.id, product, text: target.value })}
        onFocus={({ target }) => target.select()}
        onKeyDown={handleKeyDown}
        onPaste={handlePaste}
        className={`input scroll-my-24 text-right tabular-nums ${change && !isInvalid ? 'border-green-ink bg-green-wash font-semibold' : ''}`}
      />
      <p
        id={noteId}
        className={`mt-0.5 text-right text-xs empty:hidden ${isInvalid ? 'font-medium text-red-ink' : 'text-quiet'}`}
      >
        {formatNote()}
      </p>
    </td>
  );
}

interface PriceTableProps {
  stations: PricedStation[];
  products: readonly string[];
  drafts: PriceDrafts;
  scheduled: PriceEntry[];
  onChange(draft: PriceDraft): void;
  onPasteCells(text: string, rowIndex: number, columnIndex: number): void;
}

export function PriceTable({
  stations,
  products,
  drafts,
  scheduled,
  onChange,
  onPasteCells,
}: PriceTableProps) {
  const { t } = useTranslation();
  const scheduledByKey = new Map(scheduled.map((entry) => [getPriceKey(entry), entry.pricePaise]));
  return (
    <div className="overflow-x-auto">
      <table aria-label={t('prices.title')} className="w-full">
        <thead className="bg-inset">
          <tr>
            <th scope="col" className="caption sticky left-0 bg-inset px-4 py-3 text-left">
              {t('common.station')}
            </th>
            {products.map((product) => (
              <th key={product} scope="col" className="caption px-3 py-3 text-right last:pr-5">
                {t('prices.column', { product: formatProductName(product) })}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {stations.map((station, rowIndex) => (
            <tr key={station.id} className="border-t">
              <th
                scope="row"
                className="sticky left-0 min-w-36 bg-card px-4 py-2 text-left align-top"
              >
                <ItemText title={station.name} subtitle={station.city} />
              </th>
              {products.map((product, columnIndex) => {
                const key = getPriceKey({ stationId: station.id, product });
                return (
                  <PriceCell
                    key={key}
                    station={station}
                    product={product}
                    draft={drafts[key]}
                    scheduledPaise={scheduledByKey.get(key)}
                    onChange={onChange}
                    onPasteCells={(text) => onPasteCells(text, rowIndex, columnIndex)}
                  />
                );
              })}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}
