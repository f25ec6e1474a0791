import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useCurrentUser } from '../../context/authentication';
import { useConnectivity } from '../../context/connectivity';
import { useLanguage, type Language } from '../../i18n';
import { useAccountRequests } from './useAccountRequests';

/** Sends the app's language to the server, which uses it for pushes, messages and calls. */
export function useLanguageSync(): void {
  const user = useCurrentUser();
  const { language } = useLanguage();
  const { isOnline } = useConnectivity();
  const { updateProfile } = useAccountRequests();
  // The scope sends quick successive changes in order.
  const { mutate, isPending } = useMutation({
    scope: { id: 'language' },
    mutationFn: updateProfile,
  });

  // A change of `user.language` must not trigger this: two devices with different languages would
  // overwrite each other's value without end.
  const saveLanguage = useEffectEvent((appLanguage: Language) => {
    if (isPending || user.language !== appLanguage) mutate({ language: appLanguage });
  });

  useEffect(() => {
    if (isOnline) saveLanguage(language);
  }, [isOnline, language]);
}
