import { tripPolicy } from '@urjapath/domain/policy';
import type { Mode } from '@urjapath/domain/stations';
import {
  canPlanFor,
  getTripMode,
  getTypicalTank,
  settingsOf,
  type Tank,
  type TripSettings,
} from '@urjapath/domain/trips';
import type { Vehicle } from '@urjapath/domain/vehicles';
import { useState } from 'react';
import { useVehicles } from '@/hooks/use-vehicles';
import type { Ends } from './end-fields';
import type { Preferences } from './setting-fields';
import { useStoredTanks } from './use-trips';

const DEFAULT_PREFERENCES: Preferences = {
  startPercent: tripPolicy.startPercent.usual,
  minPercent: tripPolicy.minPercent.usual,
  endPercent: null,
  marginPercent: tripPolicy.marginPercent.usual,
  breakHours: null,
  prefersAmenities: false,
};

export function useTripForm(mode: Mode) {
  const vehicles = useVehicles((vehicle) => canPlanFor(vehicle, mode));
  const storedTanks = useStoredTanks();
  const [ends, setEnds] = useState<Ends>({ origin: null, vias: [], destination: null });
  const [preferences, setPreferences] = useState(DEFAULT_PREFERENCES);
  const [tanks, setTanks] = useState(storedTanks);
  const [savedTrip, setSavedTrip] = useState<TripSettings | null>(null);

  const isVehicleGone =
    savedTrip !== null &&
    getTripMode(savedTrip) === mode &&
    vehicles.data?.every((other) => other.id !== savedTrip.vehicleId || !vehicles.fits(other)) ===
      true;
  const vehicle = isVehicleGone ? null : vehicles.chosen;

  function getTank(owner: Vehicle): Tank {
    const tank = tanks[owner.id] ?? getTypicalTank(owner);
    // The vehicle's kind may have been edited since its tank was stored.
    return owner.kind === 'cng' ? tank : { ...tank, petrolKm: 0 };
  }

  const tank = vehicle && mode === 'fuel' ? getTank(vehicle) : null;
  const { origin, destination } = ends;
  const vias = ends.vias.flatMap(({ place }) => place ?? []);
  const places = origin &&
    destination &&
    vias.length === ends.vias.length && { origin, vias, destination };

  return {
    vehicles,
    vehicle,
    isVehicleGone,
    ends,
    preferences,
    tank,
    hasPlaces: !!places,
    /** Null until the form is complete. */
    settings:
      places && vehicle
        ? settingsOf({ ...preferences, ...places, vehicleId: vehicle.id, tank })
        : null,
    setPreferences,
    changeEnds: (change: Partial<Ends>) => setEnds((last) => ({ ...last, ...change })),
    setTank: (vehicleId: string, next: Tank) => setTanks({ ...tanks, [vehicleId]: next }),
    chooseVehicle(vehicleId: string) {
      vehicles.choose(vehicleId);
      setSavedTrip(null);
    },
    fillIn(saved: TripSettings) {
      setEnds({ ...saved, vias: saved.vias.map((place, key) => ({ key, place })) });
      setPreferences(saved);
      if (saved.tank) setTanks({ ...tanks, [saved.vehicleId]: saved.tank });
      vehicles.choose(saved.vehicleId);
      setSavedTrip(saved);
    },
  };
}
