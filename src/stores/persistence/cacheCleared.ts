import { createAction } from '@reduxjs/toolkit';

/** Resets every slice that holds the organisation's data. Dispatched when the user changes. */
export const cacheCleared = createAction('persistence/cacheCleared');
