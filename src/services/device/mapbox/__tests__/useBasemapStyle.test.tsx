import { useColorScheme } from 'react-native';

import { advanceTime } from '../../../../../test/clock';
import { emitMapEvent, getNativeProps, renderMapbox } from '../../../../../test/renderMapbox';
import { STYLE_PROBE_INTERVAL_MS, STYLE_TIMEOUT_MS } from '../useBasemapStyle';

const LIGHT_STYLE_URL = 'mapbox://styles/mapbox/light-v11';
const FALLBACK_STYLE = expect.stringContaining('"type":"background"');

const getStyle = () => getNativeProps('RNMBXMapView').styleURL;

let fetchMock: jest.SpyInstance;

beforeEach(() => {
  fetchMock = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network error'));
  jest.mocked(useColorScheme).mockReturnValue('light');
});

afterEach(() => fetchMock.mockRestore());

it('uses the dark style in the dark theme', async () => {
  jest.mocked(useColorScheme).mockReturnValue('dark');

  await renderMapbox();

  expect(getStyle()).toBe('mapbox://styles/mapbox/dark-v11');
});

it('keeps a style that loads before the timeout', async () => {
  await renderMapbox();

  emitMapEvent('DidFinishLoadingStyle');
  await advanceTime(STYLE_TIMEOUT_MS);

  expect(getStyle()).toBe(LIGHT_STYLE_URL);
});

it('falls back to the inline style when the style fails', async () => {
  const { props } = await renderMapbox();

  emitMapEvent('MapLoadingError');
  emitMapEvent('DidFinishLoadingStyle');

  expect(getStyle()).toEqual(FALLBACK_STYLE);
  expect(props.onStatusChange).toHaveBeenLastCalledWith('tilesFailed');
});

it('falls back to the inline style when the style times out', async () => {
  await renderMapbox();

  await advanceTime(STYLE_TIMEOUT_MS);

  expect(getStyle()).toEqual(FALLBACK_STYLE);
});

it('keeps the loaded style when a tile fails', async () => {
  const { props } = await renderMapbox();
  emitMapEvent('DidFinishLoadingStyle');

  emitMapEvent('MapLoadingError');

  expect(getStyle()).toBe(LIGHT_STYLE_URL);
  expect(props.onStatusChange).toHaveBeenLastCalledWith('tilesFailed');
});

it('keeps the inline style while Mapbox refuses the token', async () => {
  await renderMapbox();
  emitMapEvent('MapLoadingError');
  fetchMock.mockResolvedValue(new Response(null, { status: 401 }));

  await advanceTime(STYLE_PROBE_INTERVAL_MS);

  expect(getStyle()).toEqual(FALLBACK_STYLE);
});

it('restores the style when Mapbox responds again', async () => {
  const { props } = await renderMapbox();
  emitMapEvent('MapLoadingError');
  await advanceTime(STYLE_PROBE_INTERVAL_MS);
  fetchMock.mockResolvedValue(new Response('{}'));

  await advanceTime(STYLE_PROBE_INTERVAL_MS);

  expect(getStyle()).toBe(LIGHT_STYLE_URL);
  expect(props.onStatusChange).toHaveBeenLastCalledWith('ready');
});
