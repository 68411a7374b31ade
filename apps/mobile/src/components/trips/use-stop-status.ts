import { noFilter, standingOf, type Match } from '@urjapath/domain/pins';
import { getReadyTime, hasStopFailed, type TripStop } from '@urjapath/domain/trips';
import { useEffect } from 'react';
import { useStation, type StationDetails } from '@/hooks/use-station';
import { useAppDispatch } from '@/store/hooks';
import { stopChecked } from '@/store/trips';

function checkStop(stop: TripStop, details: StationDetails | null): boolean {
  if (!details) return true;
  const { station, choices, now } = details;
  const site = { station, connectors: choices.map(({ connector }) => connector) };
  return hasStopFailed(site, { ...stop.station, readyAt: getReadyTime(stop) }, now);
}

/** A stop's live status for the trip's vehicle. It also records in the trip whether the stop has failed. */
export function useStopStatus(stop: TripStop): Match | null {
  const dispatch = useAppDispatch();
  const { id: stationId, gun, fuel, packType } = stop.station;
  const { data } = useStation(stationId);
  const hasFailed = data === undefined ? undefined : checkStop(stop, data);

  useEffect(() => {
    if (hasFailed !== undefined) dispatch(stopChecked({ stationId, hasFailed }));
  }, [dispatch, stationId, hasFailed]);

  if (!data) return null;
  const fit = { plugs: gun ? [gun.standard] : [], fuels: fuel ? [fuel] : [], packType };
  const filter = gun || fuel || packType ? { ...noFilter, fit } : noFilter;
  return { pin: data.pin, standing: standingOf(data.pin, filter, data.now) };
}
