import { StackActions, useNavigation } from '@react-navigation/native';
import {
  awaitsService,
  checkInOpens,
  isDueSwap,
  isSuitableBay,
  parseFillCode,
} from '@urjapath/domain/bookings';
import { chargingPolicy } from '@urjapath/domain/policy';
import type { Connector } from '@urjapath/domain/stations';
import type { RouteName, StackParams } from '@/types/navigation';
import { useAction } from './use-action';
import { useOpenBookings } from './use-booking';
import { useNow } from './use-now';
import { useVehicles } from './use-vehicles';

/** What a scan can mean for bookings. Each function returns whether it opened a screen. */
export function useBookingScan() {
  const navigation = useNavigation();
  const now = useNow();
  const vehicles = useVehicles().data ?? [];
  const bookings = useOpenBookings().data?.filter(awaitsService) ?? [];
  const cabinetLookup = useAction('swap.findCabinet');

  function replaceWith<Name extends RouteName>(name: Name, params: StackParams[Name]): true {
    navigation.dispatch(StackActions.replace(name, params));
    return true;
  }

  function openFill(code: string): boolean {
    const stationId = parseFillCode(code);
    return stationId !== null && replaceWith('FillNow', { stationId });
  }

  async function openCabinet(code: string): Promise<boolean> {
    const due = bookings.find((booking) => isDueSwap(booking, now));
    if (due) return replaceWith('CabinetScan', { purchaseId: due.id, code });
    const outcome = await cabinetLookup.run({ code });
    if ('error' in outcome) return false;
    const { stationId, bookingId } = outcome.result;
    return bookingId
      ? replaceWith('Booking', { purchaseId: bookingId })
      : replaceWith('Station', { stationId });
  }

  /** For a driver who scans one bay and has booked another at the same station. */
  function openBayChange(scanned: Connector): boolean {
    const upcoming = bookings
      .filter((booking) => booking.type === 'charge')
      .filter(({ stationId }) => stationId === scanned.stationId)
      .filter((booking) => checkInOpens(booking) <= now + chargingPolicy.ownBookingLookahead)
      .sort((a, b) => a.slotStart - b.slotStart);
    if (upcoming.some(({ connector }) => connector.id === scanned.id)) return false;
    const booking = upcoming.find(({ connector, vehicleId }) =>
      isSuitableBay(connector, scanned, vehicles.find(({ id }) => id === vehicleId) ?? null),
    );
    if (!booking) return false;
    const params = { purchaseId: booking.id, scannedConnectorId: scanned.id };
    navigation.dispatch(StackActions.popTo('Booking', params satisfies StackParams['Booking']));
    return true;
  }

  return { openFill, openCabinet, openBayChange, busy: cabinetLookup.busy };
}
