import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface PushRegistration {
  userId: string;
  token: string;
}

const initialState: { registration: PushRegistration | null } = { registration: null };

/** Not cleared on `signedOut`: after an offline sign-out, the token must still be unregistered. */
export const pushSlice = createSlice({
  name: 'push',
  initialState,
  reducers: {
    pushRegistrationChanged(state, { payload }: PayloadAction<PushRegistration | null>) {
      state.registration = payload;
    },
  },
});

export const { pushRegistrationChanged } = pushSlice.actions;
