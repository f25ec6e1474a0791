import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Divider, Icon, Text } from '../../components/ui';
import { spacing } from '../../theme';

/** States what an account deletion removes and what it keeps. */
export function DeletionSummary(): ReactNode {
  const { t } = useTranslation('account', { keyPrefix: 'deletion' });
  return (
    <Card>
      <Text role="heading" weight="semibold">
        {t('deletedTitle')}
      </Text>
      <SummaryLine isDeleted text={t('deletedProfile')} />
      <SummaryLine isDeleted text={t('deletedSharing')} />
      <SummaryLine isDeleted text={t('deletedSos')} />
      <Divider />
      <Text role="heading" weight="semibold">
        {t('keptTitle')}
      </Text>
      <SummaryLine text={t('keptVehicles')} />
      <SummaryLine text={t('keptRecords')} />
    </Card>
  );
}

function SummaryLine({ text, isDeleted }: { text: string; isDeleted?: boolean }): ReactNode {
  return (
    <View style={styles.line}>
      {isDeleted ? (
        <Icon name="close-circle" color="onErrorContainer" />
      ) : (
        <Icon name="checkmark-circle" color="textSecondary" />
      )}
      <Text variant="label" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1, paddingTop: 1 },
});
