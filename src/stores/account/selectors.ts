import { createPendingSelector } from '../writeQueue/selectors';
import { applyWriteToPrefs, applyWriteToUser } from './accountSlice';

export const selectCurrentUser = createPendingSelector(
  (state) => state.account.user,
  applyWriteToUser,
);

export const selectNotificationPrefs = createPendingSelector(
  (state) => state.account.notificationPrefs,
  applyWriteToPrefs,
);
