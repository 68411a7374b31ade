import { packsFor, type BookingType } from '@urjapath/domain/bookings';
import type { Connector, Station } from '@urjapath/domain/stations';
import { fitOf, takesPlug, type Vehicle } from '@urjapath/domain/vehicles';

/** The station's fuels that a vehicle takes, with its own fuel first. */
export function fuelsFor(station: Station, vehicle: Vehicle) {
  return fitOf(vehicle).fuels.flatMap((fuel) => station.fuels.filter((sold) => sold.fuel === fuel));
}

export function fitsBooking(type: BookingType, station: Station, connector: Connector | null) {
  return (vehicle: Vehicle): boolean => {
    if (type === 'charge') return connector !== null && takesPlug(vehicle, connector.standard);
    if (type === 'fuel') return fuelsFor(station, vehicle).length > 0;
    return type === 'parking' || packsFor(station, vehicle) !== undefined;
  };
}
