import type { Connector, Station } from '@urjapath/domain/stations';
import type { Tariff } from '@urjapath/domain/tariffs';
import { collection } from '../core/collection';

export const stations = collection<Station>('stations');

export const connectorsOf = (stationId: string) =>
  collection<Connector>(`stations/${stationId}/connectors`);

export const tariffs = collection<Tariff>('tariffs');
