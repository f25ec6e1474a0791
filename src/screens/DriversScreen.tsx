import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CollectionScreen } from '../components/CollectionScreen';
import { DriverList } from '../features/drivers/DriverList';
import { useDrivers } from '../features/drivers/queries';
import type { StackScreenProps } from '../lib/routes';

export function DriversScreen({ navigation }: StackScreenProps<'Drivers'>): ReactNode {
  const { t } = useTranslation('drivers');
  const query = useDrivers();

  return (
    <CollectionScreen
      title={t('title')}
      query={query}
      emptyState={{ icon: 'people-outline', title: t('empty.title'), message: t('empty.message') }}
      addLabel={t('invite')}
      onAdd={() => navigation.navigate('DriverInvitation')}
    >
      {(drivers) => <DriverList drivers={drivers} onRefresh={query.refetch} />}
    </CollectionScreen>
  );
}
