import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '../../components/ui';
import type { VehicleSummary } from './types';
import { describeLocation } from './vehicleAppearance';

/** A line with the vehicle's address. `children` appear at its trailing edge. */
export function VehicleAddress({
  vehicle,
  children,
}: PropsWithChildren<{ vehicle: VehicleSummary }>): ReactNode {
  return (
    <View style={styles.line}>
      <Icon name="location-outline" size={16} color="textSecondary" />
      <Text variant="label" color="textSecondary" numberOfLines={2} style={styles.address}>
        {describeLocation(vehicle)}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  address: { flex: 1 },
});
