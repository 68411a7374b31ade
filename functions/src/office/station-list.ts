import { mayServe } from '@urjapath/domain/access';
import { Refusal } from '@urjapath/domain/errors';
import type { Page, ParsedInputOf } from '@urjapath/domain/requests';
import { modeOf, modes, type Station } from '@urjapath/domain/stations';
import { isAdmin, resolveOperatorId } from '../access/scope';
import type { Call } from '../core/call';
import { readPage } from '../core/paging';
import { currentIndex } from '../search/reader';
import { stations } from '../stations/records';

type StationFilter = ParsedInputOf<'staff.station.list'>;

const SEARCH_PAGE_SIZE = 20;

/** Every match, best first. */
async function searchStationIds(
  { server }: Call,
  operatorId: string | null,
  filter: StationFilter,
) {
  const { search = '', kind, isListed } = filter;
  const indexes = await Promise.all(
    (kind ? [modeOf(kind)] : modes).map((mode) => currentIndex(server, mode)),
  );
  const ids = indexes
    .flatMap((index) => index.findAll(search))
    .filter((entry) => entry.listed === isListed && (!kind || entry.kind === kind))
    .map(({ id }) => id);
  if (!operatorId) return ids;
  // The drivers' index holds no operator ids.
  const { docs } = await stations
    .in(server.db)
    .where('operatorId', '==', operatorId)
    .select()
    .get();
  const ownIds = new Set(docs.map(({ id }) => id));
  return ids.filter((id) => ownIds.has(id));
}

export async function listStations(call: Call, filter: StationFilter): Promise<Page<Station>> {
  const { server, caller } = call;
  const { kind, search, isListed, after } = filter;

  async function readStations(ids: string[]): Promise<Station[]> {
    const found = await Promise.all(ids.map((id) => stations.read(server.db, id)));
    return found
      .filter((station) => station !== null)
      .filter((station) => mayServe(caller, station) && (!kind || station.kind === kind));
  }

  if (!isAdmin(caller) && !caller.roles.includes('operator')) {
    if (filter.operatorId && filter.operatorId !== caller.operatorId)
      throw new Refusal('forbidden');
    const substring = search?.toLowerCase() ?? '';
    const assigned = await readStations(caller.stationIds);
    return {
      items: assigned.filter(({ name }) => name.toLowerCase().includes(substring)),
      next: null,
    };
  }

  const scopeId = resolveOperatorId(caller, filter.operatorId);
  if (isListed && !isAdmin(caller)) throw new Refusal('forbidden');
  const operatorId = isListed ? null : scopeId;
  if (search) {
    const ids = await searchStationIds(call, operatorId, filter);
    const start = typeof after?.[0] === 'number' ? after[0] : 0;
    const end = start + SEARCH_PAGE_SIZE;
    const items = await readStations(ids.slice(start, end));
    const nextId = ids[end];
    return { items, next: nextId ? [end, nextId] : null };
  }
  const all = stations.in(server.db);
  const own = operatorId
    ? all.where('operatorId', '==', operatorId)
    : all.where('source', 'in', isListed ? ['listed'] : ['network', 'staff']);
  return readPage(kind ? own.where('kind', '==', kind) : own, 'name', 'asc', after);
}
