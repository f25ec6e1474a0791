import type { SymbolLayerStyle } from '@rnmapbox/maps';

import type { MapFilter, MapLayer, MapMarker } from '../../services/device/map';
import type { Colors, Theme } from '../../theme';
import { pinImages, type PinImage } from './images';

/** Mapbox-hosted fonts. The second covers Chinese plates. */
const BOLD_FONT = ['DIN Pro Bold', 'Arial Unicode MS Bold'];
const IS_POINT: MapFilter = ['==', ['geometry-type'], 'Point'];

interface LineOptions {
  width?: number;
  opacity?: number;
  isDashed?: boolean;
  filter?: MapFilter;
}

export function buildLineLayer(id: string, color: string, options: LineOptions = {}): MapLayer {
  const { width = 5, opacity = 1, isDashed = false, filter } = options;
  return {
    id,
    type: 'line',
    filter,
    style: {
      lineColor: color,
      lineWidth: width,
      lineOpacity: opacity,
      lineCap: 'round',
      lineJoin: 'round',
      ...(isDashed && { lineDasharray: [1, 2] }),
    },
  };
}

/** Text on a rounded plate. `style` supplies `textField` and the placement. */
export function buildLabelLayer(id: string, theme: Theme, style: SymbolLayerStyle): MapLayer {
  return {
    id,
    type: 'symbol',
    filter: IS_POINT,
    style: {
      textFont: BOLD_FONT,
      textSize: 12,
      textColor: theme.colors.text,
      iconImage: theme.isDark ? 'labelDark' : 'labelLight',
      iconTextFit: 'both',
      iconTextFitPadding: [-4, -1, -4, -1],
      ...style,
    },
  };
}

/** The disc behind `buildNumberLayer`. */
export function buildDiscLayer(id: string, colors: Colors, radius: number): MapLayer {
  return {
    id,
    type: 'circle',
    style: {
      circleRadius: radius,
      circleColor: colors.inverseSurface,
      circleStrokeColor: colors.onFill,
      circleStrokeWidth: 2,
    },
  };
}

export function buildNumberLayer(id: string, colors: Colors, propertyName: string): MapLayer {
  return {
    id,
    type: 'symbol',
    style: {
      textField: ['to-string', ['get', propertyName]],
      textFont: BOLD_FONT,
      textSize: 13,
      textColor: colors.onFill,
      textAllowOverlap: true,
    },
  };
}

interface MarkerOptions {
  image: PinImage;
  theme: Theme;
  /** The marker has no tail when omitted. */
  tailColor?: string;
  label?: string;
}

export function buildMarkerLayers(
  options: MarkerOptions,
): Pick<MapMarker, 'layers' | 'labelLayers'> {
  const { image, theme, tailColor, label } = options;
  const { color, isArrow } = pinImages[image];
  const halo: MapLayer = {
    id: 'marker-halo',
    type: 'circle',
    filter: IS_POINT,
    style: { circleRadius: 40, circleColor: theme.colors[color], circleOpacity: 0.2 },
  };
  const icon: MapLayer = {
    id: 'marker-icon',
    type: 'symbol',
    filter: IS_POINT,
    style: {
      iconImage: image,
      iconRotate: isArrow ? ['get', 'heading'] : 0,
      iconRotationAlignment: isArrow ? 'map' : 'viewport',
      iconAllowOverlap: true,
    },
  };
  const labelLayer = buildLabelLayer('marker-label', theme, {
    // A bare string would be read as a template, which drops any text in braces.
    textField: ['to-string', label ?? ''],
    textAnchor: 'bottom',
    textOffset: [0, -2.4],
    textAllowOverlap: true,
    iconAllowOverlap: true,
  });

  return {
    layers: tailColor ? [buildLineLayer('marker-tail', tailColor), halo, icon] : [halo, icon],
    labelLayers: label ? [labelLayer] : [],
  };
}
