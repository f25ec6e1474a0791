import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SubmitButton } from '../../components/SubmitButton';
import { Button, EmptyState } from '../../components/ui';
import { useCurrentUser } from '../../context/authentication';

/** The empty state of the fleet, with the next step for the user's role. */
export function NoVehicles(): ReactNode {
  const { t } = useTranslation('vehicles');
  const navigation = useNavigation();
  const { role } = useCurrentUser();

  return (
    <EmptyState icon="dump-truck" title={t('empty.title')} message={t(`empty.${role}`)}>
      {role === 'officer' && (
        <Button
          icon="search"
          label={t('findVehicle')}
          onPress={() =>
            navigation.navigate('Tabs', {
              screen: 'PlateSearch',
              params: { shouldFocusSearch: true },
            })
          }
        />
      )}
      {role === 'admin' ? (
        <SubmitButton
          icon="add"
          label={t('addVehicle')}
          onPress={() => navigation.navigate('VehicleForm')}
        />
      ) : (
        <Button
          variant={role === 'family' ? 'primary' : 'secondary'}
          icon="scan"
          label={t('scanShareCode')}
          onPress={() => navigation.navigate('Join', { kind: 'share' })}
        />
      )}
      {role === 'family' && (
        <Button
          variant="text"
          label={t('joinAsDriver')}
          onPress={() => navigation.navigate('Join', { kind: 'driver' })}
        />
      )}
    </EmptyState>
  );
}
