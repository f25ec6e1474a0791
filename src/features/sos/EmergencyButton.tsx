import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/ui';
import { usePhoneCall } from '../../components/usePhoneCall';
import { useServices } from '../../context/services';

export function EmergencyButton({ isPrimary = false }: { isPrimary?: boolean }): ReactNode {
  const { t } = useTranslation('sos');
  const { settings } = useServices();
  const callPhone = usePhoneCall();

  return (
    <Button
      variant={isPrimary ? 'danger' : 'dangerOutlined'}
      icon="call"
      label={t('callEmergency')}
      onPress={() => callPhone(settings.emergencyNumber)}
    />
  );
}
