import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { User } from '../api/generatedApi';

interface SessionState {
  /** `expired` keeps the account, so that the same user returns to the same screen. */
  status: 'signedOut' | 'signedIn' | 'expired';
  account: Pick<User, 'id' | 'email' | 'orgId'> | null;
}

const initialState: SessionState = { status: 'signedOut', account: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (_state, { payload: user }: PayloadAction<User>): SessionState => ({
      status: 'signedIn',
      account: { id: user.id, email: user.email, orgId: user.orgId },
    }),
    sessionExpired(state) {
      if (state.status === 'signedIn') state.status = 'expired';
    },
    signedOut: () => initialState,
  },
  selectors: {
    selectSessionStatus: (state) => state.status,
    selectSessionAccount: (state) => state.account,
    selectSignedInUserId: (state) =>
      state.status === 'signedIn' ? (state.account?.id ?? null) : null,
  },
});

export const { signedIn, sessionExpired, signedOut } = sessionSlice.actions;
export const { selectSessionStatus, selectSessionAccount, selectSignedInUserId } =
  sessionSlice.selectors;
