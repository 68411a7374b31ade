import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/button';
import { Note } from '@/components/note';
import { useRideDebt } from '@/hooks/use-rides';
import { sentence } from '@/i18n';

interface Props {
  /** Renders the note only for this ride's debt. */
  rideId?: string;
  messageKey?: 'rides.debt.message' | 'deletion.debt';
}

/** The rider's unpaid overrun. */
export function DebtNote({ rideId, messageKey = 'rides.debt.message' }: Props) {
  const navigation = useNavigation();
  const { data: debt } = useRideDebt();
  if (!debt || (rideId && debt.id !== rideId)) return null;
  const { amountPaise } = debt;
  return (
    <Note tone="amber" message={sentence(messageKey, { amountPaise })}>
      <Button
        small
        label={sentence('rides.debt.pay', { amountPaise })}
        onPress={() => navigation.navigate('RideDebt')}
      />
    </Note>
  );
}
