import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, StatisticsRow, type Statistic } from '../../components/ui';
import { formatPositionAge } from '../vehicles/positionTime';
import { getCompassPoint } from './compass';
import type { Position } from './trail';

const UNKNOWN_VALUE = '–';

interface PositionStatisticsProps {
  position: Position;
  serverTime: number;
  isLive: boolean;
}

export function PositionStatistics({
  position,
  serverTime,
  isLive,
}: PositionStatisticsProps): ReactNode {
  const { t } = useTranslation('tracking');
  const { speedKmh, heading } = position;
  const valueColor = isLive ? 'inverseText' : 'inverseTextSecondary';

  const statistics: Statistic[] = [
    {
      label: t('speedUnit'),
      value: speedKmh === null ? UNKNOWN_VALUE : String(Math.round(speedKmh)),
      valueColor,
    },
    {
      label: t('heading'),
      value: heading === null ? UNKNOWN_VALUE : t(`compassPoints.${getCompassPoint(heading)}`),
      valueColor,
      leading: heading !== null && (
        <View style={{ transform: [{ rotate: `${heading}deg` }] }}>
          <Icon name="navigation" size={16} color="inverseTextSecondary" />
        </View>
      ),
    },
    {
      label: t('lastUpdate'),
      value: formatPositionAge(position, serverTime),
      flex: 1.5,
      ...(isLive ? { dotColor: 'inverseSuccess' } : { valueColor: 'inverseWarning' }),
    },
  ];

  return <StatisticsRow statistics={statistics} isInverse />;
}
