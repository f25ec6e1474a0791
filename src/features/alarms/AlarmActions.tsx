import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, ButtonRow, Text, useBottomPadding } from '../../components/ui';
import { useConnectivity } from '../../context/connectivity';
import { createStyles, spacing } from '../../theme';
import type { AlarmAction } from './types';

interface AlarmActionsProps {
  canAcknowledge: boolean;
  onSelect: (action: AlarmAction) => void;
}

/** The footer with which an administrator handles an active alarm. */
export function AlarmActions({ canAcknowledge, onSelect }: AlarmActionsProps): ReactNode {
  const { t } = useTranslation(['alarms', 'common']);
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  const { isOnline } = useConnectivity();

  return (
    <View style={[styles.footer, { paddingBottom }]}>
      {!isOnline && (
        <Text variant="label" color="textSecondary" align="center">
          {t('common:offlineEditing')}
        </Text>
      )}
      <ButtonRow>
        <Button
          variant={canAcknowledge ? 'secondary' : 'primary'}
          label={t('handling.close.action')}
          isDisabled={!isOnline}
          onPress={() => onSelect('close')}
        />
        {canAcknowledge && (
          <Button
            label={t('handling.acknowledge.action')}
            isDisabled={!isOnline}
            onPress={() => onSelect('acknowledge')}
          />
        )}
      </ButtonRow>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
