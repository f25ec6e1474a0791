import { screen } from '@testing-library/react-native';
import type { ComponentType } from 'react';

import type { MapProps, MapSource } from '../../src/services/device/map';

/** Draws nothing. Tests read its props and call its handlers through `getMapProps`. */
export const FakeMap: ComponentType<MapProps> = () => null;

/** Returns the props of the last rendered map, which is the one on the top screen. */
export function getMapProps(): MapProps {
  return screen.UNSAFE_getAllByType(FakeMap).at(-1)!.props as MapProps;
}

export function getMapSource(sourceId: string): MapSource {
  const source = getMapProps().sources.find(({ id }) => id === sourceId);
  if (!source) throw new Error(`The map has no source with sourceId=${sourceId}`);
  return source;
}

export function getMapFeatures(sourceId: string) {
  const { data } = getMapSource(sourceId);
  return data.type === 'FeatureCollection' ? data.features : [data];
}
