import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';

import { type Session, SessionStore, type User } from '../services/SessionStore';
import { useIsAppActive } from './appState';
import { useConnectivity, useConnectivityControl } from './connectivity';
import { useServices } from './services';
import { useRequiredContext } from './useRequiredContext';

interface Authentication {
  token: string | null;
  user: User | null;
  startSession: (session: Session) => Promise<void>;
  /** Replaces the stored copy of the signed-in user. */
  updateUser: (user: User) => void;
  /** Signs out at once. Without a connection, the server revokes the token later. */
  signOut: () => Promise<void>;
  /** Signs out on this device only, and only if `token` is still the current token. */
  endSession: (token: string) => void;
  /** Like `endSession`, but also calls `onSessionExpired`. */
  handleRejectedToken: (token: string) => void;
}

export interface AuthenticationProviderProps extends PropsWithChildren {
  /** Called when the server, not the user, ends the session. */
  onSessionExpired?: () => void;
}

const AuthenticationContext = createContext<Authentication | null>(null);

/** Renders its children after it has loaded the stored session, which needs no connection. */
export function AuthenticationProvider(props: AuthenticationProviderProps): ReactElement | null {
  const { onSessionExpired, children } = props;
  const { pushGateway, settings, tokenStore } = useServices();
  const { isOnline } = useConnectivity();
  const { monitor } = useConnectivityControl();
  const isAppActive = useIsAppActive();
  const [store] = useState(() => new SessionStore(tokenStore, settings.apiUrl, monitor));
  const [session, setSession] = useState<Session | null>();
  // Responses can arrive after their session has ended; they must not end the next one.
  const currentTokenRef = useRef<string | null>(null);
  const token = session?.token ?? null;
  const user = session?.user ?? null;

  const replaceSession = useCallback((nextSession: Session | null) => {
    currentTokenRef.current = nextSession?.token ?? null;
    setSession(nextSession);
  }, []);

  useEffect(() => {
    // Android cannot decrypt the token after its keystore is reset; the user then signs in again.
    store.loadSession().then(replaceSession, () => replaceSession(null));
  }, [replaceSession, store]);

  useEffect(() => {
    if (isOnline && isAppActive) store.revokeQueuedTokens().catch(console.warn);
  }, [isAppActive, isOnline, store]);

  const startSession = useCallback(
    async (nextSession: Session) => {
      await store.saveSession(nextSession);
      replaceSession(nextSession);
    },
    [replaceSession, store],
  );

  const updateUser = useCallback(
    (nextUser: User) => {
      setSession((current) => current && { ...current, user: nextUser });
      store.saveUser(nextUser).catch(console.warn);
    },
    [store],
  );

  const endSession = useCallback(
    (endedToken: string) => {
      if (endedToken !== currentTokenRef.current) return;
      replaceSession(null);
      store.deleteSession().catch(console.warn);
      pushGateway.unregister().catch(console.warn);
    },
    [pushGateway, replaceSession, store],
  );

  const signOut = useCallback(async () => {
    if (!token) return;
    await store.queueRevocation(token);
    endSession(token);
    store.revokeQueuedTokens().catch(console.warn);
  }, [endSession, store, token]);

  const handleRejectedToken = useCallback(
    (rejectedToken: string) => {
      if (rejectedToken === currentTokenRef.current) onSessionExpired?.();
      endSession(rejectedToken);
    },
    [endSession, onSessionExpired],
  );

  const authentication = useMemo(
    () => ({ token, user, startSession, updateUser, signOut, endSession, handleRejectedToken }),
    [token, user, startSession, updateUser, signOut, endSession, handleRejectedToken],
  );

  if (session === undefined) return null;
  return <AuthenticationContext value={authentication}>{children}</AuthenticationContext>;
}

export function useAuthentication(): Authentication {
  return useRequiredContext(AuthenticationContext, 'AuthenticationProvider');
}

/** For components that are mounted only while a user is signed in. */
export function useCurrentUser(): User {
  const { user } = useAuthentication();
  if (!user) throw new Error('useCurrentUser requires a signed-in user, but user=null');
  return user;
}
