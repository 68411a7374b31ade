import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/button';
import { Note } from '@/components/note';
import { useRideDebt } from '@/hooks/use-rides';
import { sentence } from '@/i18n';

/** The rider's unpaid overrun. With `rideId`, it renders only for that ride's debt. */
export function DebtNote({ rideId }: { rideId?: string }) {
  const navigation = useNavigation();
  const { data: debt } = useRideDebt();
  if (!debt || (rideId && debt.id !== rideId)) return null;
  const { amountPaise } = debt;
  return (
    <Note tone="amber" message={sentence('rides.debt.message', { amountPaise })}>
      <Button
        small
        label={sentence('rides.debt.pay', { amountPaise })}
        onPress={() => navigation.navigate('RideDebt')}
      />
    </Note>
  );
}
