import { writeCsv } from '@urjapath/domain/csv';
import {
  getPriceKey,
  pricedKinds,
  productsByKind,
  type PricedStation,
  type PriceSchedule,
} from '@urjapath/domain/office';
import { officePolicy } from '@urjapath/domain/policy';
import { readPastedPrices, type PasteResult } from '@urjapath/domain/price-paste';
import type { ResultOf } from '@urjapath/domain/requests';
import { downloadOutline, pricetagOutline, timeOutline } from 'ionicons/icons';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { FilterChips, SearchBox } from '../../components/controls';
import { Icon } from '../../components/icon';
import { Page, Toolbar } from '../../components/layout';
import { OperatorPicker } from '../../components/pickers';
import { EmptyState, QueryState } from '../../components/query-state';
import { ShowMoreFooter } from '../../components/table';
import { ActionButton } from '../../forms/action';
import { useRequestQuery } from '../../hooks/requests';
import { useStaff } from '../../hooks/staff';
import { confirmDiscard } from '../../hooks/unsaved-changes';
import { formatDateTime, formatProductName } from '../../i18n/format';
import { downloadFile } from '../../services/download';
import { formatPriceText, summarizeDrafts, type PriceDraft, type PriceDrafts } from './drafts';
import { PasteButton, PasteReport } from './paste';
import { PriceTable } from './price-table';
import { ReviewButton } from './review';

const ROW_COUNT_STEP = 100;

function downloadPrices(stations: PricedStation[], products: readonly string[]): void {
  const header = ['Station', 'City', ...products.map(formatProductName)];
  const rows = stations.map(({ name, city, prices }) => [
    name,
    city,
    ...products.map((product) => formatPriceText(prices[product])),
  ]);
  downloadFile('prices.csv', writeCsv([header, ...rows]), 'text/csv');
}

function ScheduleBanner({ id: operatorId, entries, dueAt }: PriceSchedule) {
  const { t } = useTranslation();
  if (dueAt === null) return null;
  return (
    <div className="card flex flex-wrap items-center gap-3 px-4 py-2">
      <Icon icon={timeOutline} className="rounded-lg bg-blue-wash p-2 text-base text-blue-ink" />
      <p className="grow basis-48 font-semibold text-heading">
        {t('prices.scheduled', { count: entries.length, time: formatDateTime(dueAt) })}
      </p>
      <ActionButton
        request="staff.prices.cancel"
        isDestructive
        title={t('prices.cancel')}
        description={t('prices.cancelDescription')}
        defaultValues={{ operatorId }}
      />
    </div>
  );
}

