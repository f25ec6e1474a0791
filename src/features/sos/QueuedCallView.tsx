import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Card, ConfirmationSheet, Timeline } from '../../components/ui';
import { useConnectivity } from '../../context/connectivity';
import { useServerTime } from '../../lib/serverClock';
import { getQueuedCallStatus } from './callStatus';
import { useSosQueue } from './SosQueueContext';
import { StatusView } from './StatusView';
import { buildQueuedCallSteps } from './timelineSteps';
import type { QueuedCall } from './types';

export function QueuedCallView({ call }: { call: QueuedCall }): ReactNode {
  const { t } = useTranslation('sos');
  const { queue } = useSosQueue();
  const { isOnline } = useConnectivity();
  const now = useServerTime(1000);
  const [isCancelling, setIsCancelling] = useState(false);
  const status = getQueuedCallStatus(call, isOnline);
  const isDelayed = status === 'queued' || status === 'unconfirmed';
  const removeCall = () => queue.removeCall(call.request.clientRef);

  return (
    <StatusView status={status}>
      {isDelayed && <Banner icon="phone-portrait-outline" title={t('keepOpen')} />}
      <Card>
        <Timeline steps={buildQueuedCallSteps(call, now)} />
      </Card>
      {status === 'refused' ? (
        <Button variant="text" label={t('sendAnother')} onPress={removeCall} />
      ) : (
        <Button
          variant="text"
          label={t('cancellation.action')}
          onPress={() => setIsCancelling(true)}
        />
      )}
      <ConfirmationSheet
        isVisible={isCancelling}
        isDestructive
        title={t('cancellation.title')}
        message={t('cancellation.message')}
        confirmLabel={t('cancellation.confirm')}
        cancelLabel={t('cancellation.keep')}
        onConfirm={removeCall}
        onClose={() => setIsCancelling(false)}
      />
    </StatusView>
  );
}
