import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** A `share` code adds a family member to a vehicle; a `driver` code adds a driver to a company. */
export type CodeKind = 'share' | 'driver';

export type Depot = { lat: number; lng: number };

export type TabParamList = {
  Home: undefined;
  Vehicles: undefined;
  /** Replaces `Vehicles` for officers. */
  PlateSearch: { shouldFocusSearch?: boolean } | undefined;
  Sos: undefined;
  SosDesk: undefined;
  Notices: undefined;
  Me: undefined;
};

export type StackParamList = {
  SignIn: undefined;
  Register: undefined;
  PasswordReset: { identifier?: string } | undefined;

  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Tracking: { vehicleId: string };
  VehicleFile: { vehicleId: string };
  /**
   * Without `vehicleId`, the form creates a vehicle. `DepotPicker` and `GeofenceEditor` return
   * their results in `depot` and `geofenceId`.
   */
  VehicleForm: { vehicleId?: string; depot?: Depot; geofenceId?: string } | undefined;
  DepotPicker: { depot?: Depot };
  /** `start`, `end` and `focusTs` are ISO 8601 timestamps. */
  Playback: { vehicleId: string; start?: string; end?: string; focusTs?: string };
  Alarms: { vehicleId?: string } | undefined;
  AlarmDetail: { alarmId: string };
  Share: { vehicleId: string };
  Join: { kind: CodeKind };
  Geofences: undefined;
  /** Without `geofenceId`, the editor creates a geofence, and its map opens at `depot`. */
  GeofenceEditor: { geofenceId?: string; depot?: Depot; isForVehicleForm?: boolean } | undefined;
  Drivers: undefined;
  DriverInvitation: undefined;
  NoticeDetail: { noticeId: string };
  NoticeCompose: undefined;
  Profile: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  StackScreenProps<keyof StackParamList>
>;

declare global {
  // React Navigation reads this interface to type `useNavigation`.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParamList {}
  }
}
