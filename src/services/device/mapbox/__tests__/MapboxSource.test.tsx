import { act } from '@testing-library/react-native';
import { featureCollection, point } from '@turf/helpers';
import type { Feature } from 'geojson';
import { NativeModules, PixelRatio, Platform } from 'react-native';

import { getNativeProps, renderMapbox } from '../../../../../test/renderMapbox';
import type { MapLayer, MapSource } from '../../map';

const CLUSTER = { radius: 40, maxZoom: 15, summedProperties: ['alarmCount'] };

function buildSource(overrides: Partial<MapSource> = {}): MapSource {
  return { id: 'source', data: featureCollection([]), layers: [], ...overrides };
}

async function pressFeatures(features: Feature[]) {
  const payload = { features, coordinates: { longitude: 0, latitude: 0 } };
  const { onMapboxShapeSourcePress } = getNativeProps('RNMBXShapeSource');
  await act(async () => onMapboxShapeSourcePress({ nativeEvent: { payload } }));
}

it.each([
  ['line', 'RNMBXLineLayer'],
  ['fill', 'RNMBXFillLayer'],
  ['circle', 'RNMBXCircleLayer'],
  ['symbol', 'RNMBXSymbolLayer'],
] as const)('binds a %s layer to its source', async (type, viewName) => {
  await renderMapbox({ sources: [buildSource({ layers: [{ id: 'layer', type, style: {} }] })] });

  expect(getNativeProps(viewName, 'layer').sourceID).toBe('source');
});

it('draws a layer below the layer that it names', async () => {
  const layer: MapLayer = { id: 'plates', type: 'symbol', style: {}, belowLayerId: 'pins' };

  await renderMapbox({ sources: [buildSource({ layers: [layer] })] });

  expect(getNativeProps('RNMBXSymbolLayer').belowLayerID).toBe('pins');
});

it('changes a filter without serialising the data again', async () => {
  const data = { ...featureCollection([]), toJSON: jest.fn(() => ({})) };
  const layer: MapLayer = { id: 'played', type: 'line', style: {} };
  const filter = ['<=', ['get', 'endIndex'], 7] as const;
  const { updateProps } = await renderMapbox({
    sources: [buildSource({ data, layers: [layer], onPress: jest.fn() })],
  });

  updateProps({
    sources: [buildSource({ data, layers: [{ ...layer, filter }], onPress: jest.fn() })],
  });

  expect(getNativeProps('RNMBXLineLayer').filter).toEqual(filter);
  expect(data.toJSON).toHaveBeenCalledTimes(1);
});

it('gives features a 48-point hitbox in the unit of the platform', async () => {
  const expectedSize = Platform.OS === 'android' ? 48 * PixelRatio.get() : 48;

  await renderMapbox({ sources: [buildSource({ onPress: jest.fn() })] });

  expect(getNativeProps('RNMBXShapeSource').hitbox).toEqual({
    width: expectedSize,
    height: expectedSize,
  });
});

it('leaves presses to the map when the source has no handler', async () => {
  await renderMapbox({ sources: [buildSource()] });

  expect(getNativeProps('RNMBXShapeSource').hasPressListener).toBe(false);
});

it('reports pressed features nearest first', async () => {
  const onPress = jest.fn();
  await renderMapbox({ sources: [buildSource({ onPress })] });

  await pressFeatures([point([2, 0]), point([1, 0])]);

  expect(onPress).toHaveBeenCalledWith([point([1, 0]), point([2, 0])]);
});

it('sums the properties of clustered features', async () => {
  await renderMapbox({ sources: [buildSource({ cluster: CLUSTER })] });

  expect(getNativeProps('RNMBXShapeSource')).toMatchObject({
    cluster: 1,
    clusterRadius: 40,
    clusterMaxZoomLevel: 15,
    clusterProperties: {
      alarmCount: [
        ['+', ['accumulated'], ['get', 'alarmCount']],
        ['get', 'alarmCount'],
      ],
    },
  });
});

it('reports the expansion zoom of a pressed cluster', async () => {
  NativeModules.RNMBXShapeSourceModule.getClusterExpansionZoom.mockResolvedValue({ data: 14 });
  const { props } = await renderMapbox({ sources: [buildSource({ cluster: CLUSTER })] });

  await pressFeatures([point([1, 2], { cluster_id: 7 })]);

  expect(props.onClusterPress).toHaveBeenCalledWith({ center: [1, 2], zoom: 14 });
});
