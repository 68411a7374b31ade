import { useNavigation } from '@react-navigation/native';
import { isManager } from '@urjapath/domain/fleets';
import { useTranslation } from 'react-i18next';
import { MenuGroup } from '@/components/menu-group';
import { MenuRow } from '@/components/menu-row';
import { useFleetInvitations, useFleetMemberships } from '@/hooks/use-fleet-memberships';

/** Links to invitations and managed fleets. It ignores the flag, so a debt can always be paid. */
export function FleetNotices() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const invitations = useFleetInvitations();
  const managedFleets = useFleetMemberships().data?.filter(({ role }) => isManager(role));
  return (
    <MenuGroup>
      {invitations.map(({ id, fleetName }) => (
        <MenuRow
          key={id}
          icon="mail-unread-outline"
          tone="amber"
          title={fleetName}
          detail={t('alertTitles.fleet_invited')}
          onPress={() => navigation.navigate('Fleets')}
        />
      ))}
      {managedFleets?.map(({ fleetId, fleetName }) => (
        <MenuRow
          key={fleetId}
          icon="business-outline"
          tone="blue"
          title={fleetName}
          detail={t('fleets.manage')}
          onPress={() => navigation.navigate('Fleet', { fleetId })}
        />
      ))}
    </MenuGroup>
  );
}
