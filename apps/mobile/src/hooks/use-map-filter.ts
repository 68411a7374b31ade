import { noFilter, type StationFilter } from '@urjapath/domain/pins';
import type { Mode } from '@urjapath/domain/stations';
import { useMemo } from 'react';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { filtersSet, type FilterChoices } from '@/store/map';

/** Each mode has its own filter, which outlasts a restart. */
export function useMapFilter(mode: Mode) {
  const dispatch = useAppDispatch();
  const choices = useAppSelector((state) => state.map.filters[mode]);
  const filter = useMemo((): StationFilter => {
    const { vehicleId, ...plain } = choices;
    return { ...noFilter, ...plain };
  }, [choices]);

  return {
    filter,
    narrowed: JSON.stringify(filter) !== JSON.stringify(noFilter),
    change: (some: FilterChoices) =>
      dispatch(filtersSet({ mode, choices: { ...choices, ...some } })),
    clear: () => dispatch(filtersSet({ mode, choices: {} })),
  };
}
