import { isFailureRefunded, type Session } from '@urjapath/domain/charging';
import { chargingPolicy } from '@urjapath/domain/policy';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/card';
import { Note } from '@/components/note';
import { Ring } from '@/components/ring';
import { Text } from '@/components/text';
import { Timeline, type TimelineStep } from '@/components/timeline';
import { formatTimer, sentence } from '@/i18n';
import { useTheme } from '@/theme';

export function Starting({ session, left }: { session: Session; left: number }) {
  const { t } = useTranslation();
  const { compact } = useTheme();
  const paidPaise = session.prepaidPaise + session.extras.totalPaise;
  const { awaitingPlug } = session;
  const timeout = awaitingPlug ? chargingPolicy.plugInTimeout : chargingPolicy.startTimeout;
  const isRefunded = isFailureRefunded(session, awaitingPlug ? 'not_plugged_in' : 'timeout');
  const steps: TimelineStep[] = [
    { state: 'done', title: sentence('session.starting.paid', { paidPaise }) },
    {
      state: 'current',
      title: t(awaitingPlug ? 'session.starting.waitingForVehicle' : 'session.starting.waiting'),
      detail: t('session.starting.plugIn', { charger: session.connector.label }),
    },
    { state: 'ahead', title: t('session.starting.flowing') },
  ];
  return (
    <>
      <Card tone="blue">
        <Ring progress={left / timeout} label={t('session.starting.timeLeft')}>
          <Text variant={compact ? 'hero' : 'figure'}>{formatTimer(left)}</Text>
        </Ring>
        <Text role="heading" aria-level={2} variant="section" center>
          {t(awaitingPlug ? 'session.starting.plugInNow' : 'session.starting.title')}
        </Text>
      </Card>
      <Card>
        <Timeline steps={steps} />
      </Card>
      <Note
        tone="green"
        icon="shield-checkmark-outline"
        message={
          isRefunded
            ? sentence('session.starting.promise', { paidPaise })
            : t('session.bookingStays')
        }
      />
    </>
  );
}
