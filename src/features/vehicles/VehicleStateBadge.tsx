import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Badge } from '../../components/ui';
import { useConnectivity } from '../../context/connectivity';
import { formatSpeed } from '../../lib/formatMeasurement';
import type { VehicleSummary } from './types';
import { stateAppearances } from './vehicleAppearance';

interface VehicleStateBadgeProps {
  vehicle: Pick<VehicleSummary, 'state' | 'activeAlarmTypes' | 'position'>;
  /** False shows the state's name instead of the speed or the alarm type. */
  isDetailed?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function VehicleStateBadge(props: VehicleStateBadgeProps): ReactNode {
  const { vehicle, isDetailed = true, style } = props;
  const { t } = useTranslation(['vehicles', 'alarms']);
  const { isOnline } = useConnectivity();
  const { icon, tone } = stateAppearances[vehicle.state];
  const alarmType = vehicle.activeAlarmTypes.find((type) => type !== 'offline');
  // A cached speed would read as the current one.
  const speedKmh = isOnline && vehicle.state === 'moving' ? vehicle.position?.speedKmh : null;

  function buildLabel(): string {
    if (isDetailed && alarmType) return t(`alarms:types.${alarmType}`);
    if (isDetailed && speedKmh) return formatSpeed(speedKmh);
    return t(`states.${vehicle.state}`);
  }

  return <Badge icon={icon} tone={tone} label={buildLabel()} style={style} />;
}
