import { configureStore } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { requestCache } from './request-cache';
import { slices } from './slices';

export const store = configureStore({
  reducer: { ...slices, [requestCache.reducerPath]: requestCache.reducer },
  middleware: (defaults) =>
    // Both checks would walk every cached station on each action.
    defaults({ serializableCheck: false, immutableCheck: false }).concat(requestCache.middleware),
});

/** `await persistor.flush()` when something must be on disk before the next step. */
export const persistor = persistStore(store);

export type RootState = ReturnType<typeof store.getState>;
