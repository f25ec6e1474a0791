import type { ReactNode } from 'react';

import { useLanguageSync } from '../features/account/useLanguageSync';
import { LiveSync } from '../features/liveSync/LiveSync';
import { NotificationListener } from '../features/notifications/NotificationListener';
import { SosQueueProvider } from '../features/sos/SosQueueProvider';
import { SosAlertLayout } from '../features/sosDesk/SosAlertLayout';
import { AlarmDetailScreen } from '../screens/AlarmDetailScreen';
import { AlarmsScreen } from '../screens/AlarmsScreen';
import { ChangePasswordScreen } from '../screens/ChangePasswordScreen';
import { DeleteAccountScreen } from '../screens/DeleteAccountScreen';
import { DepotPickerScreen } from '../screens/DepotPickerScreen';
import { DriverInvitationScreen } from '../screens/DriverInvitationScreen';
import { DriversScreen } from '../screens/DriversScreen';
import { GeofenceEditorScreen } from '../screens/GeofenceEditorScreen';
import { GeofencesScreen } from '../screens/GeofencesScreen';
import { JoinScreen } from '../screens/JoinScreen';
import { NoticeComposeScreen } from '../screens/NoticeComposeScreen';
import { NoticeDetailScreen } from '../screens/NoticeDetailScreen';
import { PlaybackScreen } from '../screens/PlaybackScreen';
import { ProfileScreen } from '../screens/ProfileScreen';
import { ShareScreen } from '../screens/ShareScreen';
import { TrackingScreen } from '../screens/TrackingScreen';
import { VehicleFileScreen } from '../screens/VehicleFileScreen';
import { VehicleFormScreen } from '../screens/VehicleFormScreen';
import { Stack, stackOptions } from './stack';
import { TabNavigator } from './TabNavigator';

export function SignedInNavigator(): ReactNode {
  useLanguageSync();

  return (
    <SosQueueProvider>
      <Stack.Navigator
        screenOptions={stackOptions}
        layout={(props) => <SosAlertLayout {...props} />}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {/* From iOS 26 a swipe anywhere goes back by default, which conflicts with panning a map. */}
        <Stack.Group screenOptions={{ fullScreenGestureEnabled: false }}>
          <Stack.Screen name="Tracking" component={TrackingScreen} />
          <Stack.Screen name="Playback" component={PlaybackScreen} />
          <Stack.Screen name="AlarmDetail" component={AlarmDetailScreen} />
          <Stack.Screen name="GeofenceEditor" component={GeofenceEditorScreen} />
          <Stack.Screen name="DepotPicker" component={DepotPickerScreen} />
        </Stack.Group>
        <Stack.Screen name="VehicleFile" component={VehicleFileScreen} />
        <Stack.Screen name="VehicleForm" component={VehicleFormScreen} />
        <Stack.Screen name="Alarms" component={AlarmsScreen} />
        <Stack.Screen name="Share" component={ShareScreen} />
        <Stack.Screen name="Join" component={JoinScreen} />
        <Stack.Screen name="Geofences" component={GeofencesScreen} />
        <Stack.Screen name="Drivers" component={DriversScreen} />
        <Stack.Screen name="DriverInvitation" component={DriverInvitationScreen} />
        <Stack.Screen name="NoticeDetail" component={NoticeDetailScreen} />
        <Stack.Screen name="NoticeCompose" component={NoticeComposeScreen} />
        <Stack.Screen name="Profile" component={ProfileScreen} />
        <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      </Stack.Navigator>
      <LiveSync />
      <NotificationListener />
    </SosQueueProvider>
  );
}