function PriceEditor({
  operatorId,
  stations,
  schedule,
}: ResultOf<'staff.prices.get'> & { operatorId: string }) {
  const { t } = useTranslation();
  const kinds = pricedKinds.filter((option) => stations.some((station) => station.kind === option));
  const [kind, setKind] = useState(kinds[0] ?? pricedKinds[0]);
  const [search, setSearch] = useState('');
  const [rowCount, setRowCount] = useState(ROW_COUNT_STEP);
  const [drafts, setDrafts] = useState<PriceDrafts>({});
  const [pasteResult, setPasteResult] = useState<PasteResult | null>(null);

  const products = productsByKind[kind];
  const kindStations = stations.filter((station) => station.kind === kind);
  const rows = kindStations.filter(({ name, city }) =>
    `${name} ${city}`.toLowerCase().includes(search.toLowerCase()),
  );
  const stationsById = new Map(stations.map((station) => [station.id, station]));
  const { changes, invalidCount } = summarizeDrafts(drafts, stationsById);
  const isOverLimit = changes.length > officePolicy.maxPriceChanges;
  const isDirty = changes.length + invalidCount > 0;

  function addDrafts(added: PriceDraft[]): void {
    setDrafts({
      ...drafts,
      ...Object.fromEntries(added.map((draft) => [getPriceKey(draft), draft])),
    });
  }

  function handlePaste(text: string, rowIndex?: number, columnIndex?: number): void {
    const stationIds = rows.slice(rowIndex).map(({ id }) => id);
    const anchor =
      rowIndex === undefined ? undefined : { stationIds, products: products.slice(columnIndex) };
    const result = readPastedPrices(text, { stations: kindStations, products, anchor });
    addDrafts(
      result.entries.map(({ pricePaise, ...cell }) => ({
        ...cell,
        text: formatPriceText(pricePaise),
      })),
    );
    setPasteResult(result);
    if (result.problems.length > 0) window.scrollTo({ top: 0 });
  }

  function clearDrafts(): void {
    setDrafts({});
    setPasteResult(null);
  }

  function formatStatus(): string {
    if (invalidCount > 0) return t('prices.invalid', { count: invalidCount });
    if (isOverLimit) return t('prices.overLimit', { limit: officePolicy.maxPriceChanges });
    return t('prices.changed', { count: changes.length });
  }

  return (
    <>
      {schedule && <ScheduleBanner {...schedule} />}
      <Toolbar>
        <SearchBox label={t('stations.search')} onSearch={setSearch} />
        {kinds.length > 1 && (
          <FilterChips
            label={t('common.kind')}
            options={kinds}
            value={kind}
            getLabel={(option) => t(`terms.stationKinds.${option}`)}
            onChange={setKind}
          />
        )}
        <PasteButton onPaste={handlePaste} />
        <Button icon={downloadOutline} onClick={() => downloadPrices(rows, products)}>
          {t('prices.download')}
        </Button>
      </Toolbar>
      {pasteResult && <PasteReport {...pasteResult} />}
      <div data-unsaved={isDirty} className="card overflow-hidden">
        <PriceTable
          stations={rows.slice(0, rowCount)}
          products={products}
          drafts={drafts}
          scheduled={schedule?.entries ?? []}
          onChange={(draft) => addDrafts([draft])}
          onPasteCells={handlePaste}
        />
        {rows.length === 0 && <EmptyState message={t('prices.noMatch')} />}
        <ShowMoreFooter
          shownCount={rowCount}
          totalCount={rows.length}
          onClick={() => setRowCount(rowCount + ROW_COUNT_STEP)}
        />
      </div>
      {isDirty && (
        <div className="card sticky bottom-4 z-10 flex flex-wrap items-center justify-end gap-2 px-4 py-3 shadow-lg">
          <p
            role="status"
            className={`grow font-semibold ${invalidCount > 0 ? 'text-red-ink' : 'text-heading'}`}
          >
            {formatStatus()}
          </p>
          <Button onClick={() => confirmDiscard() && clearDrafts()}>{t('prices.discard')}</Button>
          {invalidCount === 0 && !isOverLimit && (
            <ReviewButton
              operatorId={operatorId}
              changes={changes}
              stationsById={stationsById}
              onSuccess={clearDrafts}
            />
          )}
        </div>
      )}
    </>
  );
}

function OperatorPrices({ operatorId }: { operatorId: string }) {
  const { t } = useTranslation();
  const query = useRequestQuery('staff.prices.get', { operatorId });
  return (
    <QueryState query={query}>
      {(grid) =>
        grid.stations.length > 0 ? (
          <PriceEditor operatorId={operatorId} {...grid} />
        ) : (
          <div className="card">
            <EmptyState icon={pricetagOutline} message={t('prices.empty')} />
          </div>
        )
      }
    </QueryState>
  );
}

export default function PricesPage() {
  const { t } = useTranslation();
  const { operator, selectOperator } = useStaff();
  return (
    <Page
      title={t('prices.title')}
      subtitle={t(operator ? 'prices.subtitle' : 'shell.chooseOperator')}
    >
      {operator ? (
        <OperatorPrices key={operator.id} operatorId={operator.id} />
      ) : (
        <OperatorPicker onSelect={selectOperator} />
      )}
    </Page>
  );
}
