import { createSlice } from '@reduxjs/toolkit';
import { api } from '../api/api';
import type { NotificationPrefs, User } from '../api/generatedApi';
import { cacheCleared } from '../persistence/cacheCleared';
import { signedIn } from '../session/sessionSlice';
import type { QueuedWrite } from '../writeQueue/write';
import { writeConfirmed } from '../writeQueue/writeQueueSlice';

interface AccountState {
  user: User | null;
  notificationPrefs: NotificationPrefs | null;
}

const initialState: AccountState = { user: null, notificationPrefs: null };

export function applyWriteToUser(user: User, write: QueuedWrite): User {
  return write.operation === 'updateCurrentUser' ? { ...user, ...write.args.userUpdate } : user;
}

export function applyWriteToPrefs(prefs: NotificationPrefs, write: QueuedWrite): NotificationPrefs {
  return write.operation === 'updateNotificationPrefs'
    ? { ...prefs, ...write.args.notificationPrefsUpdate }
    : prefs;
}

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(cacheCleared, () => initialState)
      .addCase(signedIn, (state, { payload: user }) => {
        state.user = user;
      })
      .addCase(writeConfirmed, (state, { payload: write }) => {
        state.user &&= applyWriteToUser(state.user, write);
        state.notificationPrefs &&= applyWriteToPrefs(state.notificationPrefs, write);
      })
      .addMatcher(api.endpoints.getCurrentUser.matchFulfilled, (state, { payload }) => {
        state.user = payload;
      })
      .addMatcher(api.endpoints.getNotificationPrefs.matchFulfilled, (state, { payload }) => {
        // The push token is a credential, which belongs in the keychain only.
        state.notificationPrefs = { ...payload, pushToken: null };
      }),
});
