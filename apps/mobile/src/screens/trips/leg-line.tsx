import { tripPolicy } from '@urjapath/domain/policy';
import type { Leg, TripPlace } from '@urjapath/domain/trips';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconLine } from '@/components/icon-line';
import { Text } from '@/components/text';
import { formatDistance, joinFacts } from '@/i18n';
import { makeStyles } from '@/theme';
import { minutesWords } from '@/components/trips/words';

const WORTH_SAYING_KM = 1;

/** The drive between two rows of the itinerary. */
export function LegLine({ leg, vias }: { leg: Leg; vias: TripPlace[] }) {
  const { t } = useTranslation();
  const { km, minutes, estimatedKm, breakCount, petrolKm } = leg;
  return (
    <View style={useStyles().leg}>
      <Text color="quiet">
        {t('trips.leg.drive', { distance: formatDistance(km), duration: minutesWords(minutes) })}
      </Text>
      {vias.length > 0 && (
        <IconLine
          icon="ellipse-outline"
          text={t('trips.leg.via', { names: joinFacts(vias.map(({ name }) => name)) })}
        />
      )}
      {breakCount > 0 && (
        <IconLine
          icon="cafe-outline"
          text={t('trips.leg.breaks', {
            duration: minutesWords(tripPolicy.breakMinutes),
            interval: minutesWords(minutes / (breakCount + 1)),
          })}
        />
      )}
      {petrolKm >= WORTH_SAYING_KM && (
        <IconLine
          icon="water-outline"
          color="amber"
          text={t('trips.leg.petrol', { distance: formatDistance(petrolKm) })}
        />
      )}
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
