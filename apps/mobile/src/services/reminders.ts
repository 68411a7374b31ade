import type { Instant } from '@urjapath/domain/time';
import type { Notice, Notifications } from '@/adapters';

const PREFIX = 'reminder-';

export interface Reminder extends Notice {
  /** By the phone's clock. */
  at: Instant;
}

let lastUpdate: Promise<unknown> = Promise.resolve();

/** Makes these the phone's only reminders. Updates take turns, so an older one never wins. */
export function setReminders(notifications: Notifications, reminders: Reminder[]): Promise<void> {
  const wanted = reminders.map((reminder) => ({ ...reminder, id: PREFIX + reminder.id }));

  async function update() {
    for (const id of await notifications.scheduledIds()) {
      const unwanted = id.startsWith(PREFIX) && !wanted.some((reminder) => reminder.id === id);
      if (unwanted) await notifications.cancel(id);
    }
    if (wanted.length === 0 || !(await notifications.isAllowed())) return;
    for (const { at, ...notice } of wanted) await notifications.schedule(notice, at);
  }

  const updated = lastUpdate.then(update, update);
  lastUpdate = updated;
  return updated;
}
