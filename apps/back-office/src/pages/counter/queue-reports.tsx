import { queuePolicy } from '@urjapath/domain/policy';
import {
  getCurrentReports,
  isGas,
  pressureLevels,
  type Fuel,
  type FuelReports,
  type Report,
  type Station,
} from '@urjapath/domain/stations';
import { MINUTE } from '@urjapath/domain/time';
import { useTranslation } from 'react-i18next';
import { FilterChips } from '../../components/controls';
import { Section } from '../../components/layout';
import { Notice } from '../../components/notice';
import { useNow } from '../../hooks/now';
import { useRequestMutation } from '../../hooks/requests';
import { i18n } from '../../i18n';
import { formatError, formatTime } from '../../i18n/format';

function formatWait(minutes: number): string {
  if (minutes === 0) return i18n.t('siteReports.noQueue');
  const isLongest = minutes === queuePolicy.waitChoices.at(-1);
  return i18n.t('siteReports.wait', { minutes: isLongest ? `${minutes}+` : minutes });
}

interface ChoiceProps<Value> {
  label: string;
  options: readonly Value[];
  report: Report<unknown> | undefined;
  getLabel(value: NoInfer<Value>): string;
  onReport(value: Value): void;
}

function ReportChoice<Value extends string | number>({
  label,
  options,
  report,
  getLabel,
  onReport,
}: ChoiceProps<Value>) {
  const { t } = useTranslation();
  return (
    <div className="space-y-2">
      <p className="flex flex-wrap items-baseline justify-between gap-x-3">
        <span className="font-bold text-heading">{label}</span>
        <span className="text-xs text-quiet">
          {report
            ? t(`siteReports.shownUntil.${report.source}`, {
                time: formatTime(report.reportedAt + queuePolicy.reportLifetime),
              })
            : t('siteReports.notReported')}
        </span>
      </p>
      <FilterChips
        label={label}
        options={options}
        value={options.find((option) => option === report?.value)}
        getLabel={getLabel}
        onChange={onReport}
      />
    </div>
  );
}

function FuelReportChoices({
  stationId,
  fuel,
  reports,
}: {
  stationId: string;
  fuel: Fuel;
  reports: FuelReports;
}) {
  const { t } = useTranslation();
  const { mutate, error } = useRequestMutation('staff.fuel.report');
  const fuelName = t(`terms.fuels.${fuel}`);
  return (
    <>
      <ReportChoice
        label={t('siteReports.queue', { fuel: fuelName })}
        options={queuePolicy.waitChoices}
        report={reports.queue}
        getLabel={formatWait}
        onReport={(value) => mutate({ stationId, fuel, report: { type: 'queue', value } })}
      />
      {isGas(fuel) && (
        <ReportChoice
          label={t('siteReports.pressure', { fuel: fuelName })}
          options={pressureLevels}
          report={reports.pressure}
          getLabel={(level) => t(`siteReports.pressureLevels.${level}`)}
          onReport={(value) => mutate({ stationId, fuel, report: { type: 'pressure', value } })}
        />
      )}
      {error && <Notice tone="red">{formatError(error)}</Notice>}
    </>
  );
}

/** One tap reports a fuel's queue or pressure. Gases come first, because their queues are the long ones. */
export function QueueReports({ station }: { station: Station }) {
  const { t } = useTranslation();
  const now = useNow();
  const offers = station.fuels
    .filter(({ available }) => available)
    .sort((a, b) => Number(isGas(b.fuel)) - Number(isGas(a.fuel)));
  if (offers.length === 0) return null;
  return (
    <Section
      title={t('siteReports.title')}
      subtitle={t('siteReports.subtitle', { minutes: queuePolicy.reportLifetime / MINUTE })}
    >
      <div className="space-y-4">
        {offers.map(({ fuel }) => (
          <FuelReportChoices
            key={fuel}
            stationId={station.id}
            fuel={fuel}
            reports={getCurrentReports(station.fuelReports?.[fuel] ?? {}, now)}
          />
        ))}
      </div>
    </Section>
  );
}
