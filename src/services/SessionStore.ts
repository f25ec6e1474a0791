import AsyncStorage from '@react-native-async-storage/async-storage';

import { createApiClient } from './api/client';
import { hasErrorCode } from './api/errors';
import type { Schemas } from './api/types';
import type { ConnectivityMonitor } from './ConnectivityMonitor';
import type { TokenStore } from './device/types';
import { storageKeys } from './storageKeys';

export type Session = Schemas['SignInResult'];
export type User = Schemas['UserProfile'];

/** Keeps the session across restarts: the token in the token store, the user in app storage. */
export class SessionStore {
  constructor(
    private readonly tokenStore: TokenStore,
    private readonly apiUrl: string,
    private readonly connectivity: ConnectivityMonitor,
  ) {}

  /** The iOS keychain outlives an uninstall, so a token without a user is not a session. */
  async loadSession(): Promise<Session | null> {
    const [token, userJson] = await Promise.all([
      this.tokenStore.getItem(storageKeys.token),
      AsyncStorage.getItem(storageKeys.user),
    ]);
    return token && userJson ? { token, user: JSON.parse(userJson) } : null;
  }

  async saveSession({ token, user }: Session): Promise<void> {
    await Promise.all([this.tokenStore.setItem(storageKeys.token, token), this.saveUser(user)]);
  }

  async saveUser(user: User): Promise<void> {
    await AsyncStorage.setItem(storageKeys.user, JSON.stringify(user));
  }

  async deleteSession(): Promise<void> {
    await Promise.all([
      this.tokenStore.deleteItem(storageKeys.token),
      AsyncStorage.removeItem(storageKeys.user),
    ]);
  }

  /** Keeps `token` until `revokeQueuedTokens` has ended its session on the server. */
  async queueRevocation(token: string): Promise<void> {
    await this.saveQueuedTokens([...(await this.loadQueuedTokens()), token]);
  }

  /** A token stays queued for the next call unless the server has revoked it. */
  async revokeQueuedTokens(): Promise<void> {
    for (const token of await this.loadQueuedTokens()) {
      const api = createApiClient({ baseUrl: this.apiUrl, token, connectivity: this.connectivity });
      try {
        await api.POST('/auth/logout');
      } catch (error) {
        if (!hasErrorCode(error, 'unauthenticated')) return;
      }
      const queuedTokens = await this.loadQueuedTokens();
      await this.saveQueuedTokens(queuedTokens.filter((queuedToken) => queuedToken !== token));
    }
  }

  private async loadQueuedTokens(): Promise<string[]> {
    return JSON.parse((await this.tokenStore.getItem(storageKeys.revocationQueue)) ?? '[]');
  }

  private async saveQueuedTokens(tokens: string[]): Promise<void> {
    await this.tokenStore.setItem(storageKeys.revocationQueue, JSON.stringify(tokens));
  }
}
