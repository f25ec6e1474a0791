import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailRow, RowGroup, SectionHeader } from '../../components/ui';
import { usePhoneCall } from '../../components/usePhoneCall';
import { formatSpeed } from '../../lib/formatMeasurement';
import type { VehicleDetail } from '../vehicles/types';

export function VehicleSection({ vehicle }: { vehicle: VehicleDetail }): ReactNode {
  const { t } = useTranslation(['vehicles', 'common']);
  const navigation = useNavigation();
  const callPhone = usePhoneCall();
  const { driverName, driverPhone, geofenceId } = vehicle;

  return (
    <>
      <SectionHeader title={t('file.title')} />
      <RowGroup>
        <DetailRow label={t('file.type')} value={t(`types.${vehicle.type}`)} />
        <DetailRow label={t('file.company')} value={vehicle.companyName} />
        <DetailRow
          label={t('file.driver')}
          value={driverName ?? t('common:none')}
          {...(driverName &&
            driverPhone && {
              actionIcon: 'call',
              accessibilityLabel: t('file.callDriver', { name: driverName }),
              onPress: () => callPhone(driverPhone),
            })}
        />
        <DetailRow
          label={t('file.geofence')}
          value={vehicle.geofenceName ?? t('common:none')}
          onPress={
            vehicle.canEdit && geofenceId
              ? () => navigation.navigate('GeofenceEditor', { geofenceId })
              : undefined
          }
        />
        <DetailRow label={t('file.speedLimit')} value={formatSpeed(vehicle.speedLimitKmh)} />
        <DetailRow label={t('file.depot')} value={vehicle.depotAddress} />
      </RowGroup>
    </>
  );
}
