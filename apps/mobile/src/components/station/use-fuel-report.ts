import type { InputOf } from '@urjapath/domain/requests';
import type { Fuel } from '@urjapath/domain/stations';
import { useState } from 'react';
import { useLocation } from '@/hooks/use-location';
import { useTask } from '@/hooks/use-task';
import { createMutationSender } from '@/services/requests';

export type FuelReport = InputOf<'station.reportFuel'>['report'];

/** Sends a report with a new position, because the stored one may predate the drive to the station. */
export function useFuelReport(stationId: string, fuel: Fuel, needsPosition: boolean) {
  const [sendMutation] = useState(createMutationSender);
  const { permission, locate } = useLocation();
  return useTask(async (report: FuelReport) => {
    // With permission blocked, `locate` would open the phone's settings.
    const position = needsPosition && permission !== 'blocked' ? await locate() : null;
    return sendMutation('station.reportFuel', { stationId, fuel, report, position });
  });
}
