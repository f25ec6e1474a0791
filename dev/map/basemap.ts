import type { MapFilter, MapLayer } from '../../src/services/device/map';

const lightPalette = {
  land: '#EDF0F5',
  park: '#D3EBD8',
  water: '#BCD7F6',
  street: '#FFFFFF',
  mainRoad: '#FFFFFF',
  roadEdge: '#DCE2EC',
  label: '#66728A',
};

const darkPalette: typeof lightPalette = {
  land: '#131B2E',
  park: '#16302C',
  water: '#0C2747',
  street: '#222D47',
  mainRoad: '#2E3C5E',
  roadEdge: '#131B2E',
  label: '#8593B3',
};

const MAIN_ROAD_CLASSES = ['motorway', 'trunk', 'primary', 'secondary'];
const STREET_CLASSES = ['tertiary', 'street', 'street_limited', 'link', 'motorway_link'];

interface BasemapSource {
  id: string;
  url: string;
  layers: MapLayer[];
}

interface Basemap {
  landColor: string;
  sources: BasemapSource[];
}

function matchClasses(classNames: string[]): MapFilter {
  return ['match', ['get', 'class'], classNames, true, false];
}

function buildRoadLayer(id: string, classNames: string[], color: string, width: number): MapLayer {
  return {
    id,
    type: 'line',
    filter: matchClasses(classNames),
    style: {
      lineColor: color,
      lineCap: 'round',
      lineWidth: ['interpolate', ['exponential', 1.5], ['zoom'], 10, width / 14, 18, width * 3.5],
    },
  };
}

function buildBasemap(palette: typeof lightPalette): Basemap {
  const labelStyle = {
    textField: ['get', 'name'] as const,
    textFont: ['DIN Pro Regular'],
    textColor: palette.label,
    textHaloColor: palette.land,
    textHaloWidth: 1.2,
  };
  const layersByFile: Record<string, MapLayer[]> = {
    landuse: [
      {
        id: 'basemap-parks',
        type: 'fill',
        filter: matchClasses(['park', 'grass', 'pitch', 'wood', 'cemetery']),
        style: { fillColor: palette.park },
      },
    ],
    water: [{ id: 'basemap-water', type: 'fill', style: { fillColor: palette.water } }],
    road: [
      buildRoadLayer('basemap-road-edges', MAIN_ROAD_CLASSES, palette.roadEdge, 13),
      buildRoadLayer('basemap-streets', STREET_CLASSES, palette.street, 5.5),
      buildRoadLayer('basemap-main-roads', MAIN_ROAD_CLASSES, palette.mainRoad, 10.5),
    ],
    road_label: [
      {
        id: 'basemap-road-names',
        type: 'symbol',
        filter: ['>=', ['zoom'], 14],
        style: { ...labelStyle, symbolPlacement: 'line', symbolSpacing: 320, textSize: 11 },
      },
    ],
    place_label: [
      {
        id: 'basemap-district-names',
        type: 'symbol',
        filter: ['all', ['<', ['zoom'], 14], ['==', ['get', 'type'], 'neighbourhood']],
        style: {
          ...labelStyle,
          textSize: 10,
          textTransform: 'uppercase',
          textLetterSpacing: 0.1,
          textMaxWidth: 7,
          textPadding: 14,
        },
      },
    ],
  };

  return {
    landColor: palette.land,
    sources: Object.entries(layersByFile).map(([name, layers]) => ({
      id: `basemap-${name}`,
      url: `/basemap/${name}.geojson`,
      layers,
    })),
  };
}

export const lightBasemap = buildBasemap(lightPalette);
export const darkBasemap = buildBasemap(darkPalette);
