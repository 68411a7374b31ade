import { act, renderHook } from '@testing-library/react-native';
import { useScanGate } from './use-scan-gate';

jest.mock('@/utils/haptics');

function openScanner() {
  const onCode = jest.fn(async () => undefined);
  const hook = renderHook((paused: boolean) => useScanGate(onCode, paused), {
    initialProps: false,
  });
  const see = (...codes: string[]) =>
    act(() => Promise.all(codes.map((code) => hook.result.current.report(code, 'camera'))));
  return { onCode, see, pause: hook.rerender };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('looks up once when the camera reports a code five times, and the next scan works', async () => {
  const { onCode, see } = openScanner();
  await see('A', 'A', 'A', 'A', 'A');
  await see('B');
  expect(onCode.mock.calls).toEqual([
    ['A', 'camera'],
    ['B', 'camera'],
  ]);
});

it('hears nothing behind a sheet, and rests the same code once the sheet closes', async () => {
  const { onCode, see, pause } = openScanner();
  await see('A');
  pause(true);
  jest.advanceTimersByTime(10_000);
  await see('A', 'B');
  pause(false);
  await see('A');
  expect(onCode).toHaveBeenCalledTimes(1);

  jest.advanceTimersByTime(2000);
  await see('A');
  expect(onCode).toHaveBeenCalledTimes(2);
});
