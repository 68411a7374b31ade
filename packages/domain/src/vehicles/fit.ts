import type { Fit } from '../pins';
import type { Connector, Fuel, Plug } from '../stations';
import type { Vehicle, VehicleKind } from './model';

const fuelsOfKind: Record<VehicleKind, Fuel[]> = {
  ev: [],
  petrol: ['petrol'],
  cng: ['cng', 'petrol'],
  biodiesel: ['biodiesel'],
  h2: ['h2'],
  hybrid: ['petrol'],
};

/** A hybrid that lists connectors is a plug-in one. */
export function mayPlugIn(kind: VehicleKind): boolean {
  return kind === 'ev' || kind === 'hybrid';
}

/** All that a vehicle can take, with its own fuel first. */
export function fitOf({ kind, connectorTypes, swapPackType }: Vehicle): Fit {
  return {
    plugs: mayPlugIn(kind) ? connectorTypes : [],
    fuels: fuelsOfKind[kind],
    packType: kind === 'ev' ? swapPackType : null,
  };
}

export function takesPlug(vehicle: Vehicle, plug: Plug): boolean {
  return fitOf(vehicle).plugs.includes(plug);
}

export function takesFuel(vehicle: Vehicle, fuel: Fuel): boolean {
  return fitOf(vehicle).fuels.includes(fuel);
}

export function takesPack(vehicle: Vehicle, packType: string): boolean {
  return fitOf(vehicle).packType === packType;
}

/** The lower of the connector's power and the vehicle's limit, where that is known. */
export function powerTakenKw(
  { maxAcKw, maxDcKw }: Pick<Vehicle, 'maxAcKw' | 'maxDcKw'>,
  { current, powerKw }: Pick<Connector, 'current' | 'powerKw'>,
): number {
  return Math.min(powerKw, (current === 'DC' ? maxDcKw : maxAcKw) ?? powerKw);
}
