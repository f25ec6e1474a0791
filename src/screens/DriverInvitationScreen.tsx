import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectivityBanner } from '../components/ConnectivityBanner';
import {
  ErrorBanner,
  LoadError,
  Row,
  RowGroup,
  Screen,
  ScrollContent,
  SectionHeader,
  SkeletonGroup,
} from '../components/ui';
import { CodeCardSkeleton } from '../features/codes/CodeCard';
import { InvitationCard } from '../features/drivers/InvitationCard';
import { useDriverRequests, useDrivers, type DriverInvitation } from '../features/drivers/queries';

export function DriverInvitationScreen(): ReactNode {
  const { t } = useTranslation('drivers');
  const { data: drivers } = useDrivers();
  // Unlike the mutation's data, this state keeps the current code while a new one is requested.
  const [invitation, setInvitation] = useState<DriverInvitation>();
  const {
    mutate: requestCode,
    isPending,
    error,
  } = useMutation({
    mutationFn: useDriverRequests().createInvitation,
    onSuccess: (newInvitation) => setInvitation(newInvitation),
  });

  useEffect(() => requestCode(), [requestCode]);

  if (error && !invitation) {
    return (
      <Screen title={t('invite')}>
        <LoadError error={error} onRetry={requestCode} />
      </Screen>
    );
  }

  return (
    <Screen title={t('invite')}>
      <ScrollContent>
        {error ? (
          <ErrorBanner error={error} />
        ) : (
          <ConnectivityBanner message={t('invitation.offline')} />
        )}
        {invitation ? (
          <InvitationCard
            key={invitation.code}
            {...invitation}
            drivers={drivers}
            isRenewing={isPending}
            onRenew={requestCode}
          />
        ) : (
          <SkeletonGroup>
            <CodeCardSkeleton />
          </SkeletonGroup>
        )}
        <SectionHeader title={t('invitation.stepsTitle')} />
        <RowGroup>
          <Row icon="person-add-outline" title={t('invitation.register')} />
          <Row icon="truck-outline" title={t('invitation.join')} />
          <Row icon="qr-code-outline" title={t('invitation.scan')} />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
