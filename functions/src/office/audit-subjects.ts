import { PLATFORM } from '@urjapath/domain/flags';
import type { Hub } from '@urjapath/domain/hubs';
import { toPaise } from '@urjapath/domain/money';
import { diffFields, type AuditDescription, type AuditSubjectType } from '@urjapath/domain/office';
import type { Station } from '@urjapath/domain/stations';
import { access } from '../core/caller';
import type { ReadDocument } from '../core/document-loader';
import { settings } from '../core/settings';
import type { Work } from '../core/work';
import { hubs } from '../hubs/records';
import { networks } from '../networks/records';
import { purchases } from '../purchases/records';
import { operators } from '../settings/flags';
import { products } from '../shop/records';
import { stations } from '../stations/records';
import { tickets } from '../support/tickets';

interface Snapshot {
  name: string | null;
  operatorId: string | null;
  /** The fields whose changes are logged. They must hold no personal data and no secret. */
  fields: object;
}

type SnapshotReader = (read: ReadDocument, id: string) => Promise<Snapshot | null>;

function getStationFields(station: Station): object {
  const { name, address, city, lat, lng, amenities, hours, slotCapacity, parking } = station;
  const fuels = station.fuels.map(({ fuel, pricePerUnit, available }) => [
    fuel,
    {
      pricePaise: pricePerUnit && toPaise(pricePerUnit),
      available,
      queueMinutes: station.fuelReports?.[fuel]?.queue?.value,
      pressure: station.fuelReports?.[fuel]?.pressure?.value,
    },
  ]);
  const packs = station.packs.map(({ packType, pricePaise, ready }) => [
    packType,
    { pricePaise, ready },
  ]);
  return {
    name,
    address,
    city,
    position: `${lat}, ${lng}`,
    amenities,
    addedAmenities: station.addedAmenities,
    directions: station.directions,
    weekly: hours?.weekly && JSON.stringify(hours.weekly, ['day', 'opens', 'closes']),
    closedUntil: hours?.closings[0]?.until,
    slotCapacity,
    parking,
    ...Object.fromEntries([...fuels, ...packs]),
  };
}

function getHubFields({ prices: { packs, ...prices }, supportVehicles, sharedVehicles }: Hub) {
  return {
    ...prices,
    ...Object.fromEntries([
      ...packs.map(({ packType, pricePaise }) => [packType, { pricePaise }]),
      ...supportVehicles.map(({ id, taken, ...fields }) => [id, fields]),
      ...sharedVehicles.map(({ id, code, taken, lat, lng, battery, ...fields }) => [id, fields]),
    ]),
  };
}

const snapshotReaders = {
  async order(read, id) {
    const purchase = await read(purchases, id);
    if (!purchase) return null;
    const { reference, operatorId, status, keptPaise, refundedPaise } = purchase;
    return { name: reference, operatorId, fields: { status, keptPaise, refundedPaise } };
  },

  async station(read, id) {
    const station = await read(stations, id);
    if (!station) return null;
    const hub = station.kind === 'hub' ? await read(hubs, id) : null;
    const fields = { ...getStationFields(station), ...(hub && getHubFields(hub)) };
    return { name: station.name, operatorId: station.operatorId, fields };
  },

  async member(read, id) {
    const member = await read(access, id);
    if (!member) return null;
    const stationIds = [...member.stationIds, member.hubId].filter((each) => each !== null);
    const workplaces = await Promise.all(stationIds.map((each) => read(stations, each)));
    const stationNames = workplaces.flatMap((station) => station?.name ?? []);
    const fields = { roles: member.roles, stations: stationNames };
    return { name: null, operatorId: member.operatorId, fields };
  },

  async operator(read, id) {
    const operator = await read(operators, id);
    return operator && { name: operator.name, operatorId: id, fields: { ...operator, id: null } };
  },

  async ticket(read, id) {
    const ticket = await read(tickets, id);
    return (
      ticket && { name: ticket.reference, operatorId: null, fields: { status: ticket.status } }
    );
  },

  async product(read, id) {
    const product = await read(products, id);
    return product && { name: product.name.en, operatorId: null, fields: { ...product, id: null } };
  },

  async network(read, id) {
    const network = await read(networks, id);
    return network && { name: network.name, operatorId: null, fields: {} };
  },

  async platform(read) {
    return {
      name: null,
      operatorId: null,
      fields: { ...(await read(settings, PLATFORM)), id: null },
    };
  },
} satisfies Partial<Record<AuditSubjectType, SnapshotReader>>;

/** By the second segment of a request's name. */
const SUBJECT_TYPES: Record<string, keyof typeof snapshotReaders> = {
  attention: 'order',
  booking: 'order',
  care: 'order',
  goods: 'order',
  job: 'order',
  order: 'order',
  ride: 'order',
  session: 'order',
  fuel: 'station',
  hub: 'station',
  station: 'station',
  grant: 'member',
  member: 'member',
  revoke: 'member',
  network: 'network',
  operator: 'operator',
  prices: 'operator',
  platform: 'platform',
  product: 'product',
  ticket: 'ticket',
};

/** Compares the stored record with its pending content in `work`. Null if there is no such record. */
export async function describeSubject(
  work: Work,
  request: string,
  subjectId: string | null,
): Promise<AuditDescription | null> {
  const subjectType = SUBJECT_TYPES[request.split('.')[1] ?? ''];
  if (!subjectType) return null;
  const readSnapshot: SnapshotReader = snapshotReaders[subjectType];
  const id = subjectId ?? PLATFORM;
  // `after` is read first: its lock keeps another transaction's change out of the comparison.
  const after = await readSnapshot(work.get.bind(work), id);
  const before = await readSnapshot(work.getUnlocked.bind(work), id);
  if (!before && !after) return null;
  return {
    subjectId,
    subjectType,
    subjectName: after?.name ?? before?.name ?? null,
    operatorId: after?.operatorId ?? before?.operatorId ?? null,
    changes: diffFields(before?.fields ?? null, after?.fields ?? null),
  };
}
