import { act, renderHook } from '@testing-library/react-native';
import { Refusal } from '@urjapath/domain/errors';
import { Provider } from 'react-redux';
import { store } from '@/store';
import { signedOut, userSeen } from '@/store/auth';
import { clockCompared, connectionChanged } from '@/store/connection';
import { useLiveDoc, useLivePages } from './use-live';
import { useCountdown } from './use-now';
import { useTask } from './use-task';

let mockWatching: any;
jest.mock('@/services/live', () => {
  function watch(target: unknown, watcher: object) {
    mockWatching = { target, ...watcher };
    return () => (mockWatching = null);
  }
  return { watchDoc: watch, watchQuery: watch };
});
jest.useFakeTimers();

const wrapper = ({ children }: any) => <Provider store={store}>{children}</Provider>;
const dispatch = (action: any) => act(() => void store.dispatch(action));
const answer = (data: unknown) => act(() => mockWatching.onData(data));
const drop = (code: string) => act(() => mockWatching.onDrop({ code, values: {} }));

beforeEach(() => void store.dispatch(connectionChanged(true)));

test('a document goes stale when it drops, and is withdrawn when it is refused', () => {
  const { result, rerender } = renderHook((path: string) => useLiveDoc(path), {
    wrapper,
    initialProps: 'jobs/a',
  });
  expect(result.current).toMatchObject({ loading: true, data: undefined });
  answer({ id: 'a' });
  expect(result.current).toMatchObject({ fresh: true, data: { id: 'a' } });
  drop('timeout');
  expect(result.current).toMatchObject({ stale: true, error: null, data: { id: 'a' } });
  drop('forbidden');
  expect(result.current).toMatchObject({ error: { code: 'forbidden' }, data: undefined });

  rerender('jobs/b');
  expect(result.current).toMatchObject({ loading: true, error: null, data: undefined });
  answer(null);
  expect(result.current).toMatchObject({ loading: false, empty: true });
});

test('a personal answer shows offline, is not fresh until heard again, and goes at sign-out', () => {
  const open = () => renderHook(() => useLiveDoc('bookings/a', { keep: 'personal' }), { wrapper });
  dispatch(userSeen({ id: 'driver', phone: null, email: null, roles: [] }));
  const first = open();
  answer({ code: 'K7Q2' });
  dispatch(connectionChanged(false));
  dispatch(connectionChanged(true));
  expect(first.result.current).toMatchObject({ fresh: false, data: { code: 'K7Q2' } });
  first.unmount();

  dispatch(connectionChanged(false));
  const { result } = open();
  expect(result.current).toMatchObject({ stale: true, data: { code: 'K7Q2' } });
  dispatch(signedOut());
  expect(result.current).toMatchObject({ error: { code: 'offline' }, data: undefined });
});

test('a long list keeps its rows while it grows, and stops at its end', () => {
  const { result } = renderHook(() => useLivePages({ path: 'purchases', limit: 2 }), { wrapper });
  answer([1, 2]);
  act(() => result.current.loadMore());
  act(() => result.current.loadMore());
  expect(mockWatching.target.limit).toBe(4);
  expect(result.current).toMatchObject({ data: [1, 2], loadingMore: true });
  answer([1, 2, 3]);
  expect(result.current).toMatchObject({ data: [1, 2, 3], loadingMore: false, hasMore: false });
});

test("a countdown runs on the server's clock, and reports its end once there is a connection", () => {
  const onEnd = jest.fn();
  const dueAt = Date.now() + 70_000;
  const { result } = renderHook(() => useCountdown(dueAt, () => onEnd()), { wrapper });
  dispatch(clockCompared(60_000));
  expect(result.current).toBe(10_000);

  dispatch(connectionChanged(false));
  act(() => jest.advanceTimersByTime(11_000));
  expect([result.current, onEnd.mock.calls.length]).toEqual([0, 0]);
  dispatch(connectionChanged(true));
  // The reply to `onEnd` can set the clock back to just before the deadline.
  dispatch(clockCompared(58_000));
  act(() => jest.advanceTimersByTime(5000));
  expect(onEnd).toHaveBeenCalledTimes(1);
});

test('a double tap runs a task once, and both taps hear its refusal', async () => {
  const work = jest.fn().mockRejectedValue(new Refusal('charger_busy'));
  const { result } = renderHook(() => useTask(work));
  const refused = { error: { code: 'charger_busy', values: {} } };
  await act(async () => {
    const taps = [result.current.run({ paise: 200 }), result.current.run({ paise: 200 })];
    expect(await Promise.all(taps)).toEqual([refused, refused]);
  });
  expect(work).toHaveBeenCalledTimes(1);
  expect(result.current).toMatchObject({ busy: false, ...refused });
});
