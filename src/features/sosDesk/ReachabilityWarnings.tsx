import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row, RowGroup, Text } from '../../components/ui';
import { useCurrentUser } from '../../context/authentication';
import { useServices } from '../../context/services';
import { usePermission } from '../../context/usePermission';
import { spacing } from '../../theme';
import { useReachability } from './queries';

interface Warning {
  reason: string;
  /** Set if the administrator can remove the cause. */
  onPress?: () => void;
}

function usePushWarning(): Warning | null {
  const { t } = useTranslation('sosDesk', { keyPrefix: 'reachability' });
  const { permission, requestPermission } = usePermission(useServices().pushGateway);
  const { data: reachability } = useReachability();

  if (!reachability || !permission) return null;
  if (!reachability.isPushAvailable) return { reason: t('unavailable') };
  if (permission !== 'granted') {
    return { reason: t('notificationsOff'), onPress: () => void requestPermission() };
  }
  return reachability.hasPushToken ? null : { reason: t('noPushToken') };
}

function useVoiceWarning(): Warning | null {
  const { t } = useTranslation('sosDesk', { keyPrefix: 'reachability' });
  const navigation = useNavigation();
  const { phone } = useCurrentUser();
  const { data: reachability } = useReachability();

  if (!reachability) return null;
  if (!reachability.isVoiceAvailable) return { reason: t('unavailable') };
  return phone ? null : { reason: t('noPhone'), onPress: () => navigation.navigate('Profile') };
}

/** States why an SOS could not reach this administrator while the app is closed. */
export function ReachabilityWarnings(): ReactNode {
  const { t } = useTranslation('sosDesk', { keyPrefix: 'reachability' });
  const rows = [
    { icon: 'notifications-off-outline', title: t('noPush'), warning: usePushWarning() },
    { icon: 'call-outline', title: t('noVoice'), warning: useVoiceWarning() },
  ] as const;
  if (rows.every(({ warning }) => !warning)) return null;

  return (
    <View style={styles.section}>
      <Text role="heading" variant="label" weight="medium" color="onWarningContainer">
        {t('title')}
      </Text>
      <RowGroup>
        {rows.map(
          ({ icon, title, warning }) =>
            warning && (
              <Row
                key={icon}
                icon={icon}
                tone="warning"
                title={title}
                subtitle={warning.reason}
                onPress={warning.onPress}
              />
            ),
        )}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm, marginTop: spacing.lg } });
