import { expect, test } from 'vitest';
import type { Notifications } from '@/adapters';
import { setReminders } from './reminders';

const reminder = (id: string, at: number) => ({ id, at, title: '', body: '', target: {} });

test('reminders follow moves and cancellations, and leave other notices alone', async () => {
  const scheduled = new Map([['other', 1]]);
  const phone = {
    isAllowed: async () => true,
    scheduledIds: async () => [...scheduled.keys()],
    schedule: async ({ id }, at) => void scheduled.set(id, at),
    cancel: async (id) => void scheduled.delete(id),
  } as Notifications;

  void setReminders(phone, [reminder('moved', 10), reminder('cancelled', 20)]);
  await setReminders(phone, [reminder('moved', 30)]);
  expect(Object.fromEntries(scheduled)).toEqual({ other: 1, 'reminder-moved': 30 });
  await setReminders(phone, []);
  expect([...scheduled.keys()]).toEqual(['other']);
});
