import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup, SectionHeader } from '../../components/ui';
import { useDrivers } from '../drivers/queries';
import { useGeofences } from '../geofences/queries';

/** An administrator's links to the company's drivers and geofences. */
export function CompanySection({ companyName }: { companyName: string }): ReactNode {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const driverCount = useDrivers().data?.length;
  const geofenceCount = useGeofences().data?.length;

  return (
    <>
      <SectionHeader title={companyName} />
      <RowGroup>
        <Row
          icon="people-outline"
          title={t('drivers')}
          value={driverCount?.toString()}
          onPress={() => navigation.navigate('Drivers')}
        />
        <Row
          icon="scan-outline"
          title={t('geofences')}
          value={geofenceCount?.toString()}
          onPress={() => navigation.navigate('Geofences')}
        />
      </RowGroup>
    </>
  );
}
