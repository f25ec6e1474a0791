import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Badge, Card, Text } from '../../components/ui';
import { spacing } from '../../theme';
import { formatContact } from './formatContact';
import type { Driver } from './queries';

export function DriverCard({
  driver,
  onPress,
}: {
  driver: Driver;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation('drivers');

  return (
    <Card onPress={onPress} style={styles.card}>
      <Avatar name={driver.name} />
      <View style={styles.content}>
        <View style={styles.text}>
          <Text weight="semibold" numberOfLines={2}>
            {driver.name}
          </Text>
          <Text variant="label" color="textSecondary" numberOfLines={1}>
            {formatContact(driver)}
          </Text>
        </View>
        {driver.vehiclePlate ? (
          <Badge icon="truck" label={driver.vehiclePlate} />
        ) : (
          <Badge tone="neutral" label={t('noVehicle')} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 14 },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  text: { flexShrink: 1, gap: spacing.xxs },
});
