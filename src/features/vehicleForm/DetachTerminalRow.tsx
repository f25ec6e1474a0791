import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/ui';
import type { VehicleDetail } from '../vehicles/types';
import { DestructiveRow } from './DestructiveRow';
import { useVehicleRequests } from './useVehicleRequests';

export function DetachTerminalRow({ vehicle }: { vehicle: VehicleDetail }): ReactNode {
  const { id, plate } = vehicle;
  const { t } = useTranslation('vehicleForm', { keyPrefix: 'terminal' });
  const { updateVehicle } = useVehicleRequests();

  return (
    <DestructiveRow
      icon="unlink-outline"
      label={t('detach')}
      subtitle={t('detachHint')}
      confirmation={{ title: t('detachTitle'), message: t('detachMessage', { plate }) }}
      onConfirm={async () => {
        await updateVehicle(id, { terminalId: null });
        showToast(t('detached'));
      }}
    />
  );
}
