import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Button } from './Button';
import { ErrorBanner } from './ErrorBanner';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

interface ConfirmationSheetProps extends Pick<SheetProps, 'isVisible' | 'onClose' | 'children'> {
  title: string;
  /** The consequence of confirming. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The sheet stays open until the caller hides it. */
  onConfirm: () => void;
  isDestructive?: boolean;
  isPending?: boolean;
  error?: unknown;
}

export function ConfirmationSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive,
  isPending,
  error,
  children,
  ...sheetProps
}: ConfirmationSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps} isDismissible={!isPending}>
      <Text color="textSecondary">{message}</Text>
      {children}
      <ErrorBanner error={error} />
      <View style={styles.actions}>
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          isPending={isPending}
          onPress={onConfirm}
        />
        <Button
          variant="secondary"
          label={cancelLabel ?? t('cancel')}
          isDisabled={isPending}
          onPress={sheetProps.onClose}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm, marginTop: spacing.xs },
});
