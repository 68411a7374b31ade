import type { InputOf } from '@urjapath/domain/requests';
import type { Connector } from '@urjapath/domain/stations';
import {
  connectorFor,
  savedTripId,
  settingsOf,
  type SavedTrip,
  type TripSettings,
  type TripStation,
} from '@urjapath/domain/trips';
import { store } from '@/store';
import { tripPlanned } from '@/store/trips';
import { serverNow } from './connection';
import { deleteOwnDoc, readQuery, saveOwnDoc } from './documents';
import { getSavedTripsPath } from './paths';
import { requireUserId } from './profile';
import { getConnectorsQuery } from './queries';
import { send } from './requests';

/** A plan is kept on the phone, since highways often have no signal. */
export async function planTrip(trip: InputOf<'trip.plan'>) {
  const answer = await send('trip.plan', trip);
  if ('plan' in answer) store.dispatch(tripPlanned({ ...answer.plan, plannedAt: serverNow() }));
  return answer;
}

export async function setTripSaved(trip: TripSettings, wanted: boolean): Promise<void> {
  const id = savedTripId(trip);
  const path = `${getSavedTripsPath(requireUserId())}/${id}`;
  const saved: SavedTrip = { ...settingsOf(trip), id, savedAt: Math.round(serverNow()) };
  await (wanted ? saveOwnDoc(path, saved) : deleteOwnDoc(path));
}

export async function findConnectorId(station: TripStation): Promise<string | undefined> {
  if (!station.gun) return undefined;
  const connectors = await readQuery<Connector>(getConnectorsQuery(station.id));
  return connectorFor(station, connectors)?.id;
}
