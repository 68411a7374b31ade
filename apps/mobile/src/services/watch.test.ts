import { Refusal } from '@urjapath/domain/errors';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { watch, type ListenerEvents } from './watch';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const wait = (seconds: number) => vi.advanceTimersByTimeAsync(seconds * 1000);

function watching() {
  const listeners: ListenerEvents<string>[] = [];
  const seen: string[] = [];
  const read = vi.fn(async () => 'polled');
  const unlisten = vi.fn();
  function listen(events: ListenerEvents<string>) {
    listeners.push(events);
    return unlisten;
  }
  const stop = watch(
    { listen, read },
    { onData: (data) => seen.push(data), onDrop: ({ code }) => seen.push(code) },
  );
  return { listeners, seen, read, unlisten, stop };
}

test('a healthy listener costs no polls, even after a short lag', async () => {
  const { listeners, seen, read } = watching();
  listeners[0].answered('first');
  listeners[0].lagging();
  await wait(1);
  listeners[0].answered('second');
  await wait(120);
  expect(seen).toEqual(['first', 'second']);
  expect(read).not.toHaveBeenCalled();
});

test('a dropped listener is covered by a poll every 15 seconds until it is back', async () => {
  const { listeners, seen, read } = watching();
  listeners[0].answered('live');
  listeners[0].lagging();
  read.mockRejectedValueOnce(new Refusal('timeout'));
  await wait(3 + 15 + 15);
  listeners[0].answered('back');
  await wait(120);
  expect(seen).toEqual(['live', 'timeout', 'polled', 'polled', 'back']);
});

test('a listener that was denied is opened again once the document can be read', async () => {
  const { listeners, seen, read } = watching();
  read.mockRejectedValueOnce(Object.assign(new Error(), { code: 'permission-denied' }));
  listeners[0].ended();
  await wait(15);
  listeners[1].answered('live');
  await wait(120);
  expect(seen).toEqual(['forbidden', 'polled', 'live']);
});

test('a listener that keeps failing does not speed up the poll', async () => {
  const { listeners, read } = watching();
  for (let second = 0; second < 20; second++) {
    listeners.at(-1)!.ended();
    await wait(1);
  }
  expect(read).toHaveBeenCalledTimes(2);
});

test('a slow poll never replaces a newer answer, and says nothing after a stop', async () => {
  const { listeners, seen, read, stop, unlisten } = watching();
  read.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 5000, 'old')));
  await wait(4);
  listeners[0].answered('new');
  listeners[0].lagging();
  await wait(5);
  stop();
  await wait(120);
  expect(seen).toEqual(['new']);
  expect(read).toHaveBeenCalledTimes(2);
  expect(unlisten).toHaveBeenCalledOnce();
});
