import { accountSlice } from './account';
import { authSlice } from './auth';
import { cartSlice } from './cart';
import { connectionSlice } from './connection';
import { keptSlice } from './kept';
import { locationSlice } from './location';
import { mapMigrations, mapSlice } from './map';
import { persisted } from './persisted';
import { preferencesSlice } from './preferences';
import { purchasesSlice } from './purchases';
import { pushSlice } from './push';
import { tripsSlice } from './trips';
import { tripsMigrations } from './trips-migrations';

export const slices = {
  account: persisted(accountSlice),
  auth: persisted(authSlice),
  cart: persisted(cartSlice),
  connection: connectionSlice.reducer,
  kept: persisted(keptSlice),
  location: locationSlice.reducer,
  map: persisted(mapSlice, mapMigrations),
  preferences: persisted(preferencesSlice),
  purchases: persisted(purchasesSlice),
  push: persisted(pushSlice),
  trips: persisted(tripsSlice, tripsMigrations),
};
