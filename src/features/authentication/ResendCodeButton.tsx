import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, showErrorToast, showToast } from '../../components/ui';
import { formatDuration } from '../../lib/formatTime';
import { useServerTime } from '../../lib/serverClock';
import { useSessionRequests } from './useSessionRequests';

const RESEND_DELAY_SECONDS = 30;

/** Waits between requests, because a new code invalidates one that may still be in transit. */
export function ResendCodeButton({ identifier }: { identifier: string }): ReactNode {
  const { t } = useTranslation('authentication', { keyPrefix: 'passwordReset' });
  const { requestResetCode } = useSessionRequests();
  const now = useServerTime(1000);
  const [requestedAt, setRequestedAt] = useState(now);
  const remainingSeconds = RESEND_DELAY_SECONDS - Math.round((now - requestedAt) / 1000);
  const { mutate, isPending } = useMutation({
    mutationFn: requestResetCode,
    onSuccess() {
      setRequestedAt(now);
      showToast(t('resent'));
    },
    onError: showErrorToast,
  });

  return (
    <Button
      variant="text"
      isCompact
      label={
        remainingSeconds > 0
          ? t('resendCountdown', { duration: formatDuration(remainingSeconds) })
          : t('resend')
      }
      isDisabled={remainingSeconds > 0}
      isPending={isPending}
      onPress={() => mutate(identifier)}
    />
  );
}
