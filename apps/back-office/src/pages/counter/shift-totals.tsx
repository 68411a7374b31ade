import { groupBy, sumBy } from '@urjapath/domain/groups';
import { formatRupees } from '@urjapath/domain/money';
import type { ShiftRow } from '@urjapath/domain/office';
import { addDays, dateSchema } from '@urjapath/domain/periods';
import type { ResultOf } from '@urjapath/domain/requests';
import { HOUR, istDate, istMidnight, MINUTE } from '@urjapath/domain/time';
import { calculatorOutline } from 'ionicons/icons';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { FilterChips } from '../../components/controls';
import { MetricTile, Section } from '../../components/layout';
import { List, ListItem } from '../../components/lists';
import { Drawer } from '../../components/modal';
import { EmptyState, QueryState } from '../../components/query-state';
import { FieldLayout } from '../../forms/field';
import { useRequestQuery } from '../../hooks/requests';
import { formatDateTime, formatProductName, formatQuantity, joinParts } from '../../i18n/format';
import { getServerTime } from '../../services/api';

const PRESETS = [
  { name: 'day', startTime: '00:00', endTime: '00:00' },
  { name: 'morning', startTime: '06:00', endTime: '14:00' },
  { name: 'evening', startTime: '14:00', endTime: '22:00' },
  { name: 'night', startTime: '22:00', endTime: '06:00' },
] as const;

const INPUTS = [
  { name: 'date', type: 'date' },
  { name: 'startTime', type: 'time' },
  { name: 'endTime', type: 'time' },
] as const;

type Shift = Record<(typeof INPUTS)[number]['name'], string>;

function toInstant(date: string, time: string): number {
  const [hours = 0, minutes = 0] = time.split(':').map(Number);
  return istMidnight(date) + hours * HOUR + minutes * MINUTE;
}

/** A shift that ends at or before its start time runs overnight. Null while a value is missing. */
function getShiftBounds({ date, startTime, endTime }: Shift) {
  if (!dateSchema.safeParse(date).success || !startTime || !endTime) return null;
  const endDate = endTime > startTime ? date : addDays(date, 1);
  return { startAt: toInstant(date, startTime), endAt: toInstant(endDate, endTime) };
}

function SalesSection({ title, rows }: { title: string; rows: ShiftRow[] }) {
  const { t } = useTranslation();
  const amount = formatRupees(sumBy(rows, (row) => row.duePaise));
  return (
    <Section title={title} subtitle={t('counter.shift.dueAmount', { amount })}>
      <List>
        {[...groupBy(rows, (row) => row.product)].map(([product, productRows]) => (
          <ListItem
            key={product}
            title={formatProductName(product)}
            subtitle={joinParts(
              t('counter.shift.sales', { count: sumBy(productRows, (row) => row.saleCount) }),
              productRows[0] &&
                formatQuantity(
                  sumBy(productRows, (row) => row.quantity),
                  productRows[0].unit,
                ),
            )}
          >
            <span className="font-semibold text-heading">
              {formatRupees(sumBy(productRows, (row) => row.totalPaise))}
            </span>
          </ListItem>
        ))}
      </List>
    </Section>
  );
}

function ShiftReport({ rows }: { rows: ResultOf<'staff.shift.totals'> }) {
  const { t } = useTranslation();
  if (rows.length === 0) return <EmptyState message={t('counter.shift.empty')} />;
  const totalPaise = sumBy(rows, (row) => row.totalPaise);
  const duePaise = sumBy(rows, (row) => row.duePaise);
  return (
    <>
      <div className="grid grid-cols-2 gap-3">
        <MetricTile label={t('counter.shift.sold')} value={formatRupees(totalPaise)} />
        <MetricTile label={t('counter.shift.due')} value={formatRupees(duePaise)} />
        <MetricTile
          label={t('counter.shift.prepaid')}
          value={formatRupees(totalPaise - duePaise)}
        />
        <MetricTile
          label={t('counter.shift.unused')}
          value={formatRupees(sumBy(rows, (row) => row.refundPaise))}
        />
      </div>
      <SalesSection title={t('counter.shift.allAttendants')} rows={rows} />
      {[...groupBy(rows, (row) => row.attendantId)].map(([attendantId, attendantRows]) => (
        <SalesSection
          key={attendantId}
          title={attendantRows[0]?.logins[0] ?? t('common.deletedAccount')}
          rows={attendantRows}
        />
      ))}
    </>
  );
}

function ShiftQuery(input: { stationId: string; startAt: number; endAt: number }) {
  const query = useRequestQuery('staff.shift.totals', input, { staleTime: 0 });
  return (
    <>
      <p className="text-quiet">{[input.startAt, input.endAt].map(formatDateTime).join(' – ')}</p>
      <QueryState query={query}>{(rows) => <ShiftReport rows={rows} />}</QueryState>
    </>
  );
}

function ShiftTotalsDrawer({ stationId, onClose }: { stationId: string; onClose(): void }) {
  const { t } = useTranslation();
  const [shift, setShift] = useState<Shift>(() => ({
    ...PRESETS[0],
    date: istDate(getServerTime()),
  }));
  const bounds = getShiftBounds(shift);
  const selectedPreset = PRESETS.find(
    ({ startTime, endTime }) => startTime === shift.startTime && endTime === shift.endTime,
  );
  return (
    <Drawer title={t('counter.shift.title')} onClose={onClose}>
      <FilterChips
        label={t('counter.shift.label')}
        options={PRESETS}
        value={selectedPreset}
        getLabel={({ name }) => t(`counter.shift.presets.${name}`)}
        onChange={(preset) => setShift({ ...shift, ...preset })}
      />
      <div className="grid grid-cols-2 gap-3 max-sm:*:first:col-span-2 sm:grid-cols-3">
        {INPUTS.map(({ name, type }) => (
          <FieldLayout
            key={name}
            label={t(`counter.shift.${name}`)}
            error={t('common.required')}
            isInvalid={!shift[name]}
          >
            {(controlProps) => (
              <input
                {...controlProps}
                type={type}
                value={shift[name]}
                onChange={(event) => setShift({ ...shift, [name]: event.target.value })}
                className="input"
              />
            )}
          </FieldLayout>
        ))}
      </div>
      {bounds && <ShiftQuery stationId={stationId} {...bounds} />}
    </Drawer>
  );
}

export function ShiftTotalsButton({ stationId }: { stationId: string }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button icon={calculatorOutline} onClick={() => setIsOpen(true)}>
        {t('counter.shift.title')}
      </Button>
      {isOpen && <ShiftTotalsDrawer stationId={stationId} onClose={() => setIsOpen(false)} />}
    </>
  );
}
