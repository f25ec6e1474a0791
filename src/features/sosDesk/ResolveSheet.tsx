import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet, showToast } from '../../components/ui';
import { useServices } from '../../context/services';
import type { SosCall } from '../sos/types';
import { useCallAction } from './queries';

export function ResolveSheet({ call, onClose }: { call: SosCall; onClose: () => void }): ReactNode {
  const { t } = useTranslation('sosDesk');
  const { haptics } = useServices();
  const resolution = useCallAction('resolve');

  function reportSuccess(): void {
    onClose();
    haptics.playFeedback('success');
    showToast(t('resolution.done'));
  }

  return (
    <ConfirmationSheet
      isVisible
      title={t('resolution.title')}
      message={t('resolution.message', { name: call.driverName })}
      confirmLabel={t('resolution.confirm')}
      isPending={resolution.isPending}
      error={resolution.error}
      onConfirm={() => resolution.mutate(call.id, { onSuccess: reportSuccess })}
      onClose={onClose}
    />
  );
}
