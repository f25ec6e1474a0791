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
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <Text weight="semibold" numberOfLines={2} style={styles.name}>
            {driver.name}
          </Text>
          {driver.vehiclePlate ? (
            <Badge icon="truck" label={driver.vehiclePlate} />
          ) : (
            <Badge tone="neutral" label={t('noVehicle')} />
          )}
        </View>
        <Text variant="label" color="textSecondary" numberOfLines={1}>
          {formatContact(driver)}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 14 },
  text: { flex: 1, gap: spacing.xxs },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  name: { flexShrink: 1 },
});
