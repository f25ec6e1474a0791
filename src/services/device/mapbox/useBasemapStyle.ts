import { useCallback, useEffect, useState } from 'react';

import { useTheme } from '../../../theme';

export const STYLE_TIMEOUT_MS = 5000;
export const STYLE_PROBE_INTERVAL_MS = 10_000;

/**
 * - `styleFailed`: the inline fallback style is in use.
 * - `tilesFailed`: the style loaded and stays in use, so cached tiles remain visible.
 */
type BasemapState = 'loading' | 'loaded' | 'styleFailed' | 'tilesFailed';

interface BasemapStyle {
  styleProps: { styleURL: string } | { styleJSON: string };
  hasFailed: boolean;
  handleStyleLoad: () => void;
  handleLoadError: () => void;
}

function buildFallbackStyle(backgroundColor: string): string {
  return JSON.stringify({
    version: 8,
    glyphs: 'mapbox://fonts/mapbox/{fontstack}/{range}.pbf',
    sources: {},
    layers: [
      { id: 'background', type: 'background', paint: { 'background-color': backgroundColor } },
    ],
  });
}

/**
 * Selects the Mapbox style for the theme. Mapbox draws no source until a style has loaded, so a
 * style that fails or times out is replaced by an inline one until Mapbox responds again.
 */
export function useBasemapStyle(accessToken: string): BasemapStyle {
  const { isDark, colors } = useTheme();
  const styleId = isDark ? 'mapbox/dark-v11' : 'mapbox/light-v11';
  const [state, setState] = useState<BasemapState>('loading');
  const [requestedStyleId, setRequestedStyleId] = useState(styleId);
  const hasFailed = state === 'styleFailed' || state === 'tilesFailed';

  if (styleId !== requestedStyleId) {
    setRequestedStyleId(styleId);
    setState('loading');
  }

  const handleStyleLoad = useCallback(() => {
    setState((current) => (current === 'loading' ? 'loaded' : current));
  }, []);

  // The error event does not say what failed, so the state at that moment decides.
  const handleLoadError = useCallback(() => {
    setState((current) => {
      if (current === 'loading') return 'styleFailed';
      return current === 'loaded' ? 'tilesFailed' : current;
    });
  }, []);

  // @rnmapbox/maps emits no error event on Android, where only this timeout detects a failure.
  useEffect(() => {
    if (state !== 'loading') return;
    const timer = setTimeout(handleLoadError, STYLE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [state, handleLoadError]);

  // Retrying through the map itself would remove the markers for the length of each attempt.
  useEffect(() => {
    if (!hasFailed) return;
    const controller = new AbortController();
    const styleUrl = `https://api.mapbox.com/styles/v1/${styleId}?access_token=${accessToken}`;

    async function probeStyle(): Promise<void> {
      const response = await fetch(styleUrl, { signal: controller.signal }).catch(() => null);
      if (response?.ok) setState((current) => (current === 'styleFailed' ? 'loading' : 'loaded'));
    }

    const timer = setInterval(() => void probeStyle(), STYLE_PROBE_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      controller.abort();
    };
  }, [hasFailed, styleId, accessToken]);

  return {
    styleProps:
      state === 'styleFailed'
        ? { styleJSON: buildFallbackStyle(colors.background) }
        : { styleURL: `mapbox://styles/${styleId}` },
    hasFailed,
    handleStyleLoad,
    handleLoadError,
  };
}
