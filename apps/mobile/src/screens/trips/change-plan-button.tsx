import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '@/components/button';
import type { TripChange } from '@/components/trips/replan';
import type { CurrentTrip } from '@/components/trips/use-current-trip';
import { useOnline } from '@/hooks/use-online';
import { useToast } from '@/hooks/use-toast';
import { describeFailure } from '@/i18n';
import { useChangePlan } from './use-trips';

interface Props extends Pick<ButtonProps, 'label' | 'kind' | 'grow'> {
  trip: CurrentTrip;
  change: TripChange;
  onChanged?: () => void;
}

export function ChangePlanButton({ trip, change, onChanged, ...button }: Props) {
  const { t } = useTranslation();
  const toast = useToast();
  const online = useOnline();
  const changing = useChangePlan(trip);

  async function changePlan() {
    const outcome = await changing.run(change);
    if ('error' in outcome) return toast({ tone: 'red', message: describeFailure(outcome.error) });
    if (!outcome.result) return;
    toast({ tone: 'green', message: t('trips.plan.changed') });
    onChanged?.();
  }

  return <Button small {...button} busy={changing.busy} disabled={!online} onPress={changePlan} />;
}
