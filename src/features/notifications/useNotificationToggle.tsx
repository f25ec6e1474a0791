import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import { showErrorToast } from '../../components/ui';
import { useCurrentUser } from '../../context/authentication';
import { useServices } from '../../context/services';
import { usePermission } from '../../context/usePermission';
import { useAccountRequests } from '../account/useAccountRequests';
import { PermissionSheet } from './PermissionSheet';

interface NotificationToggle {
  /** The account's setting, which covers both pushes and in-app banners. */
  isEnabled: boolean;
  toggleNotifications: () => void;
  /** True if the phone does not allow this app to show notifications. */
  isPermissionMissing: boolean;
  showPermissionSheet: () => void;
  /** The permission's explanation, to render anywhere in the screen. */
  permissionSheet: ReactNode;
}

export function useNotificationToggle(): NotificationToggle {
  const user = useCurrentUser();
  const { updateProfile } = useAccountRequests();
  const { permission } = usePermission(useServices().pushGateway);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const mutation = useMutation({
    scope: { id: 'pushEnabled' },
    mutationFn: (pushEnabled: boolean) => updateProfile({ pushEnabled }),
    onError: showErrorToast,
  });
  const isEnabled = mutation.isPending ? mutation.variables : user.pushEnabled;
  const isPermissionMissing = permission !== undefined && permission !== 'granted';

  return {
    isEnabled,
    toggleNotifications() {
      mutation.mutate(!isEnabled);
      if (!isEnabled && isPermissionMissing) setIsSheetVisible(true);
    },
    isPermissionMissing,
    showPermissionSheet: () => setIsSheetVisible(true),
    permissionSheet: isSheetVisible && <PermissionSheet onClose={() => setIsSheetVisible(false)} />,
  };
}
