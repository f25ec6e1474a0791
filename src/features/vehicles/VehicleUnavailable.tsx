import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '../../components/ui';

/** Replaces the content of a screen about a vehicle that the user can no longer see. */
export function VehicleUnavailable(): ReactNode {
  const { t } = useTranslation('vehicles');
  const navigation = useNavigation();

  return (
    <EmptyState
      icon="eye-off-outline"
      tone="neutral"
      title={t('unavailable.title')}
      message={t('unavailable.message')}
    >
      <Button
        label={t('unavailable.action')}
        onPress={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Home' }))}
      />
    </EmptyState>
  );
}
