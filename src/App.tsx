import { useQueryClient } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { ErrorBoundary } from './components/ErrorBoundary';
import { iconFonts, showErrorToast, ToastHost } from './components/ui';
import { AppProviders } from './context/AppProviders';
import { QueryProvider } from './context/queries';
import { SocketProvider } from './context/socket';
import { LinkedCodeProvider } from './features/codes/linkedCode';
import { restoreServerClock } from './lib/serverClock';
import { RootNavigator } from './navigation/RootNavigator';
import { ApiError } from './services/api/errors';
import type { Services } from './services/device/services';
import { fontAssets } from './theme';

// The splash screen stays until the fonts, the session and the persisted cache have loaded.
SplashScreen.preventAutoHideAsync().catch(console.warn);
restoreServerClock().catch(console.warn);

function showSessionExpiredToast(): void {
  showErrorToast(new ApiError(401, { code: 'unauthenticated', message: 'The token was rejected' }));
}

function AppContent(): ReactNode {
  const queryClient = useQueryClient();
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...iconFonts });

  function handleRenderError(): void {
    SplashScreen.hide();
    // Cached data that cannot be rendered would otherwise cause the error on every start.
    queryClient.clear();
  }

  return (
    <ErrorBoundary onError={handleRenderError}>
      {(areFontsLoaded || fontError) && <RootNavigator onReady={SplashScreen.hide} />}
    </ErrorBoundary>
  );
}

export function App({ services }: { services: Services }): ReactNode {
  return (
    <AppProviders services={services} onSessionExpired={showSessionExpiredToast}>
      <LinkedCodeProvider>
        <QueryProvider>
          <SocketProvider>
            <AppContent />
          </SocketProvider>
        </QueryProvider>
      </LinkedCodeProvider>
      <ToastHost />
    </AppProviders>
  );
}
