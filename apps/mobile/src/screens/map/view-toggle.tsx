import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/icon';
import { Row } from '@/components/stack';
import { Tappable } from '@/components/tappable';
import { Text } from '@/components/text';
import { makeStyles } from '@/theme';

/** Floats over the map or the list, and swaps one for the other. */
export function ViewToggle({ listed, onPress }: { listed: boolean; onPress: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Tappable onPress={onPress} style={listed ? styles.centre : styles.end}>
      <Row gap="xs" style={styles.pill}>
        <Icon name={listed ? 'map-outline' : 'list-outline'} size={16} color="white" />
        <Text bold color="white">
          {t(listed ? 'map.showMap' : 'map.showList')}
        </Text>
      </Row>
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors, radius, shadows, space }) => ({
  centre: { alignSelf: 'center' },
  // The map's credits take the other end.
  end: { alignSelf: 'flex-end', marginRight: space.lg },
  pill: {
    minHeight: 36,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    backgroundColor: colors.feature,
    boxShadow: shadows.overMap,
  },
}));
