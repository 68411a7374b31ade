import { weeklySummary, type DayRun } from '@urjapath/domain/hours';
import { isEditable } from '@urjapath/domain/office';
import type { Station } from '@urjapath/domain/stations';
import { useTranslation } from 'react-i18next';
import { Section } from '../../components/layout';
import { Property, PropertyList } from '../../components/lists';
import { Notice } from '../../components/notice';
import { ActionButton, EditButton } from '../../forms/action';
import { formatDateTime, formatMinuteOfDay, formatWeekday } from '../../i18n/format';
import { getServerTime } from '../../services/api';
import { ReopeningField, WeeklyHoursField } from './hours-fields';

/** Fails validation, so an untouched field is an error and not an empty change. */
const UNSET_TIME = -1;

function DayRunProperty({ firstDay, lastDay, state, periods }: DayRun) {
  const { t } = useTranslation();
  const days = [...new Set([firstDay, lastDay])].map(formatWeekday).join(' – ');
  const times = periods.map(
    ({ opens, closes }) => `${formatMinuteOfDay(opens)} – ${formatMinuteOfDay(closes)}`,
  );
  return (
    <Property label={days}>
      {state === 'periods' ? times.join(', ') : t(`stations.hours.${state}`)}
    </Property>
  );
}

export function HoursSection({ station }: { station: Station }) {
  const { t } = useTranslation();
  const { id: stationId, hours } = station;
  const canEdit = isEditable(station, 'weekly');
  const now = getServerTime();
  const closure = hours?.closings.find(({ from, until }) => from <= now && now < until);
  if (!hours) return null;
  return (
    <Section
      title={t('stations.hours.title')}
      actions={
        canEdit && (
          <EditButton
            request="staff.station.update"
            title={t('stations.hours.edit')}
            description={t('stations.hours.description')}
            defaultValues={{ stationId, changes: { weekly: hours.weekly } }}
          >
            <WeeklyHoursField name="changes.weekly" />
          </EditButton>
        )
      }
    >
      <PropertyList>
        {weeklySummary(hours).map((run) => (
          <DayRunProperty key={run.firstDay} {...run} />
        ))}
      </PropertyList>
      {closure && (
        <Notice tone="amber">
          {t('stations.hours.closedUntil', { time: formatDateTime(closure.until) })}
        </Notice>
      )}
      {canEdit && closure && (
        <ActionButton
          request="staff.station.update"
          title={t('stations.hours.reopen')}
          defaultValues={{ stationId, changes: { closedUntil: null } }}
        />
      )}
      {canEdit && !closure && (
        <ActionButton
          request="staff.station.update"
          title={t('stations.hours.close')}
          description={t('stations.hours.closeDescription')}
          defaultValues={{ stationId, changes: { closedUntil: UNSET_TIME } }}
        >
          <ReopeningField name="changes.closedUntil" />
        </ActionButton>
      )}
    </Section>
  );
}
