import type { Position } from '@urjapath/domain/geo';
import type { Pin, PinFuel, PinGun } from '@urjapath/domain/pins';
import { Atlas, type PlanResult } from '@urjapath/domain/planner';
import { RoadGraph } from '@urjapath/domain/roads';
import type { Fuel, OpeningHours } from '@urjapath/domain/stations';
import { IST_ZONE } from '@urjapath/domain/time';
import type { Trip } from '@urjapath/domain/trips';
import { plainVehicle, type Vehicle } from '@urjapath/domain/vehicles';
import { roadsFrom } from '@urjapath/functions/roads/file';

/** Kilometres east and north of a point in the Deccan. */
export type Km = [east: number, north: number];

export const at = ([east, north]: Km): Position => ({
  lat: 15 + north / 111.195,
  lng: 75 + east / 107.406,
});

export const road = (properties: object, ...points: Km[]) => ({
  type: 'Feature',
  properties,
  geometry: { type: 'LineString', coordinates: points.map(at).map(({ lat, lng }) => [lng, lat]) },
});

export const highway = (...points: Km[]) => road({ highway: 'trunk' }, ...points);

export const geojson = (...features: unknown[]) => ({ type: 'FeatureCollection', features });

export function atlasOf(roads: object[], pins: Pin[]): Atlas {
  const graph = roads.length > 0 && new RoadGraph(roadsFrom(geojson(...roads)).rows);
  return new Atlas(graph ? { graph, credit: 'Surveyors' } : null, pins);
}

/** Reliable, bookable, always open and 50 kW at ₹20, but for what is given. */
export function station(
  id: string,
  where: Km,
  fields: Partial<Pin> = {},
  gun: Partial<PinGun> = {},
): Pin {
  return {
    ...at(where),
    id,
    name: id,
    kind: 'charging',
    listed: false,
    bookable: true,
    operatorName: '',
    address: '',
    timeZone: IST_ZONE,
    hours: null,
    reliability: 90,
    statusAt: null,
    feedId: null,
    chargers: [
      {
        count: 1,
        guns: [{ plug: 'ccs2', powerKw: 50, status: 'available', prices: [[0, 20_00]], ...gun }],
      },
    ],
    fuels: [],
    packs: [],
    amenities: [],
    ...fields,
  };
}

export const swaps = (free = 4): Partial<Pin> => ({
  chargers: [],
  packs: [{ packType: 'pack', free, status: 'available', pricePaise: 90_00 }],
});

export const sellFuel = (fuel: Fuel, fields: Partial<PinFuel> = {}): Partial<Pin> => ({
  kind: 'fuel',
  chargers: [],
  fuels: [{ fuel, unit: 'kg', status: 'available', pricePaise: 80_00, ...fields }],
});

export const daily = (opens: number, closes: number): OpeningHours => ({
  weekly: [1, 2, 3, 4, 5, 6, 7].map((day) => ({ day, opens: opens * 60, closes: closes * 60 })),
  openings: [],
  closings: [],
});

/** It goes 160 km from 80% to 20%, and 213 km from full. */
export const car: Vehicle = {
  ...plainVehicle('Car', 'ev', 'car'),
  id: 'car',
  plate: '',
  connectorTypes: ['ccs2'],
  batteryKwh: 40,
  maxDcKw: 50,
};

export const tripTo = (end: Km, fields: Partial<Trip> = {}): Trip => ({
  origin: { ...at([0, 0]), name: 'Start' },
  destination: { ...at(end), name: 'End' },
  vehicleId: 'car',
  startPercent: 80,
  minPercent: 20,
  marginPercent: 0,
  vias: [],
  endPercent: null,
  breakHours: null,
  prefersAmenities: false,
  tank: null,
  avoidedStationIds: [],
  requiredStops: [],
  isUnderWay: false,
  departAt: Date.parse('2030-01-07T06:00:00+05:30'),
  ...fields,
});

export function planOf(answer: PlanResult) {
  if ('gap' in answer) throw new Error(`No plan: ${JSON.stringify(answer.gap)}`);
  return answer.plan;
}
