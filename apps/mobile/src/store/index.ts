import { combineSlices, configureStore, createDynamicMiddleware } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { slices } from './slices';

// The request cache joins these two once the rest of the app has loaded.
export const rootReducer = combineSlices(slices);
export const lateMiddleware = createDynamicMiddleware();

export const store = configureStore({
  reducer: rootReducer,
  middleware: (defaults) =>
    // Both checks would walk every cached station on each action.
    defaults({ serializableCheck: false, immutableCheck: false }).concat(lateMiddleware.middleware),
});

/** `await persistor.flush()` when something must be on disk before the next step. */
export const persistor = persistStore(store);

export type RootState = ReturnType<typeof store.getState>;
