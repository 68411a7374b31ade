import { keyPart, objectKey, operatorIdOf } from '@urjapath/domain/ocpi';
import { networkIdOf } from '@urjapath/functions/networks/connection';
import type { Version } from '../network/wire';
import { sampleIdentities } from './brands';
import { bayIds, type LocationSketch } from './locations';

type Place = Pick<LocationSketch, 'name' | 'address' | 'lat' | 'lng'>;

const SHOWCASE_BAYS = 4;
const DEPOT_BAYS = 32;

function showcaseOn(version: Version, front: Place, depot: Place) {
  const { id: hostedAs, own: brand } = sampleIdentities[version];
  const networkId = networkIdOf(brand.name);
  const party = { countryCode: 'IN', partyId: brand.partyId };

  const sketchOf = (place: Place, serial: number, length: number): LocationSketch => ({
    ...place,
    brand,
    serial,
    city: 'Bengaluru',
    open: null,
    facilities: ['CAFE', 'WIFI', 'PARKING_LOT'],
    reservable: true,
    bays: Array.from({ length }, () => ({
      hardware: 'ccs60',
      status: 'AVAILABLE',
      tariff: 'STANDARD',
    })),
  });

  function chargerAt(sketch: LocationSketch, index: number) {
    const ids = bayIds(sketch, index);
    return {
      ...ids,
      /** The simulated network's name in the hub. */
      hostedAs,
      networkId,
      operatorId: operatorIdOf(networkId, party),
      stationName: sketch.name,
      position: { lat: sketch.lat, lng: sketch.lng },
      /** Our own document ids, once the network has been synced. */
      stationId: objectKey(networkId, party, ids.locationId),
      connectorId: `${keyPart(ids.evseUid)}~1`,
    };
  }

  const main = sketchOf(front, 1, SHOWCASE_BAYS);
  const spare = sketchOf(depot, 2, DEPOT_BAYS);
  return {
    ...chargerAt(main, 0),
    /** Just like it, at a depot nearby, so that journeys need not share a charger. */
    spares: spare.bays.map((_bay, index) => chargerAt(spare, index)),
    sketches: [main, spare],
  };
}

/** Each network's well-known charger: 60 kW CCS2, ₹20 per kWh plus GST, reservable, always open. */
export const showcase = {
  '2.2.1': showcaseOn(
    '2.2.1',
    { name: 'Cubbon Park Charging Plaza', address: 'Kasturba Road', lat: 12.9738, lng: 77.5962 },
    { name: 'Richmond Town Depot', address: 'Richmond Road', lat: 12.9652, lng: 77.6019 },
  ),
  '2.3.0': showcaseOn(
    '2.3.0',
    { name: 'MG Road Charging Court', address: 'Mahatma Gandhi Road', lat: 12.9753, lng: 77.6068 },
    { name: 'Shivajinagar Depot', address: 'Infantry Road', lat: 12.9821, lng: 77.6012 },
  ),
};
