import { fitMinutes, type FuelAmount, type Wanted } from '@urjapath/domain/bookings';
import { parseDecimal, parseRupees } from '@urjapath/domain/input';
import { toRupees } from '@urjapath/domain/money';
import { bookingPolicy } from '@urjapath/domain/policy';
import type { Connector, Fuel, Station } from '@urjapath/domain/stations';
import { takesPlug, type Vehicle } from '@urjapath/domain/vehicles';
import { useEffect, useEffectEvent, useState } from 'react';
import type { StationDetails } from '@/hooks/use-station';
import { useVehicles } from '@/hooks/use-vehicles';
import type { StackParams } from '@/types/navigation';
import { fitsBooking, fuelsFor } from '@/utils/booking-fit';
import { isBookable, useFreeBay } from './use-free-bay';

function defaultConnector({ choices }: StationDetails, vehicle: Vehicle | null): Connector | null {
  const fitting = choices.filter(
    ({ connector }) => vehicle && takesPlug(vehicle, connector.standard),
  );
  const working = fitting.find(isBookable);
  return (working ?? fitting[0] ?? choices[0])?.connector ?? null;
}

function chosenFuel(station: Station, vehicle: Vehicle | null, picked?: Fuel) {
  const offers = vehicle ? fuelsFor(station, vehicle) : [];
  const inStock = offers.find(({ available }) => available);
  return offers.find(({ fuel }) => fuel === picked) ?? inStock ?? offers[0] ?? null;
}

export interface TypedAmount {
  by: 'rupees' | 'quantity';
  /** Null while a charge follows its estimate. */
  rupees: string | null;
  quantity: string;
}

function readAmount({ by, rupees, quantity }: TypedAmount): FuelAmount | null {
  const value = by === 'rupees' ? parseRupees(rupees ?? '') : parseDecimal(quantity, 2);
  if (value === null) return null;
  return by === 'rupees' ? { paise: value } : { quantity: value };
}

/** All that the picker asks, but for the time. Each choice starts with a default. */
export function useDraft(details: StationDetails, given: StackParams['SlotPicker']) {
  const { station, choices } = details;
  const { type = 'charge', vehicleId } = given;
  const [pickedConnectorId, setConnectorId] = useState<string>();
  const [pickedFuel, setFuel] = useState(given.fuel);
  const [parks, setParking] = useState(given.parking ?? false);
  // A fill or a swap takes minutes, so its driver is not asked how long.
  const hasLength = type === 'charge' || type === 'parking';
  const givenMinutes = hasLength ? given.minutes : undefined;
  const [minutes, setMinutes] = useState(
    fitMinutes(type, givenMinutes ?? bookingPolicy.defaultMinutes[type]),
  );
  const firstPaise = given.amountPaise ?? (type === 'fuel' ? bookingPolicy.defaultFuelPaise : null);
  const [typed, setTyped] = useState<TypedAmount>({
    by: 'rupees',
    rupees: firstPaise === null ? null : toRupees(firstPaise).toFixed(),
    quantity: '5',
  });

  const usual = useVehicles((vehicle) =>
    choices.some(({ connector }) => takesPlug(vehicle, connector.standard)),
  );
  const connectorId = pickedConnectorId ?? given.connectorId;
  const named = choices.find((choice) => choice.connector.id === connectorId)?.connector;
  const connector = useFreeBay(details, {
    preferred: type === 'charge' ? (named ?? defaultConnector(details, usual.chosen)) : null,
    vehicle: usual.chosen,
    // A bay that the driver picked is never replaced by another.
    startAt: pickedConnectorId ? undefined : given.startAt,
    slotMinutes: minutes,
  });
  const vehicles = useVehicles(fitsBooking(type, station, connector));
  const chooseVehicle = useEffectEvent(vehicles.choose);
  useEffect(() => {
    if (vehicleId) chooseVehicle(vehicleId);
  }, [vehicleId]);
  const fuel = type === 'fuel' ? chosenFuel(station, vehicles.chosen, pickedFuel) : null;

  const amount = readAmount(typed);
  const unreadable = amount === null && typed.rupees !== null;
  function readWanted(): Wanted | null {
    if (type === 'parking' || type === 'swap') return { type };
    if (type === 'fuel') return fuel && amount && { type, fuel: fuel.fuel, amount };
    if (!connector || unreadable) return null;
    const amountPaise = amount && 'paise' in amount ? amount.paise : undefined;
    return { type, connectorId: connector.id, amountPaise };
  }

  return {
    type,
    wanted: readWanted(),
    vehicles,
    connector,
    setConnectorId,
    fuel,
    setFuel,
    parking: parks && station.parking !== null,
    setParking,
    hasLength,
    minutes,
    setMinutes,
    typed,
    unreadable,
    retype: (change: Partial<TypedAmount>) => setTyped({ ...typed, ...change }),
  };
}

export type Draft = ReturnType<typeof useDraft>;
