import { noFilter, type StationFilter } from '@urjapath/domain/pins';
import type { Mode } from '@urjapath/domain/stations';
import { fitOf, type Vehicle } from '@urjapath/domain/vehicles';
import { useMemo } from 'react';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { filtersSet, type FilterChoices } from '@/store/map';
import { useVehicles } from './use-vehicles';

function canUseMode(vehicle: Vehicle, mode: Mode): boolean {
  const { fuels, plugs, packType } = fitOf(vehicle);
  return mode === 'fuel' ? fuels.length > 0 : plugs.length > 0 || packType !== null;
}

/** Each mode has its own filter, which outlasts a restart. */
export function useMapFilter(mode: Mode) {
  const dispatch = useAppDispatch();
  const choices = useAppSelector((state) => state.map.filters[mode]);
  const { data, fits, chosen: usualVehicle } = useVehicles((each) => canUseMode(each, mode));
  const vehicle = data?.find(({ id }) => id === choices.vehicleId);
  const filter = useMemo((): StationFilter => {
    const { vehicleId, ...plain } = choices;
    return {
      ...noFilter,
      ...plain,
      fit: vehicle ? fitOf(vehicle) : null,
      preferredFit: usualVehicle && fitOf(usualVehicle),
    };
  }, [choices, vehicle, usualVehicle]);

  return {
    filter,
    /** The driver's vehicles that can use this mode's stations. */
    vehicles: data?.filter(fits) ?? [],
    vehicleId: vehicle?.id,
    narrowed: JSON.stringify({ ...filter, preferredFit: null }) !== JSON.stringify(noFilter),
    change: (some: FilterChoices) =>
      dispatch(filtersSet({ mode, choices: { ...choices, ...some } })),
    clear: () => dispatch(filtersSet({ mode, choices: {} })),
  };
}
