import type { Leg } from '@urjapath/domain/trips';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/text';
import { formatDistance } from '@/i18n';
import { makeStyles } from '@/theme';
import { minutesWords } from './words';

const WORTH_SAYING_KM = 1;

/** The drive between two rows of the itinerary. */
export function LegLine({ leg: { km, minutes, estimatedKm } }: { leg: Leg }) {
  const { t } = useTranslation();
  return (
    <View style={useStyles().leg}>
      <Text color="quiet">
        {t('trips.leg.drive', { distance: formatDistance(km), duration: minutesWords(minutes) })}
      </Text>
      {estimatedKm >= WORTH_SAYING_KM && (
        <Text variant="note" color="amber">
          {t('trips.leg.estimate', { distance: formatDistance(estimatedKm) })}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  leg: {
    // Under the middle of an icon tile.
    marginLeft: 19,
    borderLeftWidth: 2,
    borderColor: colors.brand,
    paddingLeft: space.xl,
    paddingVertical: space.lg,
  },
}));
