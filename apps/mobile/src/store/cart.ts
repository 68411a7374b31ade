import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { DeliveryAddress, ShopProduct } from '@urjapath/domain/shop';
import { signedOut } from './auth';
import { purchaseSeen } from './purchases';

export interface CartLine {
  /** As last seen, so that the cart shows without a connection. */
  product: ShopProduct;
  quantity: number;
}

interface CartState {
  lines: CartLine[];
  /** As typed. It waits here for the next order too. */
  address: DeliveryAddress | null;
  /** The order that this cart became. Its lines stay until it is paid. */
  unpaidOrderId: string | null;
}

const initialState: CartState = { lines: [], address: null, unpaidOrderId: null };

export const cartSlice = createSlice({
  name: 'cart',
  initialState,
  reducers: {
    /** Zero takes the product out. */
    quantitySet(state, { payload }: PayloadAction<CartLine>) {
      const at = state.lines.findIndex(({ product }) => product.id === payload.product.id);
      state.lines[at === -1 ? state.lines.length : at] = payload;
      state.lines = state.lines.filter(({ quantity }) => quantity > 0);
    },
    addressTyped(state, { payload }: PayloadAction<DeliveryAddress>) {
      state.address = payload;
    },
    orderDecided(state, { payload }: PayloadAction<{ boughtIds: string[] }>) {
      state.lines = state.lines.filter(({ product }) => !payload.boughtIds.includes(product.id));
      state.unpaidOrderId = null;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(purchaseSeen, (state, { payload: { id, product, state: stage } }) => {
        if (product === 'goods' && stage === 'unpaid') state.unpaidOrderId = id;
      })
      .addCase(signedOut, () => initialState),
});

export const { quantitySet, addressTyped, orderDecided } = cartSlice.actions;
