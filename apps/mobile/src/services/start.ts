import { setupListeners } from '@reduxjs/toolkit/query/react';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { AppState } from 'react-native';
import { store } from '@/store';
import { followUser, refreshRoles } from './auth-state';
import { backend } from './backend';
import { send } from './requests';

/** Any reply sets the clock, and the list of providers costs the server no reads. */
function catchUp(): void {
  void Promise.allSettled([refreshRoles(), send('purchase.providers', {})]);
}

function followReconnections(): () => void {
  return setupListeners(store.dispatch, (dispatch, { onOnline }) => {
    let wasOnline = true;
    function applyConnection() {
      const { online } = store.getState().connection;
      if (online === wasOnline) return;
      wasOnline = online;
      // Left to itself, Firestore keeps retrying while offline and then waits up to a minute.
      for (const db of [backend().streamDb, backend().publicStreamDb]) {
        void (online ? enableNetwork : disableNetwork)(db);
      }
      if (!online) return;
      dispatch(onOnline());
      catchUp();
    }
    applyConnection();
    return store.subscribe(applyConnection);
  });
}

/** Follows reconnections, the signed-in user and the server's clock until told to stop. */
export function startServices(): () => void {
  const stops = [followReconnections(), followUser()];
  const foreground = AppState.addEventListener('change', (state) => {
    if (state === 'active') catchUp();
  });
  catchUp();
  return () => {
    for (const stop of stops) stop();
    foreground.remove();
  };
}
