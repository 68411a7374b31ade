import { useNavigation } from '@react-navigation/native';
import type { WatchTarget } from '@urjapath/domain/waiting';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Note } from '@/components/note';
import { useAction } from '@/hooks/use-action';
import { useAdapters } from '@/hooks/use-adapters';
import { useToast } from '@/hooks/use-toast';
import { useUser } from '@/hooks/use-user';
import { describeFailure, formatTime } from '@/i18n';
import { useWatch } from './use-watch';

/** Requests one alert for when `target` is available. A guest is sent to sign in first. */
export function WatchButton({ stationId, target }: { stationId: string; target: WatchTarget }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { notifications } = useAdapters();
  const toast = useToast();
  const user = useUser();
  const watch = useWatch(stationId, target);
  const action = useAction(watch ? 'station.unwatch' : 'station.watch');

  async function toggleWatch() {
    if (!user) return navigation.navigate('SignIn');
    const outcome = await action.run({ stationId, target });
    if ('error' in outcome) toast({ tone: 'amber', message: describeFailure(outcome.error) });
    else if (!watch) await notifications.askPermission();
  }

  if (watch) {
    const message = t('watch.active', { time: formatTime(watch.expiresAt) });
    return (
      <Note icon="notifications" message={message}>
        <Button
          small
          kind="outline"
          label={t('watch.cancel')}
          busy={action.busy}
          onPress={toggleWatch}
        />
      </Note>
    );
  }
  return (
    <Button
      small
      kind="outline"
      icon="notifications-outline"
      label={t(`watch.actions.${target.type}`)}
      busy={action.busy}
      onPress={toggleWatch}
    />
  );
}
