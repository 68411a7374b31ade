import { useNavigation } from '@react-navigation/native';
import type { NoticeTarget } from '@/adapters';

/** Returns a function that opens what an alert or a reminder is about. */
export function useOpenTarget() {
  const navigation = useNavigation();
  return ({ ticketId, purchaseId, stationId }: NoticeTarget) => {
    if (ticketId) navigation.navigate('Ticket', { ticketId });
    else if (purchaseId) navigation.navigate('Purchase', { purchaseId });
    else if (stationId) navigation.navigate('Station', { stationId });
    else navigation.navigate('Alerts');
  };
}
