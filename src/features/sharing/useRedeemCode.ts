import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/ui';
import { useApi } from '../../context/api';
import { useServices } from '../../context/services';
import { queryKeys } from '../../lib/queryKeys';
import { unwrapData } from '../../services/api/client';
import type { AccessCode } from '../codes/codeLinks';

/** `vehicleId` is the shared vehicle, or null after a driver invitation. */
export type JoinHandler = (vehicleId: string | null) => void;

export function useRedeemCode(
  onJoined: JoinHandler,
): UseMutationResult<string | null, Error, AccessCode> {
  const { t } = useTranslation('sharing');
  const api = useApi();
  const queryClient = useQueryClient();
  const { haptics } = useServices();

  async function redeemShareCode(code: string): Promise<string> {
    const { vehicleId, plate, wasAlreadyMember } = await unwrapData(
      api.POST('/share-codes/redeem', { body: { code } }),
    );
    showToast(t(wasAlreadyMember ? 'join.share.alreadyMember' : 'join.share.done', { plate }));
    void queryClient.invalidateQueries({ queryKey: queryKeys.vehicles.all });
    return vehicleId;
  }

  async function redeemDriverInvitation(code: string): Promise<null> {
    const company = await unwrapData(api.POST('/driver-invitations/redeem', { body: { code } }));
    showToast(t('join.driver.done', { company: company.name }));
    void queryClient.invalidateQueries({ queryKey: queryKeys.me });
    return null;
  }

  return useMutation({
    mutationFn: ({ kind, code }): Promise<string | null> =>
      kind === 'share' ? redeemShareCode(code) : redeemDriverInvitation(code),
    onSuccess(vehicleId) {
      haptics.playFeedback('success');
      onJoined(vehicleId);
    },
    onError: () => haptics.playFeedback('error'),
  });
}
