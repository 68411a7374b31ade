import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PayChoice } from '@urjapath/domain/pay-choice';
import { paymentPolicy } from '@urjapath/domain/policy';
import type { Purchase } from '@urjapath/domain/purchases';
import type { InputOf, RequestName, ResultOf } from '@urjapath/domain/requests';
import { guestAdopted } from './account';
import { signedOut } from './auth';

/** The requests that take a way to pay and answer with a purchase. */
export type BuyRequest = {
  [Name in RequestName]: [InputOf<Name>, ResultOf<Name>] extends [{ pay: PayChoice }, Purchase]
    ? Name
    : never;
}[RequestName];

export interface SavedOrder {
  name: BuyRequest;
  id: string;
  input: InputOf<BuyRequest>;
  /** By the phone's clock, since the server's is not yet known after a relaunch. */
  savedAt: number;
}

interface PurchasesState {
  /** A buying request that the server has not answered with a yes or a no. */
  unanswered: SavedOrder | null;
  /** The purchase whose Payment screen is open, to go back to after a relaunch. */
  paying: string | null;
  /** A guest cannot listen to their purchases, so the phone keeps copies. Newest first. */
  ofGuest: Purchase[];
  /** A guest's failed purchase that no screen has shown yet. Guests get no alerts. */
  unseenFailureId?: string;
}

const initialState: PurchasesState = { unanswered: null, paying: null, ofGuest: [] };

export const purchasesSlice = createSlice({
  name: 'purchases',
  initialState,
  reducers: {
    orderSaved(state, { payload }: PayloadAction<SavedOrder>) {
      state.unanswered = payload;
    },
    orderAnswered(state, { payload: id }: PayloadAction<string>) {
      if (state.unanswered?.id === id) state.unanswered = null;
    },
    paymentOpened(state, { payload: id }: PayloadAction<string>) {
      state.paying = id;
    },
    paymentLeft(state, { payload: id }: PayloadAction<string>) {
      if (state.paying === id) state.paying = null;
    },
    failureShown(state) {
      delete state.unseenFailureId;
    },
    purchaseSeen(state, { payload: purchase }: PayloadAction<Purchase>) {
      const known = state.ofGuest.find(({ id }) => id === purchase.id);
      // Replies can overtake each other, and a timeline only grows.
      if (known && known.timeline.length > purchase.timeline.length) return;
      const hasFailed = purchase.status === 'failed' || purchase.voidReason === 'sold_out';
      if (hasFailed && known?.closedAt === null) state.unseenFailureId = purchase.id;
      state.ofGuest = [purchase, ...state.ofGuest.filter((each) => each !== known)]
        .filter(({ userId }) => userId === null)
        .sort((a, b) => b.createdAt - a.createdAt)
        .slice(0, paymentPolicy.guestHistoryLength);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(guestAdopted, (state) => {
        state.ofGuest = [];
      })
      .addCase(signedOut, () => initialState),
});

export const { orderSaved, orderAnswered, paymentOpened, paymentLeft, failureShown, purchaseSeen } =
  purchasesSlice.actions;
