import { totalsOf, type TripPlan } from '@urjapath/domain/trips';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Tappable } from '@/components/tappable';
import { Text } from '@/components/text';
import { costWords, percentWords } from '@/components/trips/words';
import { formatDuration, joinFacts } from '@/i18n';
import { makeStyles } from '@/theme';
import { usePlanChoices } from './use-trips';

/** The fastest, the cheapest and the one with fewest stops, side by side where they differ. */
export function PlanChoices({ plan }: { plan: TripPlan }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { choices, choose } = usePlanChoices();
  if (choices.length === 0) return null;
  return (
    <View role="radiogroup" aria-label={t('trips.goals.title')} style={styles.row}>
      {choices.map((choice) => {
        const { goals, end, trip } = choice;
        const { costPaise, unpricedStops, stopCount } = totalsOf(choice);
        const isSelected = goals[0] === plan.goals[0];
        return (
          <Tappable
            key={goals.join()}
            role="radio"
            aria-checked={isSelected}
            style={[styles.tile, isSelected && styles.selected]}
            onPress={() => choose(choice)}
          >
            <Text variant="note" bold color={isSelected ? 'green' : 'quiet'}>
              {joinFacts(goals.map((goal) => t(`trips.goals.${goal}`))) ||
                t('trips.goals.recommended')}
            </Text>
            <Text bold>{formatDuration(end.arriveAt - trip.departAt)}</Text>
            <Text>{unpricedStops > 0 ? t('trips.plan.costUnknown') : costWords(costPaise)}</Text>
            <Text>{t('trips.plan.stopCount', { count: stopCount })}</Text>
            {/* Every stop fills the tank, so a plan can cost less by arriving emptier. */}
            {trip.tank && (
              <Text variant="note">
                {joinFacts([t('trips.modes.fuel.endPercent'), percentWords(end.arrivePercent)])}
              </Text>
            )}
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, tones, space, radius, compact }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexBasis: compact ? 136 : 104,
    flexGrow: 1,
    justifyContent: 'flex-start',
    padding: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  selected: { borderColor: tones.green.ink, backgroundColor: tones.green.wash },
}));
