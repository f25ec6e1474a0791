import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet, Row } from '../../components/ui';
import { useAuthentication } from '../../context/authentication';
import { useHasQueuedSosCall } from '../sos/useHasQueuedSosCall';

export function SignOutRow(): ReactNode {
  const { t } = useTranslation('account', { keyPrefix: 'signOut' });
  const { signOut } = useAuthentication();
  const hasQueuedSosCall = useHasQueuedSosCall();
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate, isPending, error } = useMutation({ mutationFn: signOut });

  return (
    <>
      <Row
        icon="log-out-outline"
        tone="neutral"
        title={t('action')}
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        isVisible={isConfirming}
        isDestructive={hasQueuedSosCall}
        title={t(hasQueuedSosCall ? 'queuedSosTitle' : 'title')}
        message={t(hasQueuedSosCall ? 'queuedSosMessage' : 'message')}
        confirmLabel={t(hasQueuedSosCall ? 'queuedSosConfirm' : 'action')}
        cancelLabel={t('cancel')}
        isPending={isPending}
        error={error}
        onConfirm={mutate}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
