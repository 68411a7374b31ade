import type { SearchFilter } from '@urjapath/domain/search';
import { fuels, plugs } from '@urjapath/domain/stations';
import { useMapFilter } from '@/hooks/use-map-filter';
import { useSetting } from '@/hooks/use-setting';

/** Returns a function that gives the map the mode and the filter that a query's words asked for. */
export function useSearchFilter(filter: SearchFilter | null): () => void {
  const [mode, setMode] = useSetting('mode');
  const { change } = useMapFilter(filter?.mode ?? mode);
  return () => {
    if (!filter) return;
    setMode(filter.mode);
    change({
      plugs: plugs.filter((plug) => plug === filter.supply),
      fuels: fuels.filter((fuel) => fuel === filter.supply),
      swap: filter.supply === 'swap',
      minPowerKw: 0,
    });
  };
}
