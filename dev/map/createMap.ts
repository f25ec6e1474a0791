import 'maplibre-gl/dist/maplibre-gl.css';

import { Asset } from 'expo-asset';
import { Map as MapLibreMap, setWorkerUrl } from 'maplibre-gl';

import type { Coordinate, MapImage } from '../../src/services/device/map';
import { MARKER_SOURCE_ID } from '../../src/services/device/mapMarkerAnimation';

const BASEMAP_CENTER: Coordinate = [-87.635, 41.888];
const IMAGE_PIXEL_RATIO = 3;

setWorkerUrl('/maplibre-gl-worker.mjs');

export function createMap(container: HTMLElement, isInteractive: boolean): MapLibreMap {
  const map = new MapLibreMap({
    container,
    // Without transitions and fades, the map draws no frames once it is still.
    style: { version: 8, sources: {}, layers: [], transition: { duration: 0 } },
    fadeDuration: 0,
    center: BASEMAP_CENTER,
    zoom: 12.4,
    interactive: isInteractive,
    attributionControl: false,
    dragRotate: false,
    touchPitch: false,
  });
  map.touchZoomRotate.disableRotation();

  // Browser tests wait for aria-busy=false. The marker's sources reload on every frame of a move.
  map.on('render', () => {
    const sourceIds = map.getLayersOrder().map((layerId) => map.getLayer(layerId)!.source);
    const isDrawn = (id: string) => id.startsWith(MARKER_SOURCE_ID) || map.isSourceLoaded(id);
    container.ariaBusy = String(sourceIds.length === 0 || !sourceIds.every(isDrawn));
  });
  return map;
}

export async function addImages(map: MapLibreMap, images: Record<string, MapImage>): Promise<void> {
  await Promise.all(
    Object.entries(images).map(async ([name, { asset, stretchArea }]) => {
      // On the web an asset's URI omits the scale suffix, which the exported file keeps.
      const uri = Asset.fromModule(asset).uri.replace(/\.png$/, `@${IMAGE_PIXEL_RATIO}x.png`);
      const { data } = await map.loadImage(uri);
      if (!map.getCanvas().isConnected) return;
      map.addImage(name, data, {
        pixelRatio: IMAGE_PIXEL_RATIO,
        content: stretchArea,
        stretchX: stretchArea && [[stretchArea[0], stretchArea[2]]],
        stretchY: stretchArea && [[stretchArea[1], stretchArea[3]]],
      });
    }),
  );
}
