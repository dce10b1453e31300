import { createPendingSelector } from '../writeQueue/selectors';
import { applyWriteToFeed } from './alertsSlice';

export const selectAlertFeed = createPendingSelector(
  (state) => state.alerts.feed,
  applyWriteToFeed,
);
