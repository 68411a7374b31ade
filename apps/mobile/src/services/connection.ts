import NetInfo from '@react-native-community/netinfo';
import { Refusal } from '@urjapath/domain/errors';
import type { Instant } from '@urjapath/domain/time';
import { store } from '@/store';
import { connectionChanged } from '@/store/connection';

export function followConnection(): () => void {
  // NetInfo would otherwise keep calling a Google address to test the connection.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => {
    store.dispatch(connectionChanged(isConnected !== false));
  });
}

export function requireConnection(): void {
  if (!store.getState().connection.online) throw new Refusal('offline');
}

/** The time on the server, which decides every deadline. */
export function serverNow(): Instant {
  return Date.now() + store.getState().connection.clockOffset;
}
