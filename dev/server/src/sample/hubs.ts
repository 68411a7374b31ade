import { codeKey } from '@urjapath/domain/codes';
import type { Hub, HubSite, SharedVehicle, SupportVehicle } from '@urjapath/domain/hubs';
import type { Station } from '@urjapath/domain/stations';
import type { Instant } from '@urjapath/domain/time';
import type { WorldSize } from './sites';
import { staffedStations } from './staffed';

const prices: Hub['prices'] = {
  callOutPaise: 150_00,
  perKwhPaise: 30_00,
  packs: [
    { packType: 'lfp-48v-2kwh', pricePaise: 110_00 },
    { packType: 'nmc-60v-3kwh', pricePaise: 160_00 },
  ],
};

const bike = { kind: 'bike', label: 'Myna e-bike', ratePaise: 2_00, depositPaise: 100_00 } as const;
const car = { kind: 'car', label: 'Myna city car', ratePaise: 6_00, depositPaise: 600_00 } as const;

/** Each hub's vehicles, with their battery and how many metres north and east of it they stand. */
const lineUp = [
  [bike, 92, 10, -12],
  [bike, 64, 35, 30],
  [bike, 38, -30, -45],
  [car, 81, -35, 40],
] as const;
const METRES_PER_DEGREE = 111_000;

function sharedVehicles({ lat, lng }: Station, serial: number, now: Instant): SharedVehicle[] {
  return lineUp.map(([model, percent, north, east], index) => {
    const code = `MYNA-${serial * 100 + index + 1}`;
    return {
      ...model,
      id: codeKey(code),
      code,
      lat: lat + north / METRES_PER_DEGREE,
      lng: lng + east / METRES_PER_DEGREE,
      battery: { percent, at: now },
      inService: true,
      taken: false,
    };
  });
}

/** No state has the code ZZ, so these plates are nobody's. */
function supportVehicles(serial: number): SupportVehicle[] {
  return [1, 2].map((number) => ({
    id: `ZZ${String(serial).padStart(2, '0')}MV000${number}`,
    label: `Myna support van ${number}`,
    plugs: ['ccs2', 'type2', 'socket_15a'],
    packTypes: prices.packs.map(({ packType }) => packType),
    inService: true,
    taken: false,
  }));
}

/** The sample hubs with their vehicles. The first is the well-known one. */
export function sampleHubs(size: WorldSize, now: Instant): HubSite[] {
  return staffedStations(size, now)
    .filter(({ kind }) => kind === 'hub')
    .map((station, index) => {
      const shared = sharedVehicles(station, index + 1, now);
      const hub = {
        id: station.id,
        prices,
        supportVehicles: supportVehicles(index + 1),
        sharedVehicles: shared,
        sharedIds: shared.map(({ id }) => id),
      };
      return { station, hub };
    });
}
