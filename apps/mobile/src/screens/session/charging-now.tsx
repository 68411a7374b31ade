import { useNavigation } from '@react-navigation/native';
import { formatRupees } from '@urjapath/domain/money';
import { useTranslation } from 'react-i18next';
import { ActivityBar } from '@/components/activity-bar';
import {
  isRunning,
  useGuestSession,
  useOpenGuestCharges,
  useOwnRunningSessions,
  type RunningSession,
} from '@/hooks/use-session';
import { formatEnergy } from '@/i18n';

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
  const navigation = useNavigation();
  return (
    <ActivityBar
      title={t(`session.bar.${session.status}`)}
      detail={session.stationName}
      figures={{
        primary: formatEnergy(session.energyWh),
        secondary: formatRupees(session.costPaise),
      }}
      onPress={() => navigation.navigate('Session', { purchaseId: session.id })}
    />
  );
}
