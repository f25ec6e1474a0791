import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Button, Row, RowGroup } from '../../components/ui';
import { useServices } from '../../context/services';
import { usePermission } from '../../context/usePermission';
import { vehicleTypeIcons } from '../vehicles/vehicleAppearance';
import { useAssignedVehicle } from './queries';

/** Shows what a call will include. */
export function ReadinessCard(): ReactNode {
  const { t } = useTranslation('sos');
  const vehicle = useAssignedVehicle();

  return (
    <RowGroup>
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
      <LocationRow hasVehiclePosition={Boolean(vehicle?.position)} />
    </RowGroup>
  );
}

/** The only prompt for location on this screen: a call in progress never asks. */
function LocationRow({ hasVehiclePosition }: { hasVehiclePosition: boolean }): ReactNode {
  const { t } = useTranslation('sos');
  const { location } = useServices();
  const { permission, requestPermission } = usePermission(location);
  const rowProps = { icon: 'location', title: t('location.title') } as const;

  if (permission === undefined) return <Row {...rowProps} />;
  if (permission === 'granted') {
    return (
      <Row
        {...rowProps}
        subtitle={t('location.granted')}
        trailing={<Badge tone="success" icon="checkmark" label={t('location.ready')} />}
      />
    );
  }

  const deniedKey = hasVehiclePosition ? 'location.denied' : 'location.deniedWithoutVehicle';
  return (
    <Row
      {...rowProps}
      tone="warning"
      subtitle={t(permission === 'undetermined' ? 'location.undetermined' : deniedKey)}
      trailing={
        <Button
          isCompact
          variant="tonal"
          label={t(permission === 'blocked' ? 'location.settings' : 'location.allow')}
          onPress={() => void requestPermission()}
        />
      }
    />
  );
}
