import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastProvider, { Toast } from 'toastify-react-native';

import { translateError } from '../../i18n';
import { createStyles, floatingShadow, radii, spacing } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const SUCCESS_DURATION_MS = 3000;
const ERROR_DURATION_MS = 6000;

const renderers = {
  success: ({ text1 }: { text1: string }) => <ToastMessage message={text1} isError={false} />,
  error: ({ text1 }: { text1: string }) => <ToastMessage message={text1} isError />,
};

export function showToast(message: string): void {
  Toast.show({ type: 'success', text1: message, visibilityTime: SUCCESS_DURATION_MS });
}

/** For a failed action that has no form or sheet to show an `ErrorBanner` in. */
export function showErrorToast(error: unknown): void {
  Toast.show({ type: 'error', text1: translateError(error), visibilityTime: ERROR_DURATION_MS });
}

/** Displays toasts without intercepting touches. Render it once, after the navigator. */
export function ToastHost(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View style={styles.host}>
      <ToastProvider
        config={renderers}
        useModal={false}
        showProgressBar={false}
        topOffset={insets.top + spacing.sm}
      />
    </View>
  );
}

function ToastMessage({ message, isError }: { message: string; isError: boolean }): ReactNode {
  const styles = useStyles();
  useAnnouncement(message);

  return (
    <View style={styles.toast}>
      <Icon
        name={isError ? 'alert-circle' : 'checkmark-circle'}
        size={22}
        color={isError ? 'inverseError' : 'inverseSuccess'}
      />
      <Text variant="label" weight="medium" color="inverseText" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  host: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
  toast: {
    ...floatingShadow,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.inverseSurfaceVariant,
  },
  message: { flex: 1 },
}));
