import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '../components/ui';
import { useCurrentUser } from '../context/authentication';
import { useUnreadNoticeCount } from '../features/notices/useUnreadNoticeCount';
import { useHasQueuedSosCall } from '../features/sos/useHasQueuedSosCall';
import { useWaitingCalls } from '../features/sosDesk/queries';
import { formatBadgeCount } from '../lib/formatText';
import type { TabParamList } from '../lib/routes';
import { HomeScreen } from '../screens/HomeScreen';
import { MeScreen } from '../screens/MeScreen';
import { NoticesScreen } from '../screens/NoticesScreen';
import { PlateSearchScreen } from '../screens/PlateSearchScreen';
import { SosDeskScreen } from '../screens/SosDeskScreen';
import { SosScreen } from '../screens/SosScreen';
import { VehiclesScreen } from '../screens/VehiclesScreen';
import { createStyles, fontFamilies, spacing, typography, useTheme } from '../theme';

const TAB_BAR_HEIGHT = 58;

const tabIcons: Record<keyof TabParamList, { active: IconName; inactive: IconName }> = {
  Home: { active: 'map', inactive: 'map-outline' },
  Vehicles: { active: 'truck', inactive: 'truck-outline' },
  PlateSearch: { active: 'truck', inactive: 'truck-outline' },
  Sos: { active: 'help-buoy', inactive: 'help-buoy-outline' },
  SosDesk: { active: 'help-buoy', inactive: 'help-buoy-outline' },
  Notices: { active: 'megaphone', inactive: 'megaphone-outline' },
  Me: { active: 'person', inactive: 'person-outline' },
};

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  const { t } = useTranslation('navigation');
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { role } = useCurrentUser();
  const badgeCounts: Partial<Record<keyof TabParamList, number>> = {
    Sos: useHasQueuedSosCall() ? 1 : 0,
    SosDesk: useWaitingCalls().length,
    Notices: useUnreadNoticeCount(),
  };

  function buildOptions(name: keyof TabParamList): BottomTabNavigationOptions {
    const label = t(`tabs.${name}`);
    const count = badgeCounts[name];
    const { active, inactive } = tabIcons[name];
    return {
      title: label,
      headerShown: false,
      tabBarIcon: ({ focused }) => (
        <Icon
          name={focused ? active : inactive}
          size={24}
          color={focused ? 'primary' : 'textSecondary'}
        />
      ),
      tabBarBadge: count ? formatBadgeCount(count) : undefined,
      tabBarAccessibilityLabel: count ? t('tabWithBadge', { label, count }) : label,
      tabBarAllowFontScaling: false,
      tabBarLabelPosition: 'below-icon',
      tabBarInactiveTintColor: colors.textSecondary,
      tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + insets.bottom }],
      tabBarLabelStyle: styles.label,
      tabBarBadgeStyle: styles.badge,
    };
  }

  return (
    <Tab.Navigator screenOptions={({ route }) => buildOptions(route.name)}>
      <Tab.Screen name="Home" component={HomeScreen} />
      {role === 'officer' ? (
        <Tab.Screen name="PlateSearch" component={PlateSearchScreen} />
      ) : (
        <Tab.Screen name="Vehicles" component={VehiclesScreen} />
      )}
      {role === 'driver' && <Tab.Screen name="Sos" component={SosScreen} />}
      {role === 'admin' && <Tab.Screen name="SosDesk" component={SosDeskScreen} />}
      <Tab.Screen name="Notices" component={NoticesScreen} />
      <Tab.Screen name="Me" component={MeScreen} />
    </Tab.Navigator>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { paddingTop: spacing.xxs, borderTopWidth: 1, elevation: 0 },
  label: { ...typography.caption, fontFamily: fontFamilies.medium, letterSpacing: -0.2 },
  badge: { fontFamily: fontFamilies.semibold, fontSize: 11, color: colors.onFill },
}));
