import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SubmitButton } from '../../components/SubmitButton';
import { Card, EmptyState, showErrorToast, showToast } from '../../components/ui';
import { CodeCard } from '../codes/CodeCard';
import { type Share, useCreateShareCode } from './queries';

interface ShareCodeSectionProps {
  vehicleId: string;
  plate: string;
  share: Share;
}

export function ShareCodeSection({ vehicleId, plate, share }: ShareCodeSectionProps): ReactNode {
  const { t } = useTranslation('sharing');
  const creation = useCreateShareCode(vehicleId);
  const { code, members, maxMemberCount } = share;

  function createCode(): void {
    creation.mutate(undefined, {
      onSuccess: () => code && showToast(t('code.replaced')),
      onError: showErrorToast,
    });
  }

  if (members.length >= maxMemberCount) {
    return (
      <Card isPadded={false}>
        <EmptyState
          icon="people"
          title={t('full.title')}
          message={t('full.message', { plate, count: maxMemberCount })}
        />
      </Card>
    );
  }

  if (!code) {
    return (
      <Card isPadded={false}>
        <EmptyState
          icon="qr-code-outline"
          title={t('noCode.title')}
          message={t('noCode.message', { plate })}
        >
          <SubmitButton
            label={t('noCode.create')}
            isPending={creation.isPending}
            onPress={createCode}
          />
        </EmptyState>
      </Card>
    );
  }

  return (
    <CodeCard
      kind="share"
      code={code.code}
      expiresAt={code.expiresAt}
      description={t('code.description', { plate })}
      isRenewing={creation.isPending}
      onRenew={createCode}
    />
  );
}
