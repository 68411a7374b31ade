import { z } from 'zod';
import { parseDecimal } from '../input';
import { mayPlugIn } from './fit';
import type { Vehicle } from './model';
import { vehicleSchema } from './schema';

export const vehicleFigures = ['batteryKwh', 'maxAcKw', 'maxDcKw', 'kwhPerKm'] as const;
type Figure = (typeof vehicleFigures)[number];

/** A vehicle as its form holds it. */
export type TypedVehicle = Omit<Vehicle, Figure> & Record<Figure, string>;

function eachFigure<Value>(valueOf: (figure: Figure) => Value) {
  const entries = vehicleFigures.map((figure) => [figure, valueOf(figure)]);
  return Object.fromEntries(entries) as Record<Figure, Value>;
}

export function asTyped<Some extends Pick<Vehicle, Figure>>(
  vehicle: Some,
): Omit<Some, Figure> & Record<Figure, string> {
  return { ...vehicle, ...eachFigure((figure) => String(vehicle[figure] ?? '')) };
}

/** Drops whatever was filled in for another kind of vehicle. */
function readTyped(typed: TypedVehicle): Vehicle {
  const electric = mayPlugIn(typed.kind);
  const swapPackType = typed.kind === 'ev' ? typed.swapPackType : null;
  return {
    ...typed,
    ...eachFigure((figure) =>
      electric && typed[figure].trim() ? (parseDecimal(typed[figure]) ?? NaN) : null,
    ),
    connectorTypes: electric ? typed.connectorTypes : [],
    swapPackType,
    swapPackCount: swapPackType ? (typed.swapPackCount ?? 1) : null,
  };
}

export const typedVehicle = z
  .custom<TypedVehicle>()
  .transform(readTyped)
  .pipe(vehicleSchema)
  .refine(
    ({ kind, connectorTypes, swapPackType }) =>
      kind !== 'ev' || connectorTypes.length > 0 || swapPackType !== null,
    { path: ['connectorTypes'] },
  );
