import { parseDecimal } from '@urjapath/domain/input';
import { tripPolicy } from '@urjapath/domain/policy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/field';
import { TaskSheet } from '@/components/task-sheet';
import { StalePositionNote } from '@/components/trips/stale-position-note';
import type { CurrentTrip } from '@/components/trips/use-current-trip';
import { useChangePlan } from './use-trips';

interface Props {
  trip: CurrentTrip;
  estimate: number;
  onClose: () => void;
}

export function ReplanSheet({ trip, estimate, onClose }: Props) {
  const { t } = useTranslation();
  const changing = useChangePlan(trip);
  const { min, max } = tripPolicy.startPercent;
  const [text, setText] = useState(String(Math.max(min, Math.round(estimate))));
  const percent = parseDecimal(text.replace('%', '')) ?? NaN;
  const isValid = percent >= min && percent <= max;

  async function replan() {
    if (isValid && 'result' in (await changing.run({ percent }))) onClose();
  }

  return (
    <TaskSheet
      open
      title={t('trips.live.replan')}
      task={changing}
      confirm={{ label: t('trips.live.replanAction'), disabled: !isValid, onPress: replan }}
      onClose={onClose}
    >
      <Field
        label={t(`trips.modes.${trip.mode}.levelNow`)}
        hint={t('trips.live.levelHint')}
        error={isValid ? undefined : t('trips.live.levelInvalid', { min, max })}
        inputMode="numeric"
        maxLength={4}
        selectTextOnFocus
        value={text}
        onChangeText={setText}
        onSubmitEditing={replan}
      />
      <StalePositionNote trip={trip} />
    </TaskSheet>
  );
}
