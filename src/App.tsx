import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { ErrorBoundary } from './components/ErrorBoundary';
import { iconFonts, ToastHost } from './components/ui';
import { AppProviders } from './context/AppProviders';
import { QueryProvider } from './context/queries';
import { SocketProvider } from './context/socket';
import { LinkedCodeProvider } from './features/codes/linkedCode';
import { restoreServerClock } from './lib/serverClock';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services/device/services';
import { fontAssets } from './theme';

// The splash screen stays until the fonts, the session and the persisted cache have loaded.
SplashScreen.preventAutoHideAsync().catch(console.warn);
restoreServerClock().catch(console.warn);

export function App({ services }: { services: Services }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...iconFonts });

  return (
    <AppProviders services={services}>
      <LinkedCodeProvider>
        <QueryProvider>
          <SocketProvider>
            <ErrorBoundary onError={SplashScreen.hide}>
              {(areFontsLoaded || fontError) && <RootNavigator onReady={SplashScreen.hide} />}
            </ErrorBoundary>
          </SocketProvider>
        </QueryProvider>
      </LinkedCodeProvider>
      <ToastHost />
    </AppProviders>
  );
}
