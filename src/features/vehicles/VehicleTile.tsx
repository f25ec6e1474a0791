import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '../../components/ui';
import { radii } from '../../theme';
import type { VehicleSummary } from './types';
import { stateAppearances, vehicleTypeIcons } from './vehicleAppearance';
import { VehiclePhoto } from './VehiclePhoto';

interface VehicleTileProps {
  vehicle: Pick<VehicleSummary, 'type' | 'state' | 'photoUrl'>;
  size?: number;
}

/** The vehicle's photo. Its type icon shows if there is no photo, and until the photo loads. */
export function VehicleTile({ vehicle, size }: VehicleTileProps): ReactNode {
  const { type, state, photoUrl } = vehicle;

  return (
    <View aria-hidden>
      <IconTile icon={vehicleTypeIcons[type]} tone={stateAppearances[state].tone} size={size} />
      {photoUrl && <VehiclePhoto photoUrl={photoUrl} style={styles.photo} />}
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { position: 'absolute', inset: 0, borderRadius: radii.control },
});
