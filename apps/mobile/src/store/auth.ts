import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Role } from '@urjapath/domain/access';

export interface SignedInUser {
  id: string;
  phone: string | null;
  email: string | null;
  /** These only decide what is shown. The server and the rules check for themselves. */
  roles: Role[];
}

const initialState: { user: SignedInUser | null } = { user: null };

export const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    userSeen: (_state, { payload }: PayloadAction<SignedInUser>) => ({ user: payload }),
    /** Every slice that holds personal data clears it on this action. */
    signedOut: () => initialState,
  },
});

export const { userSeen, signedOut } = authSlice.actions;
