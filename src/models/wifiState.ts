import type { Sensor } from '../stores/api/generatedApi';

/** `unknown`: the sensor was online, but the cache is too old to tell whether it still is. */
export type WifiState = 'online' | 'offline' | 'unknown' | 'notSetUp';

export function getWifiState(
  { online, onlineUntil }: Pick<Sensor, 'online' | 'onlineUntil'>,
  nowMs: number,
): WifiState {
  if (!online) {
    return onlineUntil === null ? 'notSetUp' : 'offline';
  }
  return onlineUntil !== null && Date.parse(onlineUntil) < nowMs ? 'unknown' : 'online';
}
