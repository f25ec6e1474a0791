import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme';

export function useIsTabScreen(): boolean {
  return useContext(BottomTabBarHeightContext) !== undefined;
}

/** Padding that keeps a screen's last element clear of the tab bar or the system's bottom bar. */
export function useBottomPadding(): number {
  const { bottom } = useSafeAreaInsets();
  return useIsTabScreen() ? spacing.lg : Math.max(bottom + spacing.xs, spacing.lg);
}
