import { millisecondsInDay } from 'date-fns/constants';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/ui';
import { getServerTime } from '../../lib/serverClock';
import { loadAllCalls } from './callStorage';
import { EmergencyButton } from './EmergencyButton';
import type { QueuedCall } from './types';

/** Ends the warning on a device where the call's user never signs in again. */
const WARNING_DURATION_MS = millisecondsInDay;

function needsWarning({ state, request }: QueuedCall): boolean {
  const ageMs = getServerTime() - Date.parse(request.triggeredAt);
  return state !== 'refused' && ageMs < WARNING_DURATION_MS;
}

/** For the sign-in screen: a session can end, by sign-out or revocation, while a call is queued. */
export function UnsentCallWarning(): ReactNode {
  const { t } = useTranslation('sos', { keyPrefix: 'signedOut' });
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    void loadAllCalls().then((calls) => setIsVisible(calls.some(needsWarning)));
  }, []);

  if (!isVisible) return null;
  return (
    <>
      <Banner tone="error" icon="warning-outline" title={t('title')} message={t('message')} />
      <EmergencyButton isPrimary />
    </>
  );
}
