import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApi } from '../../context/api';
import { useAuthentication, useCurrentUser } from '../../context/authentication';
import { queryKeys } from '../../lib/queryKeys';
import { unwrapData } from '../../services/api/client';

/** Copies the `me` query to the session, so that a new role appears without signing in again. */
export function useAccountSync(): void {
  const api = useApi();
  const user = useCurrentUser();
  const { updateUser } = useAuthentication();
  const { data: fetchedUser } = useQuery({
    queryKey: queryKeys.me,
    queryFn: ({ signal }) => unwrapData(api.GET('/me', { signal })),
    initialData: user,
  });

  useEffect(() => {
    if (fetchedUser !== user) updateUser(fetchedUser);
  }, [fetchedUser, updateUser, user]);
}
