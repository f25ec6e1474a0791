import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';

const STORAGE_KEY = 'serverClockOffsetMs';
/** Smaller differences come from latency and the one-second resolution of the `Date` header. */
const OFFSET_TOLERANCE_MS = 2_000;

let offsetMs = 0;
const offsetListeners = new Set<() => void>();

/** Returns the server's time in epoch milliseconds, even if the phone's clock is wrong. */
export function getServerTime(): number {
  return Date.now() + offsetMs;
}

/** `serverTime` is an ISO 8601 timestamp or an HTTP date that has just been received. */
export function syncServerClock(serverTime: string): void {
  const sampleMs = Date.parse(serverTime) - Date.now();
  if (Math.abs(sampleMs - offsetMs) > OFFSET_TOLERANCE_MS) {
    offsetMs = sampleMs;
    offsetListeners.forEach((listener) => listener());
    AsyncStorage.setItem(STORAGE_KEY, String(offsetMs)).catch(console.warn);
  }
}

/** Loads the last measured offset, so that position ages are right after an offline cold start. */
export async function restoreServerClock(): Promise<void> {
  offsetMs = Number(await AsyncStorage.getItem(STORAGE_KEY));
}

/** Returns `getServerTime()` and re-renders every `intervalMs`. */
export function useServerTime(intervalMs: number): number {
  const [serverTime, setServerTime] = useState(getServerTime);

  useEffect(() => {
    const updateTime = () => setServerTime(getServerTime());
    const timer = setInterval(updateTime, intervalMs);
    offsetListeners.add(updateTime);
    return () => {
      clearInterval(timer);
      offsetListeners.delete(updateTime);
    };
  }, [intervalMs]);

  return serverTime;
}
