import type { MapLayer } from '../../src/services/device/map';
import { fontFamilies } from '../../src/theme';

type Properties = Record<string, unknown>;

/** Fill and circle layers have only paint properties, apart from the sort key. */
const LAYOUT_PROPERTY_PATTERN =
  /^(visibility|line-(cap|join)|.*-sort-key|symbol-.*|(icon|text)-(?!color|opacity|halo|translate).*)$/;

/** Splits a camelCase @rnmapbox/maps style into MapLibre's kebab-case layout and paint. */
export function convertStyle(style: MapLayer['style']): { layout: Properties; paint: Properties } {
  const layout: Properties = {};
  const paint: Properties = {};
  for (const [key, value] of Object.entries(style)) {
    const name = key.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
    if (value !== undefined) (LAYOUT_PROPERTY_PATTERN.test(name) ? layout : paint)[name] = value;
  }

  // The preview has no glyph server, so MapLibre draws text with the fonts that the app loaded.
  if ('textFont' in style) {
    const isBold = String(style.textFont).includes('Bold');
    layout['text-font'] = [isBold ? fontFamilies.semibold : fontFamilies.regular];
  }
  return { layout, paint };
}
