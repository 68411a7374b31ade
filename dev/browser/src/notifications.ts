import type { Notice, NoticeTarget, Notifications } from '@/adapters';

const timers = new Map<string, ReturnType<typeof setTimeout>>();
const tapListeners = new Set<(target: NoticeTarget) => void>();

async function cancel(id: string): Promise<void> {
  clearTimeout(timers.get(id));
  timers.delete(id);
}

async function show({ id, title, body, target }: Notice): Promise<void> {
  await cancel(id);
  if (Notification.permission !== 'granted') return;
  new Notification(title, { body, tag: id }).addEventListener('click', () => {
    window.focus();
    for (const listener of tapListeners) listener(target);
  });
}

/** The browser's notifications. A scheduled one lasts only as long as the page. */
export const notifications: Notifications = {
  isAllowed: async () => Notification.permission === 'granted',
  askPermission: async () => (await Notification.requestPermission()) === 'granted',
  show,
  async schedule(notice, at) {
    clearTimeout(timers.get(notice.id));
    timers.set(
      notice.id,
      setTimeout(() => void show(notice), at - Date.now()),
    );
  },
  scheduledIds: async () => [...timers.keys()],
  cancel,
  onTap(listener) {
    tapListeners.add(listener);
    return () => void tapListeners.delete(listener);
  },
};
