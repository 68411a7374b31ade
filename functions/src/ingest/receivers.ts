import { applyUpdate, isWithdrawal, partAt, tidy } from '@urjapath/domain/locations';
import { isFields, objectKey, readText, sameId, type Fields } from '@urjapath/domain/ocpi';
import { Work } from '../core/work';
import {
  accepted,
  invalid,
  notAllowed,
  ownParty,
  unknownObject,
  type Answer,
  type Push,
  type Receiver,
} from '../networks/receiver';
import { goneItem, readItem, sourceOf, type Catalogue, type Item } from './catalogue';
import { locationCatalogue } from './locations';
import type { SourceRecord } from './records';
import { tariffCatalogue } from './tariffs';

const UNKNOWN_LOCATION = 2003;

/** The ids in an address, under the names that the addressed object's own fields have. */
function addressedIds([country_code, party_id, id, uid, connectorId]: string[]): Fields {
  if (connectorId) return { id: connectorId };
  return uid ? { uid } : { country_code, party_id, id };
}

/** Fills in the ids that a body leaves out. Those it has keep their spelling. */
function withIds(body: Fields, ids: Fields): Fields {
  const missing = Object.entries(ids).filter(([name]) => readText(body[name]) === null);
  return { ...body, ...Object.fromEntries(missing) };
}

async function receive<Content extends object, Doc extends SourceRecord>(
  catalogue: Catalogue<Content, Doc>,
  push: Push,
): Promise<Answer> {
  const { server, network, method, ids } = push;
  const [, , sourceId, ...path] = ids.map((id) => readText(id) ?? '');
  const party = ownParty(push);
  if (!party || !sourceId || path.includes('')) return unknownObject();
  const id = objectKey(network.id, party, sourceId);
  const notHeld =
    catalogue.module === 'locations'
      ? unknownObject('Unknown location', UNKNOWN_LOCATION)
      : unknownObject();

  if (method === 'GET') {
    const held = sourceOf(await catalogue.sources.read(server.db, id));
    const part = held && partAt(held, path);
    return part ? accepted(part) : notHeld;
  }

  async function store(work: Work, before: Doc | null, { json, digest, content }: Item<Content>) {
    if (json !== before?.json || digest !== before.digest) {
      const record = {
        id,
        networkId: network.id,
        json,
        digest,
        storedAt: work.now,
        pushedAt: work.now,
      };
      await catalogue.apply(work, [{ before, record, content }]);
    }
    return accepted();
  }

  // A site's EVSEs often report together, and they all change its one record.
  const change = (steps: (work: Work, before: Doc | null) => Promise<Answer>) =>
    Work.run(server, async (work) => steps(work, await work.get(catalogue.sources, id)), id);

  if (method === 'DELETE') {
    return change(async (work, before) => (before ? store(work, before, goneItem(id)) : notHeld));
  }

  if (!isFields(push.body)) return invalid('The body must be a JSON object');
  const addressed = addressedIds(ids);
  const sent = tidy(push.body);
  for (const [name, wanted] of Object.entries(addressed)) {
    const given = readText(sent[name]);
    if (given && !sameId(given, String(wanted))) return invalid(`${name} differs from the URL`);
  }

  return change(async (work, before) => {
    const update = { method: method === 'PUT' ? 'PUT' : 'PATCH', path, body: sent } as const;
    const merged = applyUpdate(sourceOf(before), update, work.now);
    if (!merged) return notHeld;
    const source = tidy(withIds(merged, addressedIds(ids.slice(0, 3))));
    const item = readItem(catalogue, source, network, work.now);
    if (typeof item.content === 'string' && !isWithdrawal(item.content)) {
      return invalid(`Not stored: ${item.content}`);
    }
    return store(work, before, item);
  });
}

/** `COUNTRY/PARTY/LOCATION[/EVSE[/CONNECTOR]]`. There is no DELETE: an EVSE becomes REMOVED. */
export const locationsReceiver: Receiver = async (push) => {
  if (!['GET', 'PUT', 'PATCH'].includes(push.method)) return notAllowed;
  return push.ids.length <= 5 ? receive(locationCatalogue, push) : unknownObject();
};

/** `COUNTRY/PARTY/TARIFF`. PATCH left OCPI in 2.2, and older software still sends it. */
export const tariffsReceiver: Receiver = async (push) => {
  if (!['GET', 'PUT', 'PATCH', 'DELETE'].includes(push.method)) return notAllowed;
  return push.ids.length === 3 ? receive(tariffCatalogue, push) : unknownObject();
};
