import { act, render, screen } from '@testing-library/react-native';
import { point } from '@turf/helpers';
import { NativeModules } from 'react-native';

import { emitMapEvent, getNativeProps, renderMapbox } from '../../../../../test/renderMapbox';
import type { MapProps } from '../../map';
import { createMapboxMap } from '../createMapboxMap';

const { RNMBXModule, RNMBXCameraModule } = NativeModules;

function getLastCameraStop() {
  return RNMBXCameraModule.updateCameraStop.mock.lastCall[1];
}

function emitCameraChange(isGestureActive: boolean) {
  const event = { nativeEvent: { payload: { gestures: { isGestureActive } } } };
  act(() => getNativeProps('RNMBXMapView').onCameraChanged(event));
}

describe('configuration', () => {
  it.each([undefined, ''])('mounts no native map when the token is %p', (accessToken) => {
    const MapboxMap = createMapboxMap(accessToken);
    const props = { onStatusChange: jest.fn() } as unknown as MapProps;

    render(<MapboxMap {...props} />);

    expect(screen.toJSON()).toBeNull();
    expect(props.onStatusChange).toHaveBeenCalledWith('tokenMissing');
    expect(RNMBXModule.setTelemetryEnabled).not.toHaveBeenCalled();
  });

  it('mounts no native map until the token has been set', () => {
    RNMBXModule.setAccessToken.mockReturnValueOnce(new Promise(() => undefined));
    const MapboxMap = createMapboxMap('pk.test');

    render(<MapboxMap {...({} as MapProps)} />);

    expect(RNMBXModule.setAccessToken).toHaveBeenCalledWith('pk.test');
    expect(screen.toJSON()).toBeNull();
  });

  it('turns telemetry off', async () => {
    await renderMapbox();

    expect(RNMBXModule.setTelemetryEnabled).toHaveBeenCalledWith(false);
  });

  it('keeps the logo and the attribution above the bottom panel', async () => {
    await renderMapbox({ insets: { top: 100, bottom: 260.4 } });

    expect(getNativeProps('RNMBXMapView')).toMatchObject({
      logoEnabled: true,
      attributionEnabled: true,
      logoPosition: { bottom: 268, left: 12 },
      attributionPosition: { bottom: 268, left: 100 },
    });
  });

  it('disables every gesture on a non-interactive map', async () => {
    await renderMapbox({ isInteractive: false });

    expect(getNativeProps('RNMBXMapView')).toMatchObject({
      scrollEnabled: false,
      zoomEnabled: false,
      rotateEnabled: false,
      pitchEnabled: false,
    });
  });

  it('passes the stretch area of an image in pixels and without a scale', async () => {
    await renderMapbox({ images: { label: { asset: 1, stretchArea: [30, 33, 60, 63] } } });

    const { label } = getNativeProps('RNMBXImages').images;
    expect(label).toMatchObject({
      stretchX: [[30, 60]],
      stretchY: [[33, 63]],
      content: [30, 33, 60, 63],
    });
    expect(label).not.toHaveProperty('scale');
  });
});

describe('camera', () => {
  it('jumps to the first camera', async () => {
    await renderMapbox({ camera: { center: [-87.63, 41.88], zoom: 15, durationMs: 500 } });

    expect(getLastCameraStop()).toMatchObject({
      centerCoordinate: JSON.stringify(point([-87.63, 41.88])),
      zoom: 15,
      mode: 'None',
      duration: 0,
    });
  });

  it('animates a later camera natively', async () => {
    const { updateProps } = await renderMapbox({ camera: { center: [-87.63, 41.88] } });

    updateProps({
      camera: { center: [-87.62, 41.88], heading: 90, durationMs: 2000, isLinear: true },
    });

    expect(getLastCameraStop()).toMatchObject({ mode: 'Linear', duration: 2000, heading: 90 });
  });

  it('pads the camera by the insets', async () => {
    await renderMapbox({ camera: { center: [-87.63, 41.88] }, insets: { top: 100, bottom: 260 } });

    expect(getLastCameraStop()).toMatchObject({ paddingTop: 100, paddingBottom: 260 });
  });

  it('repeats a move when an equal camera has a new identity', async () => {
    const { updateProps } = await renderMapbox({ camera: { center: [-87.63, 41.88] } });

    updateProps({ camera: { center: [-87.63, 41.88] } });

    expect(RNMBXCameraModule.updateCameraStop).toHaveBeenCalledTimes(2);
  });

  it('stays still when other props change', async () => {
    const { updateProps } = await renderMapbox({ camera: { center: [-87.63, 41.88] } });

    updateProps({ locale: 'zh-Hans', insets: { top: 0, bottom: 0 } });

    expect(RNMBXCameraModule.updateCameraStop).toHaveBeenCalledTimes(1);
  });

  it('reports a gesture once and ignores animated moves', async () => {
    const { props } = await renderMapbox({ onGestureStart: jest.fn() });

    [false, true, true, false].forEach(emitCameraChange);

    expect(props.onGestureStart).toHaveBeenCalledTimes(1);
  });

  it('reports the viewport when the map is idle', async () => {
    const { props } = await renderMapbox({ onCameraIdle: jest.fn() });

    emitMapEvent('MapIdle', { properties: { center: [-87.63, 41.88], zoom: 13, heading: 0 } });

    expect(props.onCameraIdle).toHaveBeenCalledWith({ center: [-87.63, 41.88], zoom: 13 });
  });
});

describe('touches', () => {
  const event = { nativeEvent: { payload: JSON.stringify(point([-87.6, 41.9])) } };

  it('reports the coordinate of a press', async () => {
    const { props } = await renderMapbox({ onPress: jest.fn() });

    getNativeProps('RNMBXMapView').onPress(event);

    expect(props.onPress).toHaveBeenCalledWith([-87.6, 41.9]);
  });

  it('reports the index and the coordinate of a dragged handle', async () => {
    const { props } = await renderMapbox({
      handles: [
        [0, 0],
        [1, 1],
      ],
      onHandleDragEnd: jest.fn(),
    });

    getNativeProps('RNMBXPointAnnotation', 'handle-1').onMapboxPointAnnotationDragEnd(event);

    expect(props.onHandleDragEnd).toHaveBeenCalledWith(1, [-87.6, 41.9]);
  });
});
