import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ConnectivityBanner } from '../../components/ConnectivityBanner';
import { floatingBannerStyle } from '../../components/map/floatingStyles';
import { MapHeader } from '../../components/map/MapHeader';
import { useMeasuredHeight } from '../../components/map/useMeasuredHeight';
import { QueryView } from '../../components/ui';
import type { VehicleDetail } from '../vehicles/types';
import { NoRouteMessage } from './NoRouteMessage';
import type { Period } from './period';
import { PeriodButton } from './PeriodButton';
import { PeriodPicker } from './PeriodPicker';
import { PlaybackMap, type CameraMode } from './PlaybackMap';
import { PlaybackPanel } from './PlaybackPanel';
import { PlayerControls } from './PlayerControls';
import { PlayerSkeleton } from './PlayerSkeleton';
import { RouteTotals } from './RouteTotals';
import { StopsSheet } from './StopsSheet';
import { buildTimeline } from './timeline';
import type { Playback } from './types';
import { usePlayer } from './usePlayer';

interface PlaybackViewProps {
  vehicle: VehicleDetail | undefined;
  query: UseQueryResult<Playback>;
  period: Period;
  initialTimeMs: number;
  onPeriodChange: (period: Period) => void;
}

export function PlaybackView(props: PlaybackViewProps): ReactNode {
  const { vehicle, query, period, initialTimeMs, onPeriodChange } = props;
  const { t } = useTranslation('playback');
  const navigation = useNavigation();
  const [top, handleHeaderLayout] = useMeasuredHeight();
  const [bottom, handlePanelLayout] = useMeasuredHeight();
  const [cameraMode, setCameraMode] = useState<CameraMode>('route');
  const [sheet, setSheet] = useState<'period' | 'stops'>();

  const timeline = useMemo(() => query.data && buildTimeline(query.data), [query.data]);
  const player = usePlayer(timeline, initialTimeMs);
  const { move, pause, seekTo } = player;

  const showTime = useCallback(
    (timeMs: number) => {
      pause();
      seekTo(timeMs);
      setCameraMode('follow');
    },
    [pause, seekTo],
  );

  function openSheet(name: typeof sheet): void {
    pause();
    setSheet(name);
  }

  function changePeriod(newPeriod: Period): void {
    seekTo(newPeriod.start.getTime());
    setCameraMode('route');
    onPeriodChange(newPeriod);
  }

  return (
    <>
      <PlaybackMap
        vehicle={vehicle}
        playback={query.data}
        timeline={timeline}
        move={move}
        insets={{ top, bottom }}
        cameraMode={cameraMode}
        onCameraModeChange={setCameraMode}
        onSelectTime={showTime}
      />
      <View style={styles.header} onLayout={handleHeaderLayout}>
        <MapHeader title={vehicle?.plate ?? t('title')} onBack={navigation.goBack}>
          <PeriodButton period={period} onPress={() => openSheet('period')} />
        </MapHeader>
        {query.data && <ConnectivityBanner style={floatingBannerStyle} />}
      </View>
      <PlaybackPanel period={period} onLayout={handlePanelLayout}>
        <QueryView query={query} skeleton={<PlayerSkeleton />}>
          {(playback) =>
            timeline && move ? (
              <>
                <RouteTotals playback={playback} onOpenStops={() => openSheet('stops')} />
                <PlayerControls
                  playback={playback}
                  timeline={timeline}
                  move={move}
                  player={player}
                  onOpenStops={() => openSheet('stops')}
                />
                {sheet === 'stops' && (
                  <StopsSheet
                    playback={playback}
                    onSelectTime={showTime}
                    onClose={() => setSheet(undefined)}
                  />
                )}
              </>
            ) : (
              <NoRouteMessage playback={playback} onChoosePeriod={() => openSheet('period')} />
            )
          }
        </QueryView>
      </PlaybackPanel>
      <PeriodPicker
        isVisible={sheet === 'period'}
        period={period}
        onChange={changePeriod}
        onClose={() => setSheet(undefined)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { pointerEvents: 'box-none' },
});
