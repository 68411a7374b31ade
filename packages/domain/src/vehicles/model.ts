import type { Plug } from '../stations';

export const vehicleKinds = ['ev', 'petrol', 'cng', 'biodiesel', 'h2', 'hybrid'] as const;
export type VehicleKind = (typeof vehicleKinds)[number];

export const vehicleBodies = ['car', 'two_wheeler', 'three_wheeler'] as const;
export type VehicleBody = (typeof vehicleBodies)[number];

/** `users/{userId}/vehicles/{id}`, written by its owner. */
export interface Vehicle {
  id: string;
  label: string;
  kind: VehicleKind;
  body: VehicleBody;
  /** Empty for a vehicle that needs none. */
  plate: string;
  connectorTypes: Plug[];
  batteryKwh: number | null;
  maxAcKw: number | null;
  maxDcKw: number | null;
  kwhPerKm: number | null;
  swapPackType: string | null;
  /** How many packs it carries. */
  swapPackCount: number | null;
}
