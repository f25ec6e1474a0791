import type {
  CircleLayerStyle,
  FillLayerStyle,
  LineLayer,
  LineLayerStyle,
  SymbolLayerStyle,
} from '@rnmapbox/maps';
import type { Feature, FeatureCollection } from 'geojson';
import type { ComponentProps } from 'react';

/** WGS 84, in GeoJSON order. */
export type Coordinate = [lng: number, lat: number];

export type MapFilter = NonNullable<ComponentProps<typeof LineLayer>['filter']>;

/** A style-specification layer with camelCase properties. `id` is unique within a map. */
export type MapLayer = {
  id: string;
  filter?: MapFilter;
  /** Draws the layer under a layer of an earlier source. */
  belowLayerId?: string;
} & (
  | { type: 'line'; style: LineLayerStyle }
  | { type: 'fill'; style: FillLayerStyle }
  | { type: 'circle'; style: CircleLayerStyle }
  | { type: 'symbol'; style: SymbolLayerStyle }
);

/**
 * A GeoJSON source and its layers. Text needs a source of its own, because Mapbox hides every
 * layer of a source whose glyphs cannot be downloaded.
 */
export interface MapSource {
  id: string;
  /** Sent to the renderer only when its identity changes. */
  data: Feature | FeatureCollection;
  layers: MapLayer[];
  cluster?: {
    radius: number;
    maxZoom: number;
    /** Numeric feature properties that each cluster carries as a sum, under the same name. */
    summedProperties: string[];
  };
  /** Receives the features under the finger, nearest first, in place of `MapProps.onPress`. */
  onPress?: (features: Feature[]) => void;
}

/**
 * The one animated point of a map. When `coordinate` changes, the marker travels there from where
 * it is drawn, without a React render per frame.
 */
export interface MapMarker {
  coordinate: Coordinate;
  /** Degrees clockwise from north. Layers read the animated value as `['get', 'heading']`. */
  heading: number;
  /** 0 moves the marker at once. */
  durationMs: number;
  /** Points to pass through on the way to `coordinate`. */
  waypoints?: Coordinate[];
  /** Where the tail begins. By default it covers only the latest move. */
  tailStart?: Coordinate;
  /** Layers for the marker's Point and for its tail, a LineString that ends at the Point. */
  layers: MapLayer[];
  labelLayers: MapLayer[];
}

export interface MapViewport {
  center: Coordinate;
  zoom: number;
}

export interface MapCamera {
  center: Coordinate;
  /** Unchanged when omitted. */
  zoom?: number;
  /** The bearing at the top of the screen. North when omitted. */
  heading?: number;
  /** The camera jumps when omitted. */
  durationMs?: number;
  /** Constant speed, which keeps the camera in step with the marker. */
  isLinear?: boolean;
}

/** The heights, in points, that panels cover. */
export interface MapInsets {
  top: number;
  bottom: number;
}

export interface MapImage {
  /** An imported `@3x` PNG file. */
  asset: number;
  /** The part that stretches to fit text, in image pixels. */
  stretchArea?: [left: number, top: number, right: number, bottom: number];
}

export type MapStatus = 'ready' | 'tilesFailed' | 'tokenMissing';

export interface MapProps {
  /**
   * Drawn in order, below the marker. Keep the same source and layer ids for the life of the map,
   * and pass an empty FeatureCollection to hide a source.
   */
  sources: MapSource[];
  marker?: MapMarker;
  /** Points that the user can touch, hold and drag. */
  handles?: Coordinate[];
  /** Applied each time its identity changes. When omitted, the camera stays where it is. */
  camera?: MapCamera;
  /** The camera centre, the logo and the attribution stay inside the uncovered area. */
  insets: MapInsets;
  images: Record<string, MapImage>;
  isInteractive: boolean;
  /** BCP 47 tag of the basemap labels. */
  locale: string;
  onPress?: (coordinate: Coordinate) => void;
  /** Receives the viewport at which the pressed cluster splits. */
  onClusterPress: (expansion: MapViewport) => void;
  onHandleDragEnd?: (index: number, coordinate: Coordinate) => void;
  /** Called when the user starts to move the camera. */
  onGestureStart?: () => void;
  onCameraIdle?: (viewport: MapViewport) => void;
  onStatusChange: (status: MapStatus) => void;
}
