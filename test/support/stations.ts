import type { StationFacts } from '@urjapath/domain/pins';
import { createStationDefaults, type Connector, type Station } from '@urjapath/domain/stations';
import { simpleTariff } from '@urjapath/domain/tariffs';

/** A partner's station in Bengaluru. Each connector is a free 60 kW CCS2 at ₹20 unless it says otherwise. */
export function stationFacts(
  fields: Partial<Station> = {},
  connectors: Partial<Connector>[] = [{}],
): StationFacts {
  const station: Station = {
    id: 'station',
    kind: 'charging',
    source: 'network',
    networkId: null,
    operatorId: 'operator',
    operatorName: 'Test Charge',
    name: 'Test Plaza',
    address: '12 Residency Road, Shanthala Nagar',
    city: 'Bengaluru',
    lat: 12.97,
    lng: 77.59,
    timeZone: 'Asia/Kolkata',
    hours: null,
    ...createStationDefaults(),
    updatedAt: 0,
    ...fields,
  };
  return {
    station,
    tariffs: [simpleTariff('standard', 20), simpleTariff('cheap', 10), simpleTariff('free', 0)],
    connectors: connectors.map((own, index) => ({
      id: `gun-${index}`,
      stationId: station.id,
      evseKey: `${station.id}-${index}`,
      label: `Bay ${index + 1}`,
      standard: 'ccs2',
      current: 'DC',
      powerKw: 60,
      status: 'available',
      statusAt: 0,
      tariffIds: ['standard'],
      reservable: false,
      ocpi: null,
      ...own,
    })),
  };
}

/** A station from a public list, with one 60 kW CCS2 charger unless it says otherwise. */
export function listedFacts(fields: Partial<Station>): StationFacts {
  const listedChargers = [{ standards: ['ccs2' as const], powerKw: 60, count: 1 }];
  return stationFacts({ source: 'listed', listedChargers, ...fields }, []);
}

/** Listed stations on a spiral round Bengaluru: dense in the middle and thin far out. */
export function listedSpiral(count: number): StationFacts[] {
  return Array.from({ length: count }, (_, index) => {
    const reach = 4 * (index / count) ** 3;
    const [lat, lng] = [12.97 + reach * Math.sin(index), 77.59 + reach * Math.cos(index)];
    return listedFacts({ id: `listed-${index}`, lat, lng });
  });
}
