import type { Profile } from '@urjapath/domain/accounts';
import { alertTypes, type AlertType } from '@urjapath/domain/alerts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import type { ItemProps } from '@/components/item-row';
import { MenuGroup } from '@/components/menu-group';
import { Note } from '@/components/note';
import { Page } from '@/components/page';
import { QueryView } from '@/components/query-view';
import { SwitchRow } from '@/components/switch-row';
import { Text } from '@/components/text';
import { useOnline } from '@/hooks/use-online';
import { useProfile, useSaveProfile } from '@/hooks/use-profile';
import { describeFailure } from '@/i18n';
import { useNotificationAccess } from './use-notification-access';

type Switches = Profile['notifications'];

const looks: Record<AlertType, Pick<ItemProps, 'icon' | 'tone'>> = {
  reliability: { icon: 'warning-outline', tone: 'amber' },
  booking: { icon: 'calendar-outline', tone: 'green' },
  session: { icon: 'flash-outline', tone: 'blue' },
  promo: { icon: 'gift-outline', tone: 'amber' },
};

function AlertSwitches({ saved }: { saved: Switches }) {
  const { t } = useTranslation();
  const online = useOnline();
  const { run, error } = useSaveProfile();
  // A switch moves at once, and moves back if the save fails.
  const [wanted, setWanted] = useState<Switches | null>(null);
  const shown = wanted ?? saved;

  async function save(notifications: Switches) {
    setWanted(notifications);
    if ('error' in (await run({ notifications }))) setWanted(null);
  }

  return (
    <>
      {!online && <Note tone="amber" message={t('components.needsConnection')} />}
      {error && online && <Note tone="red" message={describeFailure(error)} />}
      <MenuGroup>
        {alertTypes.map((type) => (
          <SwitchRow
            key={type}
            {...looks[type]}
            title={t(`account.notifications.${type}.title`)}
            detail={t(`account.notifications.${type}.detail`)}
            value={shown[type]}
            disabled={!online}
            onChange={(on) => void save({ ...shown, [type]: on })}
          />
        ))}
      </MenuGroup>
      <Text color="quiet">{t('account.notifications.inbox')}</Text>
    </>
  );
}

export function NotificationsScreen() {
  const { t } = useTranslation();
  const profile = useProfile();
  const { access, ask } = useNotificationAccess();
  return (
    <Page title={t('account.notifications.title')} inset stale={profile.stale}>
      {access !== 'allowed' && (
        <Note
          tone="amber"
          icon="notifications-off-outline"
          message={t(`account.notifications.${access}`)}
        >
          {access === 'off' && (
            <Button kind="outline" small label={t('account.notifications.allow')} onPress={ask} />
          )}
        </Note>
      )}
      <QueryView query={profile} skeletons={1}>
        {({ notifications }) => <AlertSwitches saved={notifications} />}
      </QueryView>
    </Page>
  );
}
