export const REQUEST_TIMEOUT_MS = 15_000;

/** How often the screen in front refreshes its data. */
export const SCREEN_POLL_INTERVAL_MS = 30_000;
/** How often the data of the other screens is refreshed, so that they open offline. */
export const CACHE_POLL_INTERVAL_MS = 5 * 60_000;
/** How often the app checks for the server while offline, or for a new motor's first reading. */
export const FAST_POLL_INTERVAL_MS = 5_000;
