import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { render, waitFor } from '@testing-library/react-native';
import { type ComponentType, type ReactElement, useEffect } from 'react';

import { ToastHost } from '../src/components/ui';
import { AppProviders } from '../src/context/AppProviders';
import { useAuthentication } from '../src/context/authentication';
import { QueryProvider } from '../src/context/queries';
import { SocketProvider } from '../src/context/socket';
import { LiveSync } from '../src/features/liveSync/LiveSync';
import type { StackParamList, TabParamList } from '../src/lib/routes';
import type { User } from '../src/services/SessionStore';
import { buildUser } from './factories/users';
import { createFakeServices, type FakeServices } from './fakes/services';
import { storeSession } from './session';

type ParamList = StackParamList & TabParamList;
type RouteName = keyof ParamList;

// prettier-ignore
const ROUTE_NAMES: RouteName[] = [
  'Tabs', 'Home', 'Vehicles', 'PlateSearch', 'Sos', 'SosDesk', 'Notices', 'Me', 'SignIn', 'Register',
  'PasswordReset', 'Tracking', 'VehicleFile', 'VehicleForm', 'Playback', 'Alarms', 'AlarmDetail',
  'Share', 'Join', 'Geofences', 'GeofenceEditor', 'Drivers', 'DriverInvitation', 'NoticeDetail',
  'NoticeCompose', 'Profile', 'ChangePassword', 'DeleteAccount', 'DepotPicker',
];

export interface RenderOptions {
  /** The signed-in user: an administrator by default, and nobody if null. */
  user?: User | null;
  services?: FakeServices;
}

const Stack = createNativeStackNavigator<ParamList>();

function EmptyScreen() {
  return null;
}

/**
 * Renders one screen, above `Tabs`, inside the app's real providers. Every other route is empty, so
 * a test checks navigation with `navigation.getCurrentRoute()`. Signing out unmounts the screen.
 */
export async function renderScreen<Name extends RouteName>(
  name: Name,
  component: ComponentType<any>,
  options: RenderOptions & { params?: ParamList[Name] } = {},
) {
  const { user = buildUser(), services = createFakeServices(), params } = options;
  const navigation = createNavigationContainerRef<ParamList>();
  const onMount = jest.fn<void, [QueryClient]>();

  function TestNavigator() {
    const queryClient = useQueryClient();
    const isSignedIn = useAuthentication().user !== null;
    useEffect(() => onMount(queryClient), [queryClient]);

    if (user && !isSignedIn) return null;
    return (
      <NavigationContainer
        ref={navigation}
        initialState={{ routes: [{ name: 'Tabs' }, { name, params }] }}
      >
        {isSignedIn && <LiveSync />}
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {ROUTE_NAMES.map((routeName) => (
            <Stack.Screen
              key={routeName}
              name={routeName}
              component={routeName === name ? component : EmptyScreen}
            />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    );
  }

  if (user) await storeSession(services, user);
  render(
    <AppProviders services={services}>
      <QueryProvider>
        <SocketProvider>
          <TestNavigator />
        </SocketProvider>
      </QueryProvider>
      <ToastHost />
    </AppProviders>,
  );
  // Lets the providers load the stored session and cache.
  await waitFor(() => expect(onMount).toHaveBeenCalled(), { interval: 1 });
  return { services, navigation, queryClient: onMount.mock.calls[0]![0] };
}

/** Renders `element` as the content of the Home screen. */
export function renderComponent(element: ReactElement, options?: RenderOptions) {
  return renderScreen('Home', () => element, options);
}
