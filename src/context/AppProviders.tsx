import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { LanguageProvider } from '../i18n';
import type { Services } from '../services/device/services';
import { ThemeProvider } from '../theme';
import { AuthenticationProvider, type AuthenticationProviderProps } from './authentication';
import { ConnectivityProvider } from './connectivity';
import { ServicesContext } from './services';

interface AppProvidersProps extends AuthenticationProviderProps {
  services: Services;
}

/** The providers whose state outlives a session. */
export function AppProviders({
  services,
  ...authenticationProps
}: AppProvidersProps): ReactElement {
  return (
    <ServicesContext value={services}>
      <ThemeProvider>
        <LanguageProvider>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <KeyboardProvider>
                <ConnectivityProvider>
                  <AuthenticationProvider {...authenticationProps} />
                </ConnectivityProvider>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </LanguageProvider>
      </ThemeProvider>
    </ServicesContext>
  );
}
