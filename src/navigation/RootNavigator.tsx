import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';

import { useAuthentication } from '../context/authentication';
import { LinkedCodePrompt } from '../features/sharing/LinkedCodePrompt';
import { type Theme, useTheme } from '../theme';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

function buildNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  return {
    ...(isDark ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.error,
    },
  };
}

export function RootNavigator({ onReady }: { onReady: () => void }): ReactNode {
  const { user } = useAuthentication();
  const theme = useTheme();
  const navigationTheme = useMemo(() => buildNavigationTheme(theme), [theme]);

  return (
    <NavigationContainer theme={navigationTheme} onReady={onReady}>
      {user ? <SignedInNavigator /> : <SignedOutNavigator />}
      <LinkedCodePrompt />
    </NavigationContainer>
  );
}
