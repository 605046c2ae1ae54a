import { useSyncExternalStore } from 'react';
import { AppState, type NativeEventSubscription } from 'react-native';

import { getDeviceDate, MINUTE_MS, type LocalDate } from '../domain/time';

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setTimeout> | undefined;
let appStateSubscription: NativeEventSubscription | undefined;

function getCurrentMinute(): number {
  return Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
}

function scheduleTick(): void {
  clearTimeout(timer);
  timer = setTimeout(emitTick, MINUTE_MS - (Date.now() % MINUTE_MS));
}

function emitTick(): void {
  scheduleTick();
  listeners.forEach((listener) => listener());
}

function subscribeToClock(listener: () => void): () => void {
  if (listeners.size === 0) {
    scheduleTick();
    // Timers are suspended in the background.
    appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') emitTick();
    });
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size > 0) return;
    clearTimeout(timer);
    appStateSubscription?.remove();
  };
}

/** Evaluates `select` every minute and on resume; re-renders only when its result changes. */
export function useClockSelector<Value extends string | number | boolean | null>(
  select: (now: number) => Value,
): Value {
  return useSyncExternalStore(subscribeToClock, () => select(getCurrentMinute()));
}

/** Returns the start of the current minute in epoch milliseconds. */
export function useNow(): number {
  return useClockSelector((now) => now);
}

let cachedDate = { minute: NaN, date: '' };

/** Every row that shows a date calls this on each render, and `getDeviceDate` formats with Intl. */
function getCachedDate(minute: number): LocalDate {
  if (minute !== cachedDate.minute) cachedDate = { minute, date: getDeviceDate(minute) };
  return cachedDate.date;
}

/** Returns the device's date; re-renders at midnight. */
export function useToday(): LocalDate {
  return useClockSelector(getCachedDate);
}
