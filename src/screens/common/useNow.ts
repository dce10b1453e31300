import { useSyncExternalStore } from 'react';
import { AppState, type NativeEventSubscription } from 'react-native';
import { MS_PER_SECOND } from '../../models/time';

const TICK_INTERVAL_MS = 15 * MS_PER_SECOND;

const listeners = new Set<() => void>();
let nowMs = Date.now();
let timer: ReturnType<typeof setInterval> | undefined;
let appStateSubscription: NativeEventSubscription | undefined;

function updateNow(): void {
  nowMs = Date.now();
  listeners.forEach((listener) => listener());
}

function subscribeToClock(listener: () => void): () => void {
  if (listeners.size === 0) {
    timer = setInterval(updateNow, TICK_INTERVAL_MS);
    // Timers are suspended in the background.
    appStateSubscription = AppState.addEventListener('change', updateNow);
  }
  listeners.add(listener);

  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) {
      clearInterval(timer);
      appStateSubscription?.remove();
    }
  };
}

function getNow(): number {
  // The timer stops without subscribers, so the first render after a pause finds a stale value.
  if (listeners.size === 0 && Math.abs(Date.now() - nowMs) >= TICK_INTERVAL_MS) nowMs = Date.now();
  return nowMs;
}

/** Returns the current time in ms from one clock that all components share. */
export function useNow(): number {
  return useSyncExternalStore(subscribeToClock, getNow);
}
