import { boundedRangeSchema } from '@urjapath/domain/office';
import type { DateRange } from '@urjapath/domain/periods';
import { useSearchParam } from './search-param';

export const formatRangeParam = ({ from, to }: DateRange) => `${from}_${to}`;

/** A date range in the URL. Undefined when the URL has none, or an invalid one. */
export function useDateRangeParam() {
  const [param, setParam] = useSearchParam('dates');
  const [from, to] = param?.split('_') ?? [];
  const setRange = (range: DateRange | null) => setParam(range && formatRangeParam(range));
  return [boundedRangeSchema.safeParse({ from, to }).data, setRange] as const;
}
