import { useNavigation } from '@react-navigation/native';
import { queuePolicy } from '@urjapath/domain/policy';
import { isGas, pressureLevels, type Fuel } from '@urjapath/domain/stations';
import { MINUTE } from '@urjapath/domain/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '@/components/button';
import { Chip, ChipRow } from '@/components/chips';
import { Note } from '@/components/note';
import { Sheet } from '@/components/sheet';
import { Stack } from '@/components/stack';
import { Text } from '@/components/text';
import { useOnline } from '@/hooks/use-online';
import { useUser } from '@/hooks/use-user';
import { describeFailure } from '@/i18n';
import { formatWait } from './report-words';
import { useFuelReport, type FuelReport } from './use-fuel-report';

const choicesByType: Record<FuelReport['type'], FuelReport[]> = {
  queue: queuePolicy.waitChoices.map((value) => ({ type: 'queue', value })),
  pressure: pressureLevels.map((value) => ({ type: 'pressure', value })),
};

interface Props {
  stationId: string;
  fuel: Fuel;
  /** The server then accepts the report from anywhere, so no position is requested. */
  wasJustServed?: boolean;
}

/** Each tap sends its report at once. */
function ReportForm({ stationId, fuel, wasJustServed = false }: Props) {
  const { t } = useTranslation();
  const online = useOnline();
  const task = useFuelReport(stationId, fuel, !wasJustServed);
  const [sentByType, setSentByType] = useState<Partial<Record<FuelReport['type'], FuelReport>>>({});
  const [lastResult, setLastResult] = useState<{ isShown: boolean } | null>(null);
  const types: FuelReport['type'][] = isGas(fuel) ? ['queue', 'pressure'] : ['queue'];

  async function sendReport(report: FuelReport) {
    const outcome = await task.run(report);
    if ('error' in outcome) return;
    setSentByType((sent) => ({ ...sent, [report.type]: report }));
    setLastResult(outcome.result);
  }

  function renderStatus() {
    const minutes = queuePolicy.reportLifetime / MINUTE;
    if (!online) return <Note tone="amber" message={t('components.needsConnection')} />;
    if (task.busy) return <Note message={t('queue.report.sending')} />;
    if (task.error) return <Note tone="red" message={describeFailure(task.error)} />;
    if (!lastResult) return <Note tone="grey" message={t('queue.report.hint', { minutes })} />;
    const message = t(lastResult.isShown ? 'queue.report.thanks' : 'queue.report.staffFirst');
    return <Note tone="green" message={message} />;
  }

  return (
    <>
      <Stack aria-live="polite">{renderStatus()}</Stack>
      {types.map((type) => (
        <Stack key={type} gap="xs" role="radiogroup" aria-label={t(`queue.report.${type}`)}>
          <Text bold>{t(`queue.report.${type}`)}</Text>
          <ChipRow wrap>
            {choicesByType[type].map((report) => (
              <Chip
                key={report.value}
                exclusive
                label={
                  report.type === 'queue'
                    ? formatWait(report.value)
                    : t(`queue.pressure.${report.value}`)
                }
                selected={report === sentByType[type]}
                onPress={() => void sendReport(report)}
              />
            ))}
          </ChipRow>
        </Stack>
      ))}
    </>
  );
}

/** A guest is sent to sign in first. */
export function QueueReportButton({ kind, ...form }: Props & Pick<ButtonProps, 'kind'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('queue.report.action', { fuel: t(`fuels.${form.fuel}`) });
  return (
    <>
      <Button
        small
        kind={kind}
        icon="people-outline"
        label={title}
        onPress={() => (user ? setIsOpen(true) : navigation.navigate('SignIn'))}
      />
      <Sheet open={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <ReportForm {...form} />
      </Sheet>
    </>
  );
}
