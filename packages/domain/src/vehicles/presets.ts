import type { Plug } from '../stations';
import type { Vehicle, VehicleBody, VehicleKind } from './model';

/** The packs that a driver can choose from. A station's stock names them the same way. */
export const packTypes = ['lfp-48v-2kwh', 'nmc-60v-3kwh'] as const;

export type VehiclePreset = Omit<Vehicle, 'id' | 'plate'>;

export function plainVehicle(label: string, kind: VehicleKind, body: VehicleBody): VehiclePreset {
  return {
    label,
    kind,
    body,
    connectorTypes: [],
    batteryKwh: null,
    maxAcKw: null,
    maxDcKw: null,
    kwhPerKm: null,
    swapPackType: null,
    swapPackCount: null,
  };
}

type Figures = [
  batteryKwh: number,
  maxAcKw: number | null,
  maxDcKw: number | null,
  kwhPerKm: number,
];

function electric(label: string, body: VehicleBody, connectorTypes: Plug[], figures: Figures) {
  const [batteryKwh, maxAcKw, maxDcKw, kwhPerKm] = figures;
  return {
    ...plainVehicle(label, 'ev', body),
    connectorTypes,
    batteryKwh,
    maxAcKw,
    maxDcKw,
    kwhPerKm,
  };
}

/** What a portable charger plugs into. */
const sockets: Plug[] = ['socket_15a', 'lev_ac', 'bharat_ac'];
const combo: Plug[] = ['ccs2', 'type2', 'socket_15a'];

/** Approximate, model-written starting values. Variants differ, so the driver can change each. */
export const vehiclePresets: VehiclePreset[] = [
  electric('Tata Nexon EV', 'car', combo, [45, 7.2, 60, 0.13]),
  electric('Tata Punch EV', 'car', combo, [35, 7.2, 30, 0.12]),
  electric('Tata Tiago EV', 'car', combo, [24, 7.2, 25, 0.11]),
  electric('Tata Tigor EV', 'car', combo, [26, 3.3, 25, 0.12]),
  electric('Tata Curvv EV', 'car', combo, [55, 7.2, 70, 0.14]),
  electric('MG Windsor EV', 'car', combo, [38, 7.4, 45, 0.14]),
  electric('MG ZS EV', 'car', combo, [50.3, 7.4, 50, 0.15]),
  electric('MG Comet EV', 'car', ['type2', 'socket_15a'], [17.3, 3.3, null, 0.09]),
  electric('Mahindra XUV400', 'car', combo, [39.4, 7.2, 50, 0.15]),
  electric('Mahindra BE 6', 'car', combo, [59, 11, 140, 0.16]),
  electric('Mahindra XEV 9e', 'car', combo, [79, 11, 175, 0.17]),
  electric('Hyundai Creta Electric', 'car', combo, [51.4, 11, 50, 0.13]),
  electric('BYD Atto 3', 'car', combo, [60.5, 7, 80, 0.15]),
  plainVehicle('Maruti Suzuki Swift', 'petrol', 'car'),
  plainVehicle('Hyundai Creta', 'petrol', 'car'),
  plainVehicle('Tata Punch', 'petrol', 'car'),
  plainVehicle('Maruti Suzuki WagonR CNG', 'cng', 'car'),
  plainVehicle('Maruti Suzuki Dzire CNG', 'cng', 'car'),
  plainVehicle('Maruti Suzuki Ertiga CNG', 'cng', 'car'),
  plainVehicle('Toyota Innova Hycross', 'hybrid', 'car'),
  plainVehicle('Toyota Mirai', 'h2', 'car'),

  electric('Ather 450X', 'two_wheeler', ['type7', ...sockets], [3.7, 0.7, 3, 0.035]),
  electric('Ather Rizta', 'two_wheeler', ['type7', ...sockets], [2.9, 0.35, 3, 0.03]),
  electric('Ola S1 Pro', 'two_wheeler', ['type6', ...sockets], [4, 0.75, 3, 0.03]),
  electric('TVS iQube', 'two_wheeler', sockets, [3.4, 0.95, null, 0.034]),
  electric('Bajaj Chetak', 'two_wheeler', sockets, [3.5, 0.95, null, 0.028]),
  {
    ...electric('48 V swap scooter', 'two_wheeler', [], [2, null, null, 0.03]),
    swapPackType: 'lfp-48v-2kwh',
    swapPackCount: 1,
  },
  plainVehicle('Honda Activa', 'petrol', 'two_wheeler'),
  plainVehicle('Hero Splendor Plus', 'petrol', 'two_wheeler'),
  plainVehicle('Bajaj Freedom 125', 'cng', 'two_wheeler'),

  electric('Mahindra Treo', 'three_wheeler', sockets, [7.4, 2, null, 0.065]),
  electric('Bajaj RE E-Tec 9.0', 'three_wheeler', sockets, [8.9, 2, null, 0.06]),
  electric('Piaggio Ape E-City FX', 'three_wheeler', sockets, [7.5, 2, null, 0.068]),
  {
    ...electric('60 V swap auto', 'three_wheeler', [], [6, null, null, 0.065]),
    swapPackType: 'nmc-60v-3kwh',
    swapPackCount: 2,
  },
  plainVehicle('Bajaj RE CNG', 'cng', 'three_wheeler'),
];
