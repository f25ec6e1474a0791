import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { createStyles, spacing } from '../../theme';
import { useBottomPadding } from './useBottomPadding';

/** Space below the caret for the rest of the focused field and its error message. */
const CARET_CLEARANCE = 56;

interface FormContentProps extends PropsWithChildren {
  /** Pinned to the bottom of the screen, or to the top of the keyboard while it is open. */
  footer: ReactNode;
}

/** The scrolling body of a form. It keeps the focused field above the keyboard and the footer. */
export function FormContent({ footer, children }: FormContentProps): ReactNode {
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  const [footerHeight, setFooterHeight] = useState(0);
  // The keyboard covers the safe area, so that part of the footer slides behind it.
  const hiddenFooterHeight = paddingBottom - spacing.md;

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight - hiddenFooterHeight + CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: hiddenFooterHeight }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        style={[styles.footer, { paddingBottom }]}
      >
        {footer}
      </KeyboardStickyView>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingBottom: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
