import { useApi } from '../../context/api';
import { useAuthentication } from '../../context/authentication';
import { useLanguage } from '../../i18n';
import { unwrapData } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';

interface SessionRequests {
  signIn: (credentials: Schemas['Credentials']) => Promise<void>;
  registerAccount: (registration: Omit<Schemas['Registration'], 'language'>) => Promise<void>;
  requestResetCode: (identifier: string) => Promise<void>;
  resetPassword: (confirmation: Schemas['PasswordResetConfirmation']) => Promise<void>;
}

/** The requests of a signed-out user. Each one except `requestResetCode` starts a session. */
export function useSessionRequests(): SessionRequests {
  const api = useApi();
  const { startSession } = useAuthentication();
  const { language } = useLanguage();

  return {
    async signIn(body) {
      await startSession(await unwrapData(api.POST('/auth/login', { body })));
    },
    async registerAccount(registration) {
      const body = { ...registration, language };
      await startSession(await unwrapData(api.POST('/auth/register', { body })));
    },
    async requestResetCode(identifier) {
      await api.POST('/auth/password-reset', { body: { identifier } });
    },
    async resetPassword(body) {
      await startSession(await unwrapData(api.POST('/auth/password-reset/confirm', { body })));
    },
  };
}
