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
    roleRevoked({ user }, { payload: revokedRole }: PayloadAction<Role>) {
      if (user) user.roles = user.roles.filter((role) => role !== revokedRole);
    },
    /** Every slice that holds personal data clears it on this action. */
    signedOut: () => initialState,
  },
});

export const { userSeen, roleRevoked, signedOut } = authSlice.actions;
