import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SubmitButton } from '../../components/SubmitButton';
import { Card, EmptyState } from '../../components/ui';
import { useCurrentUser } from '../../context/authentication';
import { CodeCard } from '../codes/CodeCard';
import type { Driver, DriverInvitation } from './queries';

interface InvitationCardProps extends DriverInvitation {
  /** Undefined until the company's drivers have loaded. */
  drivers: Driver[] | undefined;
  isRenewing: boolean;
  onRenew: () => void;
}

/** The drivers who have joined the company since the component mounted. */
function useNewDrivers(drivers: Driver[] | undefined): Driver[] {
  const [initialIds, setInitialIds] = useState<Set<string>>();
  if (drivers && !initialIds) setInitialIds(new Set(drivers.map(({ id }) => id)));
  return drivers && initialIds ? drivers.filter(({ id }) => !initialIds.has(id)) : [];
}

/** Shows a single-use code until a driver joins, after which it is presumed redeemed. */
export function InvitationCard(props: InvitationCardProps): ReactNode {
  const { drivers, isRenewing, onRenew } = props;
  const { t } = useTranslation(['drivers', 'codes']);
  const company = useCurrentUser().companyName ?? '';
  const names = useNewDrivers(drivers).map(({ name }) => name);

  if (names.length === 0) {
    return (
      <CodeCard {...props} kind="driver" description={t('invitation.description', { company })} />
    );
  }
  return (
    <Card isPadded={false}>
      <EmptyState
        icon="checkmark-circle"
        tone="success"
        title={t('invitation.joined', { name: names.join(', ') })}
        message={t('invitation.joinedMessage')}
      >
        <SubmitButton
          icon="refresh"
          label={t('codes:card.renew')}
          isPending={isRenewing}
          onPress={onRenew}
        />
      </EmptyState>
    </Card>
  );
}
