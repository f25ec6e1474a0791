import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, sizes, spacing } from '../../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useIsTabScreen } from './useBottomPadding';

interface TopBarProps {
  /** Without a title, the screen has no top bar and its content starts under the status bar. */
  title?: string;
  subtitle?: string;
  /** A button at the trailing edge of the top bar. */
  action?: ReactNode;
}

interface ScreenProps extends PropsWithChildren<TopBarProps> {
  statusBarStyle?: 'auto' | 'light';
}

/** The root of every route: background, status bar style and top bar. It adds no content padding. */
export function Screen({
  statusBarStyle = 'auto',
  children,
  ...topBarProps
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const isFocused = useIsFocused();

  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar style={statusBarStyle} />}
      {topBarProps.title !== undefined && <TopBar {...topBarProps} />}
      {children}
    </View>
  );
}

function TopBar({ title, subtitle, action }: TopBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isTabScreen = useIsTabScreen();

  return (
    <View style={[styles.topBar, { marginTop: insets.top }]}>
      {!isTabScreen && (
        <IconButton
          icon="chevron-back"
          accessibilityLabel={t('back')}
          onPress={navigation.goBack}
          style={styles.backButton}
        />
      )}
      <View style={styles.titles}>
        <Text role="heading" variant="title" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="label" color="textSecondary" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {action}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  topBar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  // Aligns the chevron, rather than its touch target, with the screen padding.
  backButton: { marginLeft: -spacing.lg, marginRight: -spacing.xs },
  titles: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    marginRight: spacing.sm,
  },
}));
