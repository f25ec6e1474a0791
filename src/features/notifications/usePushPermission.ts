import { useQuery } from '@tanstack/react-query';

import { useServices } from '../../context/services';
import { queryKeys } from '../../lib/queryKeys';
import type { PermissionState } from '../../services/device/permission';

interface PushPermissionControl {
  /** Undefined until the first check completes. */
  permission: PermissionState | undefined;
  /** Shows the system prompt, or opens the system settings if the prompt is blocked. */
  requestPermission: () => Promise<void>;
}

/** A query, so that token registration sees a permission that was granted on any screen. */
export function usePushPermission(): PushPermissionControl {
  const { pushGateway, urlOpener } = useServices();
  const { data: permission, refetch } = useQuery({
    queryKey: queryKeys.pushPermission,
    queryFn: () => pushGateway.getPermission(),
    refetchOnWindowFocus: 'always',
  });

  async function requestPermission(): Promise<void> {
    if (permission === 'blocked') return urlOpener.openSettings();
    await pushGateway.requestPermission();
    await refetch();
  }

  return { permission, requestPermission };
}
