import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RoundControl } from '@/components/round-control';
import { useFlags } from '@/hooks/use-flags';

/** The map's shortcuts to the hub services that are switched on. */
export function HubServiceControls() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isOn } = useFlags();
  const hasRoadsideHelp = isOn('crew');
  const hasSharedVehicles = isOn('sharedMobility');
  return (
    <>
      {hasRoadsideHelp && (
        <RoundControl
          solid
          icon="help-buoy-outline"
          label={t('mobility.title')}
          onPress={() => navigation.navigate('MobilityLocation')}
        />
      )}
      {hasSharedVehicles && (
        <RoundControl
          solid
          icon="bicycle-outline"
          label={t('rides.title')}
          onPress={() => navigation.navigate('SharedVehicles')}
        />
      )}
    </>
  );
}
