import { StackActions, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SubmitButton } from '../../components/SubmitButton';
import { ConfirmationSheet, showToast } from '../../components/ui';
import { useCurrentUser } from '../../context/authentication';
import type { VehicleSummary } from '../vehicles/types';
import { clearVehicles } from '../vehicles/vehicleCache';
import { useDeleteMember } from './queries';

export function LeaveShareButton({ vehicle }: { vehicle: VehicleSummary }): ReactNode {
  const { t } = useTranslation('sharing');
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const user = useCurrentUser();
  const [isConfirming, setIsConfirming] = useState(false);
  const { id: vehicleId, plate } = vehicle;

  const deletion = useDeleteMember(vehicleId, () => {
    navigation.dispatch(StackActions.popToTop());
    clearVehicles(queryClient, [vehicleId]);
    showToast(t('leave.done', { plate }));
  });

  function closeSheet(): void {
    setIsConfirming(false);
    deletion.reset();
  }

  return (
    <>
      <SubmitButton
        variant="dangerOutlined"
        icon="exit-outline"
        label={t('leave.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        isVisible={isConfirming}
        isDestructive
        title={t('leave.title', { plate })}
        message={t('leave.message')}
        confirmLabel={t('leave.confirm')}
        isPending={deletion.isPending}
        error={deletion.error}
        onConfirm={() => deletion.mutate(user.id)}
        onClose={closeSheet}
      />
    </>
  );
}
