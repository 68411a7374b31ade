import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: {
    online: true,
    /** The server's clock less the phone's, in milliseconds. */
    clockOffset: 0,
  },
  reducers: {
    connectionChanged(state, { payload }: PayloadAction<boolean>) {
      state.online = payload;
    },
    clockCompared(state, { payload }: PayloadAction<number>) {
      state.clockOffset = payload;
    },
  },
});

export const { connectionChanged, clockCompared } = connectionSlice.actions;
