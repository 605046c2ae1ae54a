import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';

import type { User } from '../domain/models';
import { i18n } from '../i18n/i18n';
import type { TokenStorage } from '../platform/tokenStorage/TokenStorage';
import { unwrapResponse, type ApiClient } from '../services/api/apiClient';
import { attemptWrite, type KeyValueStorage } from '../services/storage';
import { readStoredUser, removeStoredUser, writeStoredUser } from '../services/storedUser';

export interface SessionState {
  status: 'restoring' | 'signedOut' | 'signedIn';
  user: User | null;
  /** Set when the server ended the session. That user's unsent edits wait for their sign-in. */
  expiredEmail: string | null;
}

/** The actions that call the API reject with an ApiError. */
export interface SessionActions {
  requestCode(email: string, locale?: string): Promise<void>;
  signIn(email: string, code: string): Promise<void>;
  /** Works offline, and discards unsent edits. */
  signOut(): Promise<void>;
  updateUser(changes: Partial<Pick<User, 'displayName' | 'locale'>>): Promise<void>;
  deleteAccount(): Promise<void>;
}

/** What the rest of the app does as a session begins and ends. */
export interface SessionLifecycle {
  openUserData(user: User, token: string): Promise<void>;
  closeUserData(): Promise<void>;
  /** Removes from the device what any user but `keptUserId` left on it. */
  eraseUserData(keptUserId?: string): Promise<void>;
}

export interface Session {
  store: StoreApi<SessionState>;
  actions: SessionActions;
  getToken(): string | null;
  restore(): Promise<void>;
  /** Ends the session after a 401 and keeps the user's data. */
  expire(): Promise<void>;
}

interface SessionOptions {
  api: ApiClient;
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
  lifecycle: SessionLifecycle;
}

export function createSession({ api, storage, tokenStorage, lifecycle }: SessionOptions): Session {
  const store = createStore<SessionState>(() => ({
    status: 'restoring',
    user: null,
    expiredEmail: null,
  }));
  const transitionMutex = new Mutex();
  let currentToken: string | null = null;

  async function beginSession(user: User, token: string): Promise<void> {
    currentToken = token;
    await lifecycle.openUserData(user, token);
    store.setState({ status: 'signedIn', user, expiredEmail: null });
  }

  async function endSession(expiredEmail: string | null): Promise<void> {
    currentToken = null;
    await tokenStorage.deleteToken();
    if (expiredEmail === null) await removeStoredUser(storage);
    store.setState({ status: 'signedOut', user: null, expiredEmail });
    await lifecycle.closeUserData();
    if (expiredEmail === null) await lifecycle.eraseUserData();
  }

  async function restoreSession(): Promise<void> {
    if (store.getState().status === 'signedIn') return;
    const [user, token] = await Promise.all([
      readStoredUser(storage),
      // The keychain is unreadable before the first unlock, and after the credentials are reset.
      tokenStorage.readToken().catch(() => null),
    ]);
    if (user && token) await beginSession(user, token);
    else store.setState({ status: 'signedOut', expiredEmail: user?.email ?? null });
  }

  const actions: SessionActions = {
    async requestCode(email, locale) {
      await unwrapResponse(api.POST('/auth/code', { body: { email, locale } }));
    },

    async signIn(email, code) {
      const request = api.POST('/auth/verify', { body: { email, code, locale: i18n.language } });
      const { token, user } = await unwrapResponse(request);
      await transitionMutex.runExclusive(async () => {
        const previousUser = await readStoredUser(storage);
        if (previousUser?.id !== user.id) {
          // First, so that no interruption can pair the new token with the previous user.
          await removeStoredUser(storage);
          await lifecycle.eraseUserData(user.id);
        }
        await tokenStorage.writeToken(token);
        await attemptWrite(writeStoredUser(storage, user));
        await beginSession(user, token);
      });
    },

    async signOut() {
      // Not awaited: the user leaves even if the server cannot be told.
      unwrapResponse(api.POST('/auth/sign-out')).catch(() => undefined);
      await transitionMutex.runExclusive(() => endSession(null));
    },

    async updateUser(changes) {
      const user = await unwrapResponse(api.PATCH('/me', { body: changes }));
      await transitionMutex.runExclusive(async () => {
        if (store.getState().user?.id !== user.id) return;
        store.setState({ user });
        await attemptWrite(writeStoredUser(storage, user));
      });
    },

    async deleteAccount() {
      await unwrapResponse(api.DELETE('/me'));
      await transitionMutex.runExclusive(() => endSession(null));
    },
  };

  return {
    store,
    actions,
    getToken: () => currentToken,
    restore: () => transitionMutex.runExclusive(restoreSession),
    expire: () =>
      transitionMutex.runExclusive(async () => {
        const { user } = store.getState();
        if (user) await endSession(user.email);
      }),
  };
}
