import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName, Panel, Rings, Text, useAnnouncement } from '../../components/ui';
import { useServices } from '../../context/services';
import { type ColorName, radii, spacing, useTheme } from '../../theme';
import type { CallStatus } from './callStatus';
import { EmergencyButton } from './EmergencyButton';
import { SosLayout } from './SosLayout';

interface StatusAppearance {
  icon: IconName;
  color: ColorName;
  /** True if nobody is known to be helping, which makes the emergency button the main action. */
  isUrgent: boolean;
}

const appearances: Record<CallStatus, StatusAppearance> = {
  sending: { icon: 'radio-outline', color: 'inversePrimary', isUrgent: false },
  queued: { icon: 'cloud-offline', color: 'inverseWarning', isUrgent: true },
  unconfirmed: { icon: 'sync', color: 'inverseWarning', isUrgent: true },
  refused: { icon: 'warning', color: 'inverseError', isUrgent: true },
  noAdmin: { icon: 'warning', color: 'inverseError', isUrgent: true },
  sent: { icon: 'paper-plane', color: 'inversePrimary', isUrgent: false },
  unanswered: { icon: 'time', color: 'inverseWarning', isUrgent: true },
  received: { icon: 'headset', color: 'inverseSuccess', isUrgent: false },
  resolved: { icon: 'shield-checkmark', color: 'inverseSuccess', isUrgent: false },
};

export function StatusView({
  status,
  children,
}: PropsWithChildren<{ status: CallStatus }>): ReactNode {
  const { t } = useTranslation('sos');
  const { colors } = useTheme();
  const { haptics } = useServices();
  const { icon, color, isUrgent } = appearances[status];
  const title = t(`status.${status}.title`);
  const message = t(`status.${status}.message`);

  useAnnouncement(`${title}. ${message}`);

  useEffect(() => {
    if (status !== 'sending') haptics.playFeedback(isUrgent ? 'error' : 'success');
  }, [haptics, isUrgent, status]);

  const panel = (
    <Panel style={styles.panel}>
      <View style={[styles.icon, { backgroundColor: colors[color] }]}>
        <Rings />
        <Icon name={icon} size={36} color="inverseSurface" />
      </View>
      <Text role="heading" variant="display" color="inverseText" align="center">
        {title}
      </Text>
      <Text color="inverseTextSecondary" align="center">
        {message}
      </Text>
    </Panel>
  );

  return (
    <SosLayout panel={panel}>
      <EmergencyButton isPrimary={isUrgent} />
      {children}
    </SosLayout>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.xxl },
  icon: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
    borderRadius: radii.full,
  },
});
