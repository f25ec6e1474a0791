import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { MapView } from '@rnmapbox/maps';
import { NativeModules, View } from 'react-native';

import type { MapProps } from '../src/services/device/map';
import { createMapboxMap } from '../src/services/device/mapbox/createMapboxMap';
import { ThemeProvider } from '../src/theme';

// Both platforms export these two events, but the library's Jest set-up omits them.
Object.assign(NativeModules.RNMBXModule.EventTypes, {
  CameraChanged: 'CameraChanged',
  MapLoadingError: 'MapLoadingError',
});

/** Renders the real @rnmapbox/maps components, down to their native views. */
export async function renderMapbox(overrides: Partial<MapProps> = {}) {
  // The test renderer gives native views no tag, and the library sends no command without one.
  jest.spyOn(jest.requireActual('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => 1);

  const MapboxMap = createMapboxMap('pk.test');
  const props: MapProps = {
    sources: [],
    insets: { top: 0, bottom: 0 },
    images: {},
    isInteractive: true,
    locale: 'en',
    onClusterPress: jest.fn(),
    onStatusChange: jest.fn(),
    ...overrides,
  };
  render(<MapboxMap {...props} />, { wrapper: ThemeProvider });
  await act(async () => undefined);
  const frame = screen.UNSAFE_getByType(MapView).findByType(View);
  fireEvent(frame, 'layout', { nativeEvent: { layout: { width: 390, height: 844 } } });

  const updateProps = (changes: Partial<MapProps>) =>
    screen.rerender(<MapboxMap {...props} {...changes} />);
  return { props, updateProps };
}

/** Returns the props that reach the native view `viewName`, such as `RNMBXShapeSource`. */
export function getNativeProps(viewName: string, id?: string) {
  return screen.UNSAFE_root.find((node) => node.type === viewName && (!id || node.props.id === id))
    .props;
}

export function emitMapEvent(type: string, payload: object = {}) {
  act(() => getNativeProps('RNMBXMapView').onMapChange({ nativeEvent: { type, payload } }));
}
