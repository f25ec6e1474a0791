import { useQueryClient } from '@tanstack/react-query';

import { useApi } from '../../context/api';
import { useAuthentication, useCurrentUser } from '../../context/authentication';
import { queryKeys } from '../../lib/queryKeys';
import { unwrapData } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';
import { deleteStoredCall } from '../sos/callStorage';

interface AccountRequests {
  updateProfile: (changes: Schemas['ProfileUpdate']) => Promise<void>;
  changePassword: (passwords: Schemas['PasswordChange']) => Promise<void>;
  deleteAccount: (confirmation: Schemas['AccountDeletion']) => Promise<void>;
}

export function useAccountRequests(): AccountRequests {
  const api = useApi();
  const queryClient = useQueryClient();
  const { token, endSession } = useAuthentication();
  const { id: userId } = useCurrentUser();

  return {
    async updateProfile(body) {
      const user = await unwrapData(api.PATCH('/me', { body }));
      queryClient.setQueryData(queryKeys.me, user);
    },
    async changePassword(body) {
      await api.PUT('/me/password', { body });
    },
    async deleteAccount(body) {
      await api.DELETE('/me', { body });
      if (token) endSession(token);
      await deleteStoredCall(userId);
    },
  };
}
