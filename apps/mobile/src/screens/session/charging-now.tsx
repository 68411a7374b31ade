import { useNavigation } from '@react-navigation/native';
import { formatRupees } from '@urjapath/domain/money';
import { useTranslation } from 'react-i18next';
import { FeatureCard } from '@/components/feature-card';
import { Icon } from '@/components/icon';
import { PulseDot } from '@/components/pulse-dot';
import { Row, Stack } from '@/components/stack';
import { Text } from '@/components/text';
import {
  isRunning,
  useGuestSession,
  useOpenGuestCharges,
  useOwnRunningSessions,
  type RunningSession,
} from '@/hooks/use-session';
import { formatEnergy } from '@/i18n';
import { makeStyles } from '@/theme';

/** A bar for each charge that is under way, above the tab bar. */
export function ChargingNow() {
  const own = useOwnRunningSessions();
  const ofGuest = useOpenGuestCharges();
  return (
    <>
      {own
        .filter(({ id }) => !ofGuest.includes(id))
        .map((session) => (
          <Bar key={session.id} session={session} />
        ))}
      {ofGuest.map((id) => (
        <GuestBar key={id} purchaseId={id} />
      ))}
    </>
  );
}

function GuestBar({ purchaseId }: { purchaseId: string }) {
  const session = useGuestSession(purchaseId);
  return isRunning(session) && <Bar session={session} />;
}

function Bar({ session }: { session: RunningSession }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <FeatureCard
      style={styles.bar}
      onPress={() => navigation.navigate('Session', { purchaseId: session.id })}
    >
      <Row gap="md">
        <PulseDot tone="green" />
        <Stack gap="none" grow>
          <Text bold>{t(`session.bar.${session.status}`)}</Text>
          <Text variant="note" color="quiet" numberOfLines={1}>
            {session.stationName}
          </Text>
        </Stack>
        <Stack gap="none" style={styles.figures}>
          <Text bold color="green">
            {formatEnergy(session.energyWh)}
          </Text>
          <Text variant="note" color="quiet">
            {formatRupees(session.costPaise)}
          </Text>
        </Stack>
        <Icon name="chevron-forward" size={18} color="quiet" />
      </Row>
    </FeatureCard>
  );
}

const useStyles = makeStyles(({ space }) => ({
  bar: { paddingVertical: space.sm },
  figures: { alignItems: 'flex-end' },
}));
