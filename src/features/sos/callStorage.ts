import AsyncStorage from '@react-native-async-storage/async-storage';

import type { QueuedCall } from './types';

// No function here rejects: a storage failure, such as a full disk, must not prevent a call.

const KEY_PREFIX = 'sosQueue.';

export async function loadCall(userId: string): Promise<QueuedCall | null> {
  try {
    return JSON.parse((await AsyncStorage.getItem(KEY_PREFIX + userId)) ?? 'null');
  } catch (error) {
    console.warn(error);
    return null;
  }
}

/** Returns the calls of every user of this device. */
export async function loadAllCalls(): Promise<QueuedCall[]> {
  const keys = (await AsyncStorage.getAllKeys().catch(console.warn)) ?? [];
  const userIds = keys
    .filter((key) => key.startsWith(KEY_PREFIX))
    .map((key) => key.slice(KEY_PREFIX.length));
  const calls = await Promise.all(userIds.map(loadCall));
  return calls.filter((call) => call !== null);
}

export function storeCall(userId: string, call: QueuedCall): Promise<void> {
  return AsyncStorage.setItem(KEY_PREFIX + userId, JSON.stringify(call)).catch(console.warn);
}

export function deleteStoredCall(userId: string): Promise<void> {
  return AsyncStorage.removeItem(KEY_PREFIX + userId).catch(console.warn);
}
