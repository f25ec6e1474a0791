import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, ConfirmationSheet, showToast } from '../../components/ui';
import { useDriverRequests, type Driver } from './queries';

interface RemoveDriverSheetProps {
  driver: Driver;
  onClose: () => void;
}

export function RemoveDriverSheet({ driver, onClose }: RemoveDriverSheetProps): ReactNode {
  const { id, name, vehiclePlate, shareMemberCount: count } = driver;
  const { t } = useTranslation('drivers', { keyPrefix: 'removal' });
  const { removeDriver } = useDriverRequests();
  const removal = useMutation({
    mutationFn: () => removeDriver(id),
    onSuccess() {
      onClose();
      showToast(t('done', { name }));
    },
  });

  return (
    <ConfirmationSheet
      isVisible
      isDestructive
      title={t('title', { name })}
      message={t('message')}
      confirmLabel={t('action')}
      isPending={removal.isPending}
      error={removal.error}
      onConfirm={removal.mutate}
      onClose={onClose}
    >
      {vehiclePlate && (
        <Banner
          icon="truck"
          title={t('vehicle', { plate: vehiclePlate })}
          message={count > 0 ? t('shareMembers', { count }) : undefined}
        />
      )}
    </ConfirmationSheet>
  );
}
