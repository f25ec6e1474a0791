import type { PropsWithChildren, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { LanguageProvider } from '../i18n';
import type { Services } from '../services/device/services';
import { ThemeProvider } from '../theme';
import { AuthenticationProvider } from './authentication';
import { ConnectivityProvider } from './connectivity';
import { ServicesContext } from './services';

interface AppProvidersProps extends PropsWithChildren {
  services: Services;
}

/** The providers whose state outlives a session. */
export function AppProviders({ services, children }: AppProvidersProps): ReactElement {
  return (
    <ServicesContext value={services}>
      <ThemeProvider>
        <LanguageProvider>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <KeyboardProvider>
                <ConnectivityProvider>
                  <AuthenticationProvider>{children}</AuthenticationProvider>
                </ConnectivityProvider>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </LanguageProvider>
      </ThemeProvider>
    </ServicesContext>
  );
}
