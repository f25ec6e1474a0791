import { featureCollection, lineString, point, polygon } from '@turf/helpers';
import type { Feature } from 'geojson';

import type { Coordinate, MapLayer, MapSource } from '../../services/device/map';
import type { Colors } from '../../theme';
import { pinImages, type PinImage } from './images';
import { buildDiscLayer, buildLineLayer, buildNumberLayer } from './layers';

const PIN_SCALE = 0.75;

export interface Pin {
  coordinate: Coordinate;
  image: PinImage;
  heading?: number | null;
  id?: string;
  /** Extra feature properties, for layers that the caller adds. */
  properties?: Record<string, string | number>;
}

function buildPinLayer(sourceId: string, isArrow: boolean): MapLayer {
  return {
    id: `${sourceId}-${isArrow ? 'arrows' : 'pins'}`,
    type: 'symbol',
    filter: ['==', ['get', 'isArrow'], isArrow],
    style: {
      iconImage: ['get', 'image'],
      iconSize: PIN_SCALE,
      iconPadding: 0,
      // The collision box of a rotated arrow is large enough to hide its own label.
      iconIgnorePlacement: isArrow,
      iconAllowOverlap: true,
      ...(isArrow && { iconRotate: ['get', 'heading'], iconRotationAlignment: 'map' }),
    },
  };
}

export function buildPinSource(
  id: string,
  pins: Pin[],
  onPress?: (pinId: string) => void,
): MapSource {
  const features = pins.map((pin) =>
    point(pin.coordinate, {
      ...pin.properties,
      id: pin.id,
      image: pin.image,
      heading: pin.heading ?? 0,
      isArrow: pinImages[pin.image].isArrow,
    }),
  );

  function handlePress(pressedFeatures: Feature[]): void {
    const pinId: unknown = pressedFeatures.find((feature) => feature.properties?.id)?.properties
      ?.id;
    if (typeof pinId === 'string') onPress?.(pinId);
  }

  return {
    id,
    data: featureCollection(features),
    layers: [buildPinLayer(id, true), buildPinLayer(id, false)],
    onPress: onPress && handlePress,
  };
}

function buildOutline(vertices: Coordinate[]): Feature[] {
  if (vertices.length < 2) return [];
  return [vertices.length === 2 ? lineString(vertices) : polygon([[...vertices, vertices[0]!]])];
}

/** `vertices` is an open ring. Two vertices draw a line, and fewer draw nothing. */
export function buildGeofenceSource(
  vertices: Coordinate[],
  colors: Colors,
  { hasIntersection = false } = {},
): MapSource {
  return {
    id: 'geofence',
    data: featureCollection(buildOutline(vertices)),
    layers: [
      {
        id: 'geofence-fill',
        type: 'fill',
        // The renderer fills a self-intersecting polygon beyond its edges.
        style: { fillColor: colors.primary, fillOpacity: hasIntersection ? 0 : 0.12 },
      },
      buildLineLayer('geofence-outline', hasIntersection ? colors.error : colors.primary, {
        width: 2.5,
      }),
    ],
  };
}

/** Discs numbered from 1, as two sources so that the discs show without glyphs. */
export function buildNumberedSources(
  id: string,
  coordinates: Coordinate[],
  colors: Colors,
  onPress?: (index: number) => void,
): MapSource[] {
  const data = featureCollection(
    coordinates.map((coordinate, index) => point(coordinate, { number: index + 1 })),
  );
  return [
    {
      id,
      data,
      layers: [buildDiscLayer(`${id}-discs`, colors, 11)],
      onPress: onPress && (([feature]) => onPress(Number(feature?.properties?.number) - 1)),
    },
    { id: `${id}-numbers`, data, layers: [buildNumberLayer(`${id}-numbers`, colors, 'number')] },
  ];
}
