import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps, Row, RowGroup, Text } from '../../components/ui';
import { useCurrentUser } from '../../context/authentication';
import { spacing } from '../../theme';
import { usePushPermission } from '../notifications/usePushPermission';
import { useReachability } from './queries';

interface Warning {
  reason: string;
  remedy?: Pick<ButtonProps, 'label' | 'onPress'>;
}

function usePushWarning(): Warning | null {
  const { t } = useTranslation('sosDesk', { keyPrefix: 'reachability' });
  const { permission, requestPermission } = usePushPermission();
  const { data: reachability } = useReachability();

  if (!reachability || !permission) return null;
  if (!reachability.isPushAvailable) return { reason: t('unavailable') };
  if (permission !== 'granted') {
    const onPress = () => void requestPermission();
    return { reason: t('notificationsOff'), remedy: { label: t('turnOn'), onPress } };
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
  const remedy = { label: t('addPhone'), onPress: () => navigation.navigate('Profile') };
  return phone ? null : { reason: t('noPhone'), remedy };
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
                trailing={
                  warning.remedy && <Button isCompact variant="tonal" {...warning.remedy} />
                }
              />
            ),
        )}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm, marginTop: spacing.lg } });
