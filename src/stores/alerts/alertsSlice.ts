import { createSlice } from '@reduxjs/toolkit';
import { api } from '../api/api';
import type { Alert, AlertPage } from '../api/generatedApi';
import { cacheCleared } from '../persistence/cacheCleared';
import type { QueuedWrite } from '../writeQueue/write';
import { writeConfirmed } from '../writeQueue/writeQueueSlice';
import { applyWriteToAlerts } from './applyWriteToAlerts';

interface AlertsState {
  /** All fetched pages as one. Null until the first has been fetched. */
  feed: AlertPage | null;
}

const initialState: AlertsState = { feed: null };

function countUnacknowledged(alerts: Alert[]): number {
  return alerts.filter((alert) => alert.acknowledgedBy === null).length;
}

export function applyWriteToFeed(feed: AlertPage, write: QueuedWrite): AlertPage {
  const items = applyWriteToAlerts(feed.items, write);
  if (items === feed.items) return feed;
  // The server's count includes alerts on pages that have not been fetched.
  const countChange = countUnacknowledged(items) - countUnacknowledged(feed.items);
  return { ...feed, items, unacknowledgedCount: feed.unacknowledgedCount + countChange };
}

export const alertsSlice = createSlice({
  name: 'alerts',
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(cacheCleared, () => initialState)
      .addCase(writeConfirmed, (state, { payload: write }) => {
        state.feed = state.feed && applyWriteToFeed(state.feed, write);
      })
      .addMatcher(api.endpoints.listAlertPages.matchFulfilled, (state, { payload: { pages } }) => {
        const lastPage = pages.at(-1);
        if (lastPage) state.feed = { ...lastPage, items: pages.flatMap((page) => page.items) };
      }),
});
