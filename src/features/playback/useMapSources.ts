import { useNavigation } from '@react-navigation/native';
import type { SymbolLayerStyle } from '@rnmapbox/maps';
import { useMemo } from 'react';

import { toCoordinate } from '../../components/map/coordinates';
import { buildNumberedSources, buildPinSource, type Pin } from '../../components/map/sources';
import type { MapSource } from '../../services/device/map';
import { useTheme } from '../../theme';
import { buildRouteChunks, buildRouteSources } from './routeSources';
import type { Timeline } from './timeline';
import type { Playback } from './types';

// A route can have dozens of alarms, and many stops in one spot. Symbols that collide are hidden.
const ALARM_STYLE: SymbolLayerStyle = { iconSize: 0.6, iconAllowOverlap: false };
// The latest stop's disc is on top, so its number is placed first.
const STOP_NUMBER_STYLE: SymbolLayerStyle = {
  textAllowOverlap: false,
  symbolSortKey: ['-', 0, ['get', 'number']],
};

interface MapSourceOptions {
  playback: Playback | undefined;
  timeline: Timeline | undefined;
  playedIndex: number;
  /** Must keep its identity, or the stops are sent to the map again on every tick. */
  onSelectTime: (timeMs: number) => void;
}

export function useMapSources(options: MapSourceOptions): MapSource[] {
  const { playback, timeline, playedIndex, onSelectTime } = options;
  const { colors } = useTheme();
  const navigation = useNavigation();

  const routeChunks = useMemo(() => buildRouteChunks(timeline ?? []), [timeline]);
  const routeSources = useMemo(
    () => buildRouteSources(timeline ?? [], routeChunks, playedIndex, colors),
    [timeline, routeChunks, playedIndex, colors],
  );
  const pinSources = useMemo(() => {
    const stops = (timeline && playback?.stops) ?? [];
    const alarmPins = (playback?.alarms ?? []).map((alarm): Pin => ({
      id: alarm.id,
      coordinate: toCoordinate(alarm),
      image: 'alarm',
    }));
    const alarmSource = buildPinSource('alarms', alarmPins, (alarmId) =>
      navigation.navigate('AlarmDetail', { alarmId }),
    );
    const stopSources = buildNumberedSources('stops', stops.map(toCoordinate), colors, (index) =>
      onSelectTime(Date.parse(stops[index]!.arrivedAt)),
    );
    return [
      overrideSymbolStyle(alarmSource, ALARM_STYLE),
      ...stopSources.map((source) => overrideSymbolStyle(source, STOP_NUMBER_STYLE)),
      buildPinSource('endpoints', buildEndpointPins(playback, timeline)),
    ];
  }, [playback, timeline, colors, navigation, onSelectTime]);

  return [...routeSources, ...pinSources];
}

function overrideSymbolStyle(source: MapSource, style: SymbolLayerStyle): MapSource {
  const layers = source.layers.map((layer) =>
    layer.type === 'symbol' ? { ...layer, style: { ...layer.style, ...style } } : layer,
  );
  return { ...source, layers };
}

function buildEndpointPins(playback: Playback | undefined, timeline: Timeline | undefined): Pin[] {
  if (timeline) {
    return [
      { coordinate: timeline.at(-1)!.coordinate, image: 'end' },
      { coordinate: timeline[0]!.coordinate, image: 'start' },
    ];
  }
  const position = playback?.positions[0];
  return position ? [{ coordinate: toCoordinate(position), image: 'parked' }] : [];
}
