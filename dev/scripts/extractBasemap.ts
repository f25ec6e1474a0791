/**
 * Writes the browser preview's static files to dev/public: MapLibre's worker, and Chicago as one
 * GeoJSON file per layer. The seed and the simulator read their streets from the same files.
 *
 * Map data © OpenStreetMap contributors, ODbL.
 */
import { copyFileSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { VectorTile } from '@mapbox/vector-tile';
import { featureCollection } from '@turf/helpers';
import type { Feature } from 'geojson';
import Pbf from 'pbf';

const TILE_DIRECTORY = path.resolve('node_modules/@mapbox/mvt-fixtures/real-world/chicago');
const WORKER_PATH = path.resolve('node_modules/maplibre-gl/dist/maplibre-gl-worker.mjs');
const PUBLIC_DIRECTORY = path.resolve('dev/public');
const BASEMAP_DIRECTORY = path.join(PUBLIC_DIRECTORY, 'basemap');

const LAYER_NAMES = ['road', 'road_label', 'water', 'landuse', 'place_label'];
const PROPERTY_NAMES = ['name', 'class', 'type'];
const COORDINATE_DECIMALS = 6;

/** Decodes one layer of the tile in `fileName`, which has the form `ZOOM-X-Y.mvt`. */
function decodeLayer(fileName: string, layerName: string): Feature[] {
  const [zoom, x, y] = path.parse(fileName).name.split('-');
  const tile = new VectorTile(new Pbf(readFileSync(path.join(TILE_DIRECTORY, fileName))));
  const layer = tile.layers[layerName];
  if (!layer) return [];

  return Array.from({ length: layer.length }, (_, index) => {
    const feature = layer.feature(index);
    return {
      type: 'Feature',
      geometry: feature.toGeoJSON(Number(x), Number(y), Number(zoom)).geometry,
      properties: Object.fromEntries(
        PROPERTY_NAMES.map((name) => [name, feature.properties[name]]),
      ),
    };
  });
}

/** Drops the city's own label, and the duplicates that neighbouring tiles contain. */
function selectDistricts(places: Feature[]): Feature[] {
  const districts = places.filter((place) => place.properties?.type !== 'city');
  return [...new Map(districts.map((place) => [place.properties?.name, place])).values()];
}

function roundNumber(_key: string, value: unknown): unknown {
  return typeof value === 'number' ? Number(value.toFixed(COORDINATE_DECIMALS)) : value;
}

mkdirSync(BASEMAP_DIRECTORY, { recursive: true });
copyFileSync(WORKER_PATH, path.join(PUBLIC_DIRECTORY, path.basename(WORKER_PATH)));

for (const layerName of LAYER_NAMES) {
  const features = readdirSync(TILE_DIRECTORY).flatMap((fileName) =>
    // A ferry route would become the address of a vehicle on a bridge.
    decodeLayer(fileName, layerName).filter(({ properties }) => properties?.class !== 'ferry'),
  );
  const collection = featureCollection(
    layerName === 'place_label' ? selectDistricts(features) : features,
  );
  writeFileSync(
    path.join(BASEMAP_DIRECTORY, `${layerName}.geojson`),
    JSON.stringify(collection, roundNumber),
  );
}
