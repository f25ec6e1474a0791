import { act, fireEvent, screen } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { getMapProps } from '../../../../test/fakes/FakeMap';
import { renderComponent } from '../../../../test/render';
import type { MapCamera, MapMarker } from '../../../services/device/map';
import { MapCanvas } from '../MapCanvas';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

const CAMERA: MapCamera = { center: [1, 2], zoom: 12, durationMs: 500 };
const MARKER: MapMarker = {
  coordinate: [1, 2],
  heading: 0,
  durationMs: 500,
  layers: [],
  labelLayers: [],
};

function renderCanvas({ isMotionReduced = false } = {}) {
  jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);
  return renderComponent(<MapCanvas accessibilityLabel="Map" camera={CAMERA} marker={MARKER} />);
}

it('turns camera and marker animation off when motion is reduced', async () => {
  await renderCanvas({ isMotionReduced: true });

  expect(getMapProps()).toMatchObject({ camera: { durationMs: 0 }, marker: { durationMs: 0 } });
});

it('does not move back to the camera when the layout changes after a gesture', async () => {
  await renderCanvas();
  act(() => getMapProps().onGestureStart!());

  fireEvent(screen.getByLabelText('Map'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 500 } },
  });

  expect(getMapProps().camera).toBeUndefined();
});

it('zooms in on a pressed cluster', async () => {
  await renderCanvas();

  act(() => getMapProps().onClusterPress({ center: [3, 4], zoom: 14 }));

  expect(getMapProps().camera).toMatchObject({ center: [3, 4], zoom: 14.5 });
});

it.each([
  ['tilesFailed', 'Street map couldn’t load'],
  ['tokenMissing', 'Map unavailable'],
] as const)('explains the %s status', async (status, expectedText) => {
  await renderCanvas();

  act(() => getMapProps().onStatusChange(status));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
