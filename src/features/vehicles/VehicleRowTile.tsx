import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import type { VehicleSummary } from './types';
import { VehicleTile } from './VehicleTile';

const MIN_SCREEN_WIDTH = 330;

/** Renders nothing on a narrow screen or with large text, where the row's text needs the width. */
export function VehicleRowTile({ vehicle }: { vehicle: VehicleSummary }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= MIN_SCREEN_WIDTH && <VehicleTile vehicle={vehicle} />;
}
