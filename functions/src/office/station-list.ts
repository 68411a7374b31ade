import { mayServe } from '@urjapath/domain/access';
import { Refusal } from '@urjapath/domain/errors';
import type { Page, ParsedInputOf } from '@urjapath/domain/requests';
import { modeOf, modes, type Station } from '@urjapath/domain/stations';
import { isAdmin, resolveOperatorId } from '../access/scope';
import type { Call } from '../core/call';
import { readPage } from '../core/paging';
import { currentIndex } from '../search/reader';
import { operators } from '../settings/flags';
import { stations } from '../stations/records';

type StationFilter = ParsedInputOf<'staff.station.list'>;

/** The search index needs an origin, to break ties by distance. */
const INDIA_CENTROID = { lat: 21.15, lng: 79.08 };

/** The drivers' index knows no operator ids, so the operator's name brings its own sites forward. */
async function searchStationIds(
  { server }: Call,
  operatorId: string | null,
  filter: StationFilter,
) {
  const { search = '', kind } = filter;
  const operator = operatorId && (await operators.read(server.db, operatorId));
  const texts = operator ? [`${operator.name} ${search}`, search] : [search];
  const indexes = await Promise.all(
    (kind ? [modeOf(kind)] : modes).map((mode) => currentIndex(server, mode)),
  );
  const found = indexes.flatMap((index) =>
    texts.flatMap((text) => index.search(text, INDIA_CENTROID)),
  );
  return [...new Set(found.map(({ id }) => id))];
}

export async function listStations(call: Call, filter: StationFilter): Promise<Page<Station>> {
  const { server, caller } = call;
  const { kind, search, after } = filter;

  async function readStationPage(ids: string[], matches: (station: Station) => boolean) {
    const read = await Promise.all(ids.map((id) => stations.read(server.db, id)));
    const items = read
      .filter((station) => station !== null)
      .filter(
        (station) =>
          mayServe(caller, station) && (!kind || station.kind === kind) && matches(station),
      );
    return { items, next: null };
  }

  if (!isAdmin(caller) && !caller.roles.includes('operator')) {
    if (filter.operatorId && filter.operatorId !== caller.operatorId)
      throw new Refusal('forbidden');
    const substring = search?.toLowerCase() ?? '';
    return readStationPage(caller.stationIds, ({ name }) => name.toLowerCase().includes(substring));
  }

  const operatorId = resolveOperatorId(caller, filter.operatorId);
  if (search) {
    const ids = await searchStationIds(call, operatorId, filter);
    return readStationPage(ids, (station) => !operatorId || station.operatorId === operatorId);
  }
  const all = stations.in(server.db);
  const own = operatorId
    ? all.where('operatorId', '==', operatorId)
    : all.where('source', 'in', ['network', 'staff']);
  return readPage(kind ? own.where('kind', '==', kind) : own, 'name', 'asc', after);
}
