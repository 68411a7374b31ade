import type { DateRange } from '@urjapath/domain/periods';
import { createSearchParams } from 'react-router-dom';
import { formatRangeParam } from '../hooks/date-range';

/** The location of a page with the record `id` open. */
export function createRecordLink(pathname: string) {
  return (id: string) => `${pathname}?${createSearchParams({ id })}`;
}

export const getOrderLink = createRecordLink('/orders');
export const getStationLink = createRecordLink('/stations');
export const getLabelsLink = createRecordLink('/stations/labels');
export const getAuditLink = createRecordLink('/change-log');

export function getStationOrdersLink(stationId: string, range: DateRange): string {
  return `/orders?${createSearchParams({ station: stationId, dates: formatRangeParam(range) })}`;
}
