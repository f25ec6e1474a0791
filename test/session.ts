import AsyncStorage from '@react-native-async-storage/async-storage';

import type { User } from '../src/services/SessionStore';
import { storageKeys } from '../src/services/storageKeys';
import type { FakeServices } from './fakes/services';

export const TOKEN = 'session-token';

/** Stores a session as a previous run of the app would have. */
export async function storeSession(services: FakeServices, user: User) {
  await services.tokenStore.setItem(storageKeys.token, TOKEN);
  await AsyncStorage.setItem(storageKeys.user, JSON.stringify(user));
}
