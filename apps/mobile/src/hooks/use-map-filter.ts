import { noFilter, type StationFilter } from '@urjapath/domain/pins';
import type { Mode } from '@urjapath/domain/stations';
import { fitOf } from '@urjapath/domain/vehicles';
import { useMemo } from 'react';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { filtersSet, type FilterChoices } from '@/store/map';
import { useVehicles } from './use-vehicles';

/** Each mode has its own filter, which outlasts a restart. */
export function useMapFilter(mode: Mode) {
  const dispatch = useAppDispatch();
  const choices = useAppSelector((state) => state.map.filters[mode]);
  const vehicle = useVehicles().data?.find(({ id }) => id === choices.vehicleId);
  const filter = useMemo((): StationFilter => {
    const { vehicleId, ...plain } = choices;
    return { ...noFilter, ...plain, fit: vehicle ? fitOf(vehicle) : null };
  }, [choices, vehicle]);

  return {
    filter,
    vehicleId: vehicle?.id,
    narrowed: JSON.stringify(filter) !== JSON.stringify(noFilter),
    change: (some: FilterChoices) =>
      dispatch(filtersSet({ mode, choices: { ...choices, ...some } })),
    clear: () => dispatch(filtersSet({ mode, choices: {} })),
  };
}
