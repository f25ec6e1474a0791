import { Images, type ImageEntry } from '@rnmapbox/maps';
import { useMemo, type ReactNode } from 'react';

import type { MapImage } from '../map';

// An entry has no `scale` key: iOS would multiply the stretch area by it, and Android would not.
function buildImageEntry({ asset, stretchArea }: MapImage): ImageEntry {
  if (!stretchArea) return { image: asset };
  const [left, top, right, bottom] = stretchArea;
  return {
    image: asset,
    stretchX: [[left, right]],
    stretchY: [[top, bottom]],
    content: stretchArea,
  };
}

export function MapboxImages({ images }: { images: Record<string, MapImage> }): ReactNode {
  const entries = useMemo(
    () =>
      Object.fromEntries(
        Object.entries(images).map(([name, image]) => [name, buildImageEntry(image)]),
      ),
    [images],
  );
  return <Images images={entries} />;
}
