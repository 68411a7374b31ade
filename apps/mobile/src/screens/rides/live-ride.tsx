import { formatRupees } from '@urjapath/domain/money';
import { ridePolicy } from '@urjapath/domain/policy';
import type { Ride } from '@urjapath/domain/rides';
import { useTranslation } from 'react-i18next';
import { FeatureCard } from '@/components/feature-card';
import { FigureGrid, FigureTile } from '@/components/figure-tile';
import { HelplineButton } from '@/components/helpline-button';
import { ItemRow } from '@/components/item-row';
import { Note } from '@/components/note';
import { formatRate, vehicleIcons } from '@/components/rides/vehicle-row';
import { Stack } from '@/components/stack';
import { StatusPill } from '@/components/status-pill';
import { Text } from '@/components/text';
import { formatDuration, formatTime, formatTimer, joinFacts, sentence } from '@/i18n';
import { ReturnHubs } from './return-hubs';
import { useRideMeter } from './use-ride-meter';

export function LiveRide({ ride }: { ride: Ride }) {
  const { t } = useTranslation();
  const { elapsedMs, costPaise } = useRideMeter(ride);
  const { vehicle, ratePaise, depositPaise, lockFailedAt } = ride;
  const isOverrun = costPaise > depositPaise;
  const status = ride.status === 'locking' ? 'locking' : 'riding';
  return (
    <>
      {lockFailedAt !== null && (
        <Note
          tone="amber"
          title={t('rides.live.lockFailed')}
          message={t('rides.live.lockFailedMessage', {
            time: formatTime(lockFailedAt),
            wait: formatDuration(ridePolicy.lockFailureGrace),
          })}
        >
          <HelplineButton operatorId={ride.operatorId} />
        </Note>
      )}
      <FeatureCard>
        <ItemRow
          icon={vehicleIcons[vehicle.kind]}
          title={vehicle.label}
          detail={joinFacts([vehicle.code, formatRate(ratePaise)])}
        >
          <StatusPill tone="green" live label={t(`rides.live.statuses.${status}`)} />
        </ItemRow>
        <Stack gap="none" center role="group" aria-label={t('rides.live.time')}>
          <Text variant="largeFigure" maxFontSizeMultiplier={1.1}>
            {formatTimer(elapsedMs)}
          </Text>
          <Text color="quiet">{t('rides.live.time')}</Text>
        </Stack>
      </FeatureCard>
      <FigureGrid>
        <FigureTile
          icon="receipt-outline"
          label={t('session.cost')}
          value={formatRupees(costPaise)}
        />
        <FigureTile
          icon={isOverrun ? 'warning-outline' : 'shield-checkmark-outline'}
          tone={isOverrun ? 'amber' : 'green'}
          label={t(isOverrun ? 'rides.live.overrun' : 'rides.live.depositLeft')}
          value={formatRupees(Math.abs(depositPaise - costPaise))}
        />
      </FigureGrid>
      {isOverrun && (
        <Note tone="amber" message={sentence('rides.live.overrunMessage', { ratePaise })} />
      )}
      <ReturnHubs ride={ride} />
    </>
  );
}
