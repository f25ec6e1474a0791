import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Card, Icon, Text } from '../../components/ui';
import { useCurrentUser } from '../../context/authentication';
import { joinDetails } from '../../lib/formatText';

/** A longer name gets smaller text and more room, so that it wraps between words. */
const MAX_SHORT_NAME_LENGTH = 24;

export function ProfileCard({ onPress }: { onPress?: () => void }): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const { name, role, companyName } = useCurrentUser();
  const isShortName = name.length <= MAX_SHORT_NAME_LENGTH;

  return (
    <Card onPress={onPress} accessibilityHint={onPress && t('editProfile')} style={styles.card}>
      <Avatar name={name} size={isShortName ? 56 : 48} />
      <View style={styles.text}>
        <Text variant={isShortName ? 'heading' : 'body'} weight="semibold">
          {name}
        </Text>
        <Text variant="label" color="textSecondary">
          {joinDetails(t(`common:roles.${role}`), role === 'driver' && companyName)}
        </Text>
      </View>
      {onPress && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
});
