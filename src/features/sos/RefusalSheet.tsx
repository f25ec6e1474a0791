import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet, Text } from '../../components/ui';
import { useCurrentUser } from '../../context/authentication';
import { EmergencyButton } from './EmergencyButton';
import { useSosQueue } from './SosQueueContext';

/** Reports a refused call to a user who lost the driver role, and the SOS tab, while it was queued. */
export function RefusalSheet(): ReactNode {
  const { t } = useTranslation(['sos', 'common']);
  const { role } = useCurrentUser();
  const { queue, queuedCall } = useSosQueue();
  if (role === 'driver' || queuedCall?.state !== 'refused') return null;

  const dismissCall = () => queue.removeCall(queuedCall.request.clientRef);

  return (
    <Sheet isVisible title={t('status.refused.title')} onClose={dismissCall}>
      <Text color="textSecondary">{t('status.refused.message')}</Text>
      <EmergencyButton isPrimary />
      <Button variant="secondary" label={t('common:done')} onPress={dismissCall} />
    </Sheet>
  );
}
