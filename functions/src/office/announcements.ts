import {
  coversStation,
  listActiveAnnouncements,
  type Announcement,
} from '@urjapath/domain/announcements';
import { openStates, type Booking } from '@urjapath/domain/bookings';
import { Refusal } from '@urjapath/domain/errors';
import { PLATFORM } from '@urjapath/domain/flags';
import { groupBy, splitIntoChunks } from '@urjapath/domain/groups';
import { textIn } from '@urjapath/domain/languages';
import { diffFields } from '@urjapath/domain/office';
import { officePolicy } from '@urjapath/domain/policy';
import type { announcementRequests } from '@urjapath/domain/requests';
import { resolveOperatorId } from '../access/scope';
import { profileOf } from '../accounts/records';
import { sendAlert } from '../alerts/send';
import { bookings } from '../bookings/records';
import { describeChange } from '../core/audit';
import type { Handlers } from '../core/call';
import { collection, readAll } from '../core/collection';
import { newId } from '../core/ids';
import { task } from '../core/outbox';
import type { Server } from '../core/server';
import { settings } from '../core/settings';
import { Work } from '../core/work';
import { operators } from '../settings/flags';
import { stations } from '../stations/records';
import { DEFAULT_SETTINGS } from './settings';

const ALERTS_PER_COMMIT = 100;

/** Drivers are alerted in the order of their ids, so a retry resumes after `lastRecipientId`. */
const deliveries = collection<{ id: string; lastRecipientId: string; deleteAt: Date }>(
  'announcementDeliveries',
);

/** A null `operatorId` stands for the platform, here and below. */
async function readAnnouncements({ db, clock }: Server, operatorId: string | null) {
  const owner = await (operatorId ? operators.read(db, operatorId) : settings.read(db, PLATFORM));
  return listActiveAnnouncements(owner, clock.now());
}

/** Each driver's earliest booking that the announcement concerns. */
async function listAffectedBookings(
  { db }: Server,
  operatorId: string | null,
  announcement: Announcement,
) {
  const open = bookings.in(db).where('state', 'in', openStates);
  const found = await readAll(operatorId ? open.where('operatorId', '==', operatorId) : open);
  const affected = found
    .filter(
      ({ stationId, slotStart }) =>
        coversStation(announcement, stationId) && slotStart < announcement.expiresAt,
    )
    .sort((a, b) => a.slotStart - b.slotStart);
  return [...groupBy(affected, ({ userId }) => userId).values()]
    .flatMap((driverBookings) => driverBookings.slice(0, 1))
    .sort((a, b) => (a.userId < b.userId ? -1 : 1));
}

async function alertDrivers(
  work: Work,
  announcement: Announcement,
  chunk: Booking[],
): Promise<void> {
  const { id, message, expiresAt } = announcement;
  const cursor = (await work.get(deliveries, id))?.lastRecipientId ?? '';
  const remaining = chunk.filter(({ userId }) => userId > cursor);
  const last = remaining.at(-1);
  if (!last) return;
  await Promise.all(
    remaining.map(async ({ id: purchaseId, userId, stationId, place }) => {
      const { language } = await profileOf(work, userId);
      const values = { station: place.name, message: textIn(language ?? 'en', message) };
      await sendAlert(work, userId, {
        type: 'booking',
        code: 'station_announcement',
        values,
        purchaseId,
        stationId,
      });
    }),
  );
  work.put(deliveries, { id, lastRecipientId: last.userId, deleteAt: new Date(expiresAt) });
}

export const deliverAnnouncement = task<{ operatorId: string | null; announcementId: string }>({
  name: 'office.deliverAnnouncement',
  retry: true,
  async run(server, { operatorId, announcementId }) {
    const announcement = (await readAnnouncements(server, operatorId)).find(
      ({ id }) => id === announcementId,
    );
    if (!announcement) return 'done';
    const affected = await listAffectedBookings(server, operatorId, announcement);
    for (const chunk of splitIntoChunks(ALERTS_PER_COMMIT, affected)) {
      await Work.run(server, (work) => alertDrivers(work, announcement, chunk), announcementId);
    }
    return 'done';
  },
});

/** Reads the document that holds the announcements, and returns a function that replaces one of them. */
async function openAnnouncements(work: Work, operatorId: string | null) {
  const operator = operatorId ? await work.need(operators, operatorId) : null;
  const platform = (operator ? null : await work.get(settings, PLATFORM)) ?? DEFAULT_SETTINGS;
  const active = listActiveAnnouncements(operator ?? platform, work.now);

  function replace(removed: Announcement | null, added: Announcement | null): void {
    const announcements = [added, ...active]
      .filter((each) => each !== null)
      .filter((each) => each !== removed);
    if (operator) work.put(operators, { ...operator, announcements });
    else work.put(settings, { ...platform, announcements });
    const getLoggedFields = (each: Announcement | null) =>
      each && { message: each.message.en, expiresAt: each.expiresAt };
    describeChange(work, {
      operatorId,
      subjectType: operator ? 'operator' : 'platform',
      subjectId: operatorId,
      subjectName: operator?.name ?? null,
      changes: diffFields(getLoggedFields(removed), getLoggedFields(added)),
    });
  }

  return { active, replace };
}

export const announcementHandlers: Handlers<keyof typeof announcementRequests> = {
  async 'staff.announcement.list'({ server, caller }, input) {
    const active = await readAnnouncements(server, resolveOperatorId(caller, input.operatorId));
    const rows = active.map(async (announcement) => {
      const found = await Promise.all(
        (announcement.stationIds ?? []).map((id) => stations.read(server.db, id)),
      );
      return { ...announcement, stationNames: found.flatMap((station) => station?.name ?? []) };
    });
    return Promise.all(rows);
  },

  'staff.announcement.post': ({ caller, commit }, { message, stationIds, expiresAt, ...input }) =>
    commit(async (work) => {
      const operatorId = resolveOperatorId(caller, input.operatorId);
      if (expiresAt <= work.now || expiresAt > work.now + officePolicy.maxAnnouncementDuration) {
        throw new Refusal('invalid_input', { field: 'expiresAt' });
      }
      const chosen = await Promise.all(
        (stationIds ?? []).map((id) => work.getUnlocked(stations, id)),
      );
      if (chosen.some((station) => station?.operatorId !== operatorId)) {
        throw new Refusal('invalid_input', { field: 'stationIds' });
      }
      const { active, replace } = await openAnnouncements(work, operatorId);
      const maxCount = officePolicy.maxAnnouncements;
      if (active.length >= maxCount) throw new Refusal('too_many_announcements', { maxCount });

      const announcementId = newId();
      replace(null, { id: announcementId, message, stationIds, createdAt: work.now, expiresAt });
      deliverAnnouncement.enqueue(work, { operatorId, announcementId }, { operatorId });
      return null;
    }),

  'staff.announcement.remove': ({ caller, commit }, { operatorId, announcementId }) =>
    commit(async (work) => {
      const { active, replace } = await openAnnouncements(
        work,
        resolveOperatorId(caller, operatorId),
      );
      const announcement = active.find(({ id }) => id === announcementId);
      if (!announcement) throw new Refusal('not_found');
      replace(announcement, null);
      return null;
    }),
};
