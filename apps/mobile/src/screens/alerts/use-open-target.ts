import { useNavigation } from '@react-navigation/native';
import type { NoticeTarget } from '@/adapters';
import { useFlags } from '@/hooks/use-flags';
import { useUser } from '@/hooks/use-user';

/** Returns a function that opens what an alert or a reminder is about. */
export function useOpenTarget() {
  const navigation = useNavigation();
  const { isOn } = useFlags();
  const isCrew = useUser()?.roles.includes('crew');
  return ({ ticketId, jobId, fleetId, purchaseId, stationId, tripId }: NoticeTarget) => {
    if (ticketId) navigation.navigate('Ticket', { ticketId });
    else if (jobId && isCrew) navigation.navigate('CrewJob', { jobId });
    else if (tripId) navigation.navigate('TripPlan', undefined, { pop: true });
    else if (fleetId && purchaseId) navigation.navigate('FleetOrder', { purchaseId });
    else if (fleetId && isOn('fleets')) navigation.navigate('Fleets');
    else if (fleetId) navigation.navigate('Fleet', { fleetId });
    else if (purchaseId) navigation.navigate('Purchase', { purchaseId });
    else if (stationId) navigation.navigate('Station', { stationId });
    else navigation.navigate('Alerts');
  };
}
