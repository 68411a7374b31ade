import { StackActions, useNavigation } from '@react-navigation/native';
import { awaitsService, checkInOpens } from '@urjapath/domain/bookings';
import { useOpenBookings } from '@/hooks/use-booking';
import { useNow } from '@/hooks/use-now';

/** For a code that is no charger's: a rider whose swap is due has probably scanned its cabinet. */
export function useCabinetHandover(): (code: string) => void {
  const navigation = useNavigation();
  const now = useNow();
  const due = useOpenBookings().data?.find(
    (booking) => booking.type === 'swap' && awaitsService(booking) && checkInOpens(booking) <= now,
  );
  return (code) => {
    if (due) navigation.dispatch(StackActions.replace('CabinetScan', { purchaseId: due.id, code }));
  };
}
