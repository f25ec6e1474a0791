import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '../../components/ui';
import { useCurrentUser } from '../../context/authentication';
import { useVehicle } from '../vehicles/queries';

interface NoAlarmsProps {
  isFiltered: boolean;
  vehicleId: string | undefined;
  onClearFilters: () => void;
}

export function NoAlarms({ isFiltered, vehicleId, onClearFilters }: NoAlarmsProps): ReactNode {
  const { t } = useTranslation('alarms');
  const navigation = useNavigation();
  const isOfficer = useCurrentUser().role === 'officer';
  const hasLimitedHistory = Boolean(useVehicle(vehicleId).data?.visibleSince);

  return isFiltered ? (
    <EmptyState
      icon="options-outline"
      tone="neutral"
      title={t('empty.filteredTitle')}
      message={t(hasLimitedHistory ? 'empty.memberMessage' : 'empty.filteredMessage')}
    >
      <Button variant="tonal" label={t('filters.clear')} onPress={onClearFilters} />
    </EmptyState>
  ) : (
    <EmptyState
      icon="shield-checkmark"
      tone="success"
      title={t('empty.title')}
      message={t(isOfficer ? 'empty.officerMessage' : 'empty.message')}
    >
      <Button
        variant="tonal"
        label={t('empty.action')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true })}
      />
    </EmptyState>
  );
}
