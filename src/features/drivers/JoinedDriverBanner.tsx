import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/ui';
import { useDrivers, type Driver } from './queries';

/** Names the drivers who have joined the company since this component mounted. */
export function JoinedDriverBanner(): ReactNode {
  const { data: drivers } = useDrivers();
  return drivers && <NewDrivers drivers={drivers} />;
}

function NewDrivers({ drivers }: { drivers: Driver[] }): ReactNode {
  const { t } = useTranslation('drivers', { keyPrefix: 'invitation' });
  const [initialIds] = useState(() => new Set(drivers.map(({ id }) => id)));
  const names = drivers.filter(({ id }) => !initialIds.has(id)).map(({ name }) => name);
  if (names.length === 0) return null;

  return (
    <Banner
      tone="success"
      icon="checkmark-circle"
      title={t('joined', { name: names.join(', ') })}
      message={t('joinedMessage')}
    />
  );
}
