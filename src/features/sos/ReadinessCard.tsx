import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup } from '../../components/ui';
import { vehicleTypeIcons } from '../vehicles/vehicleAppearance';
import { LocationRow } from './LocationRow';
import { useAssignedVehicle } from './queries';

/** Shows what a call will include. */
export function ReadinessCard(): ReactNode {
  const { t } = useTranslation('sos');
  const vehicle = useAssignedVehicle();

  return (
    <RowGroup>
      <LocationRow hasVehiclePosition={Boolean(vehicle?.position)} />
      {vehicle ? (
        <Row
          icon={vehicleTypeIcons[vehicle.type]}
          title={vehicle.plate}
          subtitle={t('vehicle.assigned')}
        />
      ) : (
        <Row
          icon="truck"
          tone="neutral"
          title={t(vehicle === null ? 'vehicle.none' : 'vehicle.unknown')}
          subtitle={t('vehicle.optional')}
        />
      )}
    </RowGroup>
  );
}
