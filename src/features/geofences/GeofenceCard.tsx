import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, IconButton, Text, Touchable } from '../../components/ui';
import { joinDetails } from '../../lib/formatText';
import { spacing } from '../../theme';
import { describePerimeter, describeUsage } from './describeGeofence';
import { GeofenceThumbnail } from './GeofenceThumbnail';
import type { Geofence } from './queries';

interface GeofenceCardProps {
  geofence: Geofence;
  onPress: () => void;
  onMenuPress: () => void;
}

export function GeofenceCard({ geofence, onPress, onMenuPress }: GeofenceCardProps): ReactNode {
  const { t } = useTranslation('geofences');

  return (
    <Card isPadded={false} style={styles.card}>
      <Touchable onPress={onPress} style={styles.summary}>
        <GeofenceThumbnail polygon={geofence.polygon} size={52} />
        <View style={styles.text}>
          <Text weight="semibold" numberOfLines={2}>
            {geofence.name}
          </Text>
          <Text variant="label" color="textSecondary">
            {joinDetails(describeUsage(geofence), describePerimeter(geofence.polygon))}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon="ellipsis-horizontal"
        color="textSecondary"
        accessibilityLabel={t('actions', { name: geofence.name })}
        onPress={onMenuPress}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingLeft: spacing.md,
  },
  text: { flex: 1, gap: spacing.xxs },
});
