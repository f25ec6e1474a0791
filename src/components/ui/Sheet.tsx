import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, radii, spacing } from '../../theme';
import { QueuedModal } from './QueuedModal';
import { Text } from './Text';
import { useSheetMotion } from './useSheetMotion';

export interface SheetProps extends PropsWithChildren {
  isVisible: boolean;
  /** Called after a backdrop tap, a downward drag or the Android back button. */
  onClose: () => void;
  title?: string;
  /** False ignores the backdrop, the drag and the back button, such as during a request. */
  isDismissible?: boolean;
  /** False omits the padded scroll view, for content that scrolls by itself. */
  isScrollable?: boolean;
}

/**
 * A modal bottom sheet. It unmounts as soon as `isVisible` is false, because iOS cannot present
 * another modal while this one is animating out.
 */
export function Sheet({ isVisible, ...sheetProps }: SheetProps): ReactNode {
  // When a notification opens another screen, iOS would keep the modal above it. Android would
  // dismiss the modal without an event, and it would then block the queue.
  const isFocused = useIsFocused();
  if (!isVisible || !isFocused) return null;
  return (
    <QueuedModal>
      <VisibleSheet {...sheetProps} />
    </QueuedModal>
  );
}

function VisibleSheet({
  onClose,
  title,
  isDismissible = true,
  isScrollable = true,
  children,
}: Omit<SheetProps, 'isVisible'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { dismissSheet, dragGesture, backdropStyle, slideStyle } = useSheetMotion(
    isDismissible,
    onClose,
  );

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={dismissSheet}>
      {/* On Android a modal is a separate window, which needs its own gesture root. */}
      <GestureHandlerRootView>
        <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]} />
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={styles.container}
        >
          <Pressable
            role="button"
            aria-label={t('close')}
            onPress={dismissSheet}
            style={[styles.dismissArea, { minHeight: insets.top + spacing.xxl }]}
          />
          <Animated.View
            testID="sheet"
            onAccessibilityEscape={dismissSheet}
            style={[styles.sheet, { paddingBottom: insets.bottom }, slideStyle]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} style={styles.header}>
                <View style={styles.handle} />
                {title ? (
                  <Text role="heading" variant="title">
                    {title}
                  </Text>
                ) : null}
              </View>
            </GestureDetector>
            {isScrollable ? (
              <ScrollView
                alwaysBounceVertical={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            ) : (
              children
            )}
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.scrim },
  container: { flex: 1 },
  dismissArea: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  header: { paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginBottom: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  content: { gap: spacing.lg, paddingHorizontal: spacing.screen, paddingBottom: spacing.lg },
}));
