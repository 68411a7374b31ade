import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Icon, type IconName } from '@/components/icon';
import { Row } from '@/components/stack';
import { Tappable } from '@/components/tappable';
import { Text } from '@/components/text';
import { useFlags } from '@/hooks/use-flags';
import { makeStyles } from '@/theme';

interface ShortcutProps {
  icon: IconName;
  /** One word, to fit beside the icon. */
  label: string;
  /** The service's full name, for screen readers. */
  title: string;
  onPress: () => void;
}

function Shortcut({ icon, label, title, onPress }: ShortcutProps) {
  const styles = useStyles();
  return (
    <Tappable aria-label={title} onPress={onPress}>
      <Row gap="xs" style={styles.pill}>
        <Icon name={icon} size={18} color="heading" />
        <Text variant="note" bold maxFontSizeMultiplier={1.3}>
          {label}
        </Text>
      </Row>
    </Tappable>
  );
}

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
        <Shortcut
          icon="help-buoy-outline"
          label={t('map.shortcuts.roadside')}
          title={t('mobility.title')}
          onPress={() => navigation.navigate('MobilityLocation')}
        />
      )}
      {hasSharedVehicles && (
        <Shortcut
          icon="bicycle-outline"
          label={t('map.shortcuts.rides')}
          title={t('rides.title')}
          onPress={() => navigation.navigate('SharedVehicles')}
        />
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors, radius, shadows, space }) => ({
  pill: {
    minHeight: 36,
    paddingHorizontal: space.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
    boxShadow: shadows.overMap,
  },
}));
