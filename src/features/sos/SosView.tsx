import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/ui';
import { useServerTime } from '../../lib/serverClock';
import { HoldView } from './HoldView';
import { useLatestCall } from './queries';
import { QueuedCallView } from './QueuedCallView';
import { SentCallView } from './SentCallView';
import { useSosQueue } from './SosQueueContext';
import type { SosCall } from './types';

/** After this time, a resolved call no longer covers the SOS button. */
const RESOLVED_DISPLAY_DURATION_MS = 10 * 60_000;
/** A call that nobody resolved must not be mistaken for the response to a new emergency. */
const OPEN_DISPLAY_DURATION_MS = 60 * 60_000;

function isCallCurrent({ createdAt, resolvedAt }: SosCall, now: number): boolean {
  return resolvedAt
    ? now - Date.parse(resolvedAt) < RESOLVED_DISPLAY_DURATION_MS
    : now - Date.parse(createdAt) < OPEN_DISPLAY_DURATION_MS;
}

/** Shows the queued call, or else the current call on the server, or else the SOS button. */
export function SosView(): ReactNode {
  const { t } = useTranslation('sos');
  const { queuedCall } = useSosQueue();
  const { data: call } = useLatestCall();
  const now = useServerTime(60_000);
  const [dismissedCallId, setDismissedCallId] = useState<string>();
  const [isReopened, setIsReopened] = useState(false);

  useFocusEffect(useCallback(() => () => setIsReopened(false), []));

  function dismissCall(): void {
    setDismissedCallId(call?.id);
    setIsReopened(false);
  }

  if (queuedCall === undefined) return null;
  if (queuedCall) return <QueuedCallView call={queuedCall} />;
  if (call && (isReopened || (isCallCurrent(call, now) && call.id !== dismissedCallId))) {
    return <SentCallView call={call} onDismiss={dismissCall} />;
  }

  return (
    <HoldView>
      {call && call.state !== 'resolved' && (
        <Banner
          icon="help-buoy-outline"
          tone="primary"
          title={t('openCall.title')}
          action={{ label: t('openCall.action'), onPress: () => setIsReopened(true) }}
        />
      )}
    </HoldView>
  );
}
