import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectivityBanner } from '../../components/ConnectivityBanner';
import { Button, Card, Timeline } from '../../components/ui';
import { useServerTime } from '../../lib/serverClock';
import { getSentCallStatus } from './callStatus';
import { StatusView } from './StatusView';
import { buildSentCallSteps } from './timelineSteps';
import type { SosCall } from './types';

interface SentCallViewProps {
  call: SosCall;
  /** Returns to the SOS button. */
  onDismiss: () => void;
}

export function SentCallView({ call, onDismiss }: SentCallViewProps): ReactNode {
  const { t } = useTranslation(['sos', 'common']);
  const now = useServerTime(1000);
  const isResolved = call.state === 'resolved';

  return (
    <StatusView status={getSentCallStatus(call, now)}>
      {!isResolved && <ConnectivityBanner message={t('offline')} />}
      <Card>
        <Timeline steps={buildSentCallSteps(call)} />
      </Card>
      <Button
        variant={isResolved ? 'primary' : 'text'}
        label={t(isResolved ? 'common:done' : 'sendAnother')}
        onPress={onDismiss}
      />
    </StatusView>
  );
}
