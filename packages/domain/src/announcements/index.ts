import type { LocalText } from '../languages';
import type { Instant } from '../time';

/** A message to drivers. It is stored on its operator, or on the platform's settings, which phones already listen to. */
export interface Announcement {
  id: string;
  message: LocalText;
  /** Null for all of its owner's stations. */
  stationIds: string[] | null;
  createdAt: Instant;
  expiresAt: Instant;
}

export interface AnnouncementOwner {
  /** Newest first. Expired ones stay until the next change. */
  announcements?: Announcement[];
}

export function listActiveAnnouncements(
  owner: AnnouncementOwner | null,
  now: Instant,
): Announcement[] {
  return owner?.announcements?.filter(({ expiresAt }) => expiresAt > now) ?? [];
}

export function coversStation({ stationIds }: Announcement, stationId: string): boolean {
  return stationIds?.includes(stationId) ?? true;
}
