import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, IconButton, Panel, Text, Touchable } from '../../components/ui';
import { useCurrentUser } from '../../context/authentication';
import { createStyles, radii, sizes, spacing } from '../../theme';
import { useUnreadAlarmCount } from '../alarms/queries';

/** The navy header of the Home screen. `children` follow the title and the officer's search. */
export function HomePanel({
  vehicleCount,
  children,
}: PropsWithChildren<{ vehicleCount: number }>): ReactNode {
  const { t } = useTranslation(['home', 'common', 'plateSearch']);
  const styles = useStyles();
  const navigation = useNavigation();
  const { name, role, companyName } = useCurrentUser();
  const unreadCount = useUnreadAlarmCount().data ?? 0;

  return (
    <Panel rings="corner">
      <View style={styles.titleRow}>
        <View style={styles.text}>
          <Text variant="label" color="inverseTextSecondary" numberOfLines={1}>
            {companyName ?? t(`common:roles.${role}`)}
          </Text>
          <Text role="heading" variant="title" color="inverseText" numberOfLines={1}>
            {vehicleCount > 1
              ? t(role === 'officer' ? 'recentCount' : 'vehicleCount', { count: vehicleCount })
              : t('welcome', { name: name.split(' ')[0] ?? name })}
          </Text>
        </View>
        <IconButton
          variant="inverse"
          icon="notifications-outline"
          accessibilityLabel={
            unreadCount > 0 ? t('unreadAlarms', { count: unreadCount }) : t('alarms')
          }
          badgeCount={unreadCount}
          onPress={() => navigation.navigate('Alarms')}
        />
      </View>
      {role === 'officer' && (
        <Touchable
          style={styles.search}
          onPress={() =>
            navigation.navigate('Tabs', {
              screen: 'PlateSearch',
              params: { shouldFocusSearch: true },
            })
          }
        >
          <Icon name="search" color="textSecondary" />
          <Text color="textSecondary" style={styles.text}>
            {t('plateSearch:placeholder')}
          </Text>
        </Touchable>
      )}
      {children}
    </Panel>
  );
}

const useStyles = createStyles(({ colors }) => ({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  search: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.control,
    paddingHorizontal: 14,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceRaised,
  },
}));
