import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Text } from '../../components/ui';
import { joinDetails } from '../../lib/formatText';
import { spacing } from '../../theme';
import type { SosCall } from '../sos/types';

/** The driver, vehicle and address of a call, above one line of `detail`. */
export function CallerSummary({ call, detail }: { call: SosCall; detail: string }): ReactNode {
  const { t } = useTranslation('sosDesk');

  return (
    <View accessible style={styles.summary}>
      <Avatar name={call.driverName} />
      <View style={styles.text}>
        <Text weight="medium">{joinDetails(call.driverName, call.plate ?? t('noVehicle'))}</Text>
        <Text variant="label">{call.position?.address ?? t('noPosition')}</Text>
        <Text variant="label" color="textSecondary">
          {detail}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.xxs },
});
