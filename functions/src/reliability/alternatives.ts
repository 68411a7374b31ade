import type { Booking } from '@urjapath/domain/bookings';
import { Refusal } from '@urjapath/domain/errors';
import { matchPins, noFilter, type Fit, type Match } from '@urjapath/domain/pins';
import { reliabilityPolicy } from '@urjapath/domain/policy';
import { reliabilityGrade } from '@urjapath/domain/stations';
import { bookings } from '../bookings/records';
import type { Handlers } from '../core/call';
import { pinsNear } from '../tiles/pins';

function fitOf(booking: Booking): Fit {
  return {
    plugs: booking.type === 'charge' ? [booking.connector.standard] : [],
    fuels: booking.type === 'fuel' ? [booking.fuel] : [],
    packType: booking.type === 'swap' ? booking.packType : null,
  };
}

/** A driver who has just been let down is sent only where we know that things work. */
function isSound({ pin, standing }: Match): boolean {
  const poor = pin.reliability !== null && reliabilityGrade(pin.reliability) === 'poor';
  return !poor && (standing.status === 'available' || standing.status === 'busy');
}

export const findAlternatives: Handlers['station.alternatives'] = async (
  { server, caller },
  { purchaseId },
) => {
  const booking = await bookings.read(server.db, purchaseId);
  if (booking?.userId !== caller.userId) throw new Refusal('not_found');
  const { count, withinKm, initialTileCount } = reliabilityPolicy.alternatives;
  const layer = booking.type === 'fuel' ? 'fuel' : 'electric';
  const { place, stationId } = booking;
  const filter = { ...noFilter, fit: fitOf(booking) };

  async function searchTiles(maxTiles?: number): Promise<Match[]> {
    const pins = await pinsNear(server.db, layer, place, withinKm, maxTiles);
    return matchPins(pins, filter, server.clock.now())
      .filter((match) => match.pin.id !== stationId && isSound(match))
      .slice(0, count);
  }

  const nearest = await searchTiles(initialTileCount);
  return nearest.length === count ? nearest : searchTiles();
};
