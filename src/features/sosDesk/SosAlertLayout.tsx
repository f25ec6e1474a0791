import {
  getFocusedRouteNameFromRoute,
  type NavigationState,
  useNavigation,
} from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsAppActive } from '../../context/appState';
import { useServices } from '../../context/services';
import { useWaitingCalls } from './queries';
import { SosAlertBanner } from './SosAlertBanner';

const VIBRATION_INTERVAL_MS = 10_000;

/** Vibrates at once for each new `callId`, and then repeatedly until it is undefined. */
function useAlertVibration(callId: string | undefined): void {
  const { haptics } = useServices();
  const isAppActive = useIsAppActive();

  useEffect(() => {
    if (!callId || !isAppActive) return;
    const playAlarm = () => haptics.playFeedback('alarm');
    playAlarm();
    const timer = setInterval(playAlarm, VIBRATION_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [callId, haptics, isAppActive]);
}

/**
 * The layout of the root navigator. While a call is unacknowledged, it shows a banner above every
 * screen except the SOS desk, which shows the call itself.
 */
export function SosAlertLayout({
  state,
  children,
}: PropsWithChildren<{ state: NavigationState }>): ReactElement {
  const navigation = useNavigation();
  const waitingCalls = useWaitingCalls();
  const route = state.routes[state.index];
  const tabName = route && getFocusedRouteNameFromRoute(route);
  const bannerCall = tabName === 'SosDesk' ? undefined : waitingCalls[0];

  useAlertVibration(waitingCalls.at(-1)?.id);

  return (
    <View style={styles.layout}>
      {bannerCall && (
        <SosAlertBanner
          oldestCall={bannerCall}
          callCount={waitingCalls.length}
          onPress={() => navigation.navigate('Tabs', { screen: 'SosDesk' }, { pop: true })}
        />
      )}
      {children}
      {/* The last mounted status bar applies, so this one remounts after each screen's own. */}
      {bannerCall && <StatusBar key={tabName ?? route?.key} style="light" />}
    </View>
  );
}

const styles = StyleSheet.create({ layout: { flex: 1 } });
