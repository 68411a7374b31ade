import type { FuelReports, Report } from '@urjapath/domain/stations';
import type { Instant } from '@urjapath/domain/time';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/stack';
import { StatusPill } from '@/components/status-pill';
import { Text } from '@/components/text';
import { formatAge, joinFacts } from '@/i18n';
import { formatWait, getWaitTone } from './report-words';

interface LineProps extends ComponentProps<typeof StatusPill> {
  report: Report<unknown>;
  now: Instant;
}

function ReportLine({ report: { source, reportedAt }, now, ...pill }: LineProps) {
  const { t } = useTranslation();
  return (
    <Row wrap style={{ rowGap: 2 }}>
      <StatusPill {...pill} />
      <Text variant="note" color="quiet">
        {joinFacts([t(`queue.sources.${source}`), formatAge(reportedAt, now)])}
      </Text>
    </Row>
  );
}

interface Props {
  reports: FuelReports;
  /** Leads the wait, where the surroundings do not name the fuel. */
  fuelName?: string;
  now: Instant;
}

/** The queue and the gas pressure, each with its source and age. */
export function ReportLines({ reports: { queue, pressure }, fuelName, now }: Props) {
  const { t } = useTranslation();
  return (
    <>
      {queue && (
        <ReportLine
          report={queue}
          now={now}
          icon="time-outline"
          tone={getWaitTone(queue.value)}
          label={joinFacts([fuelName, formatWait(queue.value)])}
        />
      )}
      {pressure && (
        <ReportLine
          report={pressure}
          now={now}
          icon="speedometer-outline"
          tone={pressure.value === 'good' ? 'green' : 'amber'}
          label={t(`queue.pressure.${pressure.value}`)}
        />
      )}
    </>
  );
}
