import { CircleLayer, FillLayer, LineLayer, SymbolLayer } from '@rnmapbox/maps';
import type { ReactNode } from 'react';

import type { MapLayer } from '../map';

interface MapboxLayerProps {
  layer: MapLayer;
  /** `ShapeSource` passes this to its children. */
  sourceID?: string;
}

export function MapboxLayer({ layer, sourceID }: MapboxLayerProps): ReactNode {
  const commonProps = {
    id: layer.id,
    filter: layer.filter,
    belowLayerID: layer.belowLayerId,
    sourceID,
  };
  switch (layer.type) {
    case 'line':
      return <LineLayer {...commonProps} style={layer.style} />;
    case 'fill':
      return <FillLayer {...commonProps} style={layer.style} />;
    case 'circle':
      return <CircleLayer {...commonProps} style={layer.style} />;
    case 'symbol':
      return <SymbolLayer {...commonProps} style={layer.style} />;
  }
}
