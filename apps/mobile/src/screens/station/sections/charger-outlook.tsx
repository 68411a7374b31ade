import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { suitsGun } from '@urjapath/domain/pins';
import { MINUTE } from '@urjapath/domain/time';
import { getChargerTarget, getTargetFilter } from '@urjapath/domain/waiting';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { IconLine } from '@/components/icon-line';
import { Note } from '@/components/note';
import { CardSkeletons } from '@/components/skeleton';
import { Stack } from '@/components/stack';
import { NavigateButton } from '@/components/station/navigate-button';
import { Section } from '@/components/station/section';
import { StationCard } from '@/components/station/station-card';
import { Text } from '@/components/text';
import { useRequest } from '@/hooks/use-request';
import type { ConnectorChoice } from '@/hooks/use-station';
import { describeFailure, formatTime } from '@/i18n';
import { WatchButton } from '@/screens/station/watch-button';
import { BusyHoursChart } from './busy-hours-chart';
import { formatTimeInUse } from './in-use';
import type { SectionProps } from './props';

const POLL_INTERVAL = 2 * MINUTE;

function Outlook({
  station,
  choices,
  selected,
  onSelect,
  now,
}: SectionProps & { selected: ConnectorChoice }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { connector } = selected;
  const { data, loading, error, retry } = useRequest(
    'station.outlook',
    { stationId: station.id, connectorId: connector.id },
    { pollMs: useIsFocused() ? POLL_INTERVAL : 0 },
  );
  const target = getChargerTarget(connector);
  const availableChoice = choices.find(
    ({ status, price, startBlocker, connector: { standard: plug, powerKw } }) =>
      status === 'available' &&
      price &&
      !startBlocker &&
      suitsGun(getTargetFilter(target), { plug, powerKw }),
  );
  const expectedEndAt = data?.expectedEndAt ?? 0;

  function renderNearestMatch() {
    if (loading) return <CardSkeletons count={1} />;
    if (error) {
      return (
        <Note tone="grey" message={describeFailure(error)}>
          <Button small kind="outline" label={t('components.retry')} onPress={retry} />
        </Note>
      );
    }
    if (!data?.nearestMatch) return <Text color="quiet">{t('outlook.noMatch')}</Text>;
    return (
      <StationCard
        match={data.nearestMatch}
        from={station}
        now={now}
        onOpen={(stationId) => navigation.dispatch(StackActions.push('Station', { stationId }))}
      >
        <NavigateButton kind="link" to={data.nearestMatch.pin} />
      </StationCard>
    );
  }

  return (
    <Stack gap="md">
      <Section icon="hourglass-outline" title={t('outlook.title', { charger: connector.label })}>
        <IconLine
          icon="time-outline"
          text={formatTimeInUse(selected, choices, now) ?? t(`station.status.${selected.status}`)}
        />
        {expectedEndAt > now && (
          <IconLine
            icon="flag-outline"
            text={t('outlook.expectedEnd', { time: formatTime(expectedEndAt) })}
          />
        )}
        {data?.busyHours && <BusyHoursChart busyHours={data.busyHours} now={now} />}
        {availableChoice ? (
          <Button
            small
            kind="outline"
            label={t('outlook.useOther', { charger: availableChoice.connector.label })}
            onPress={() => onSelect(availableChoice.connector.id)}
          />
        ) : (
          <WatchButton stationId={station.id} target={target} />
        )}
      </Section>
      {!availableChoice && (
        <Stack gap="sm" role="group" aria-label={t('outlook.nearest')}>
          <Text bold>{t('outlook.nearest')}</Text>
          {renderNearestMatch()}
        </Stack>
      )}
    </Stack>
  );
}

/** Helps a driver whose selected charger is taken or broken to choose between waiting and leaving. */
export function ChargerOutlook({ selected, ...props }: SectionProps) {
  if (!selected || selected.startBlocker || props.standing.status === 'closed') return null;
  if (selected.status === 'available' || selected.status === 'unknown') return null;
  return <Outlook {...props} selected={selected} />;
}
