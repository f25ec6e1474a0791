import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Card, Icon, Text } from '../../components/ui';
import { createStyles, spacing } from '../../theme';
import { useOpenVehicle } from '../vehicles/useOpenVehicle';

const ACTIONS = [
  { route: 'Tracking', icon: 'locate', labelKey: 'file.track' },
  { route: 'Playback', icon: 'play-circle-outline', labelKey: 'file.playback' },
  { route: 'Share', icon: 'qr-code-outline', labelKey: 'file.share' },
  { route: 'Alarms', icon: 'notifications-outline', labelKey: 'file.alarms' },
] as const;

/** Fits the longest label at the default text size. */
const MIN_ACTION_WIDTH = 60;

interface VehicleActionsProps {
  vehicleId: string;
  canShare: boolean;
}

export function VehicleActions({ vehicleId, canShare }: VehicleActionsProps): ReactNode {
  const { t } = useTranslation('vehicles');
  const styles = useStyles();
  const openVehicle = useOpenVehicle();
  const flexBasis = MIN_ACTION_WIDTH * useWindowDimensions().fontScale;
  const actions = ACTIONS.filter(({ route }) => canShare || route !== 'Share');

  return (
    <View style={styles.actions}>
      {actions.map(({ route, icon, labelKey }) => {
        const isPrimary = route === 'Tracking';
        return (
          <Card
            key={route}
            aria-label={t(labelKey)}
            onPress={() => openVehicle(route, vehicleId)}
            style={[styles.action, { flexBasis }, isPrimary && styles.primaryAction]}
          >
            <Icon name={icon} size={24} color={isPrimary ? 'onPrimary' : 'primary'} />
            <Text variant="caption" weight="medium" color={isPrimary ? 'onPrimary' : 'text'}>
              {t(labelKey)}
            </Text>
          </Card>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 0,
    paddingVertical: 14,
  },
  primaryAction: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
