import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from './ConfirmationSheet';

interface DiscardPrompt {
  /** The confirmation sheet, to render anywhere in the screen. */
  discardPrompt: ReactNode;
  /** Call before navigating away after a successful save. */
  allowExit: () => void;
  /** Goes back without a prompt, unless the user has left while the save was pending. */
  closeScreen: () => void;
}

/** Asks for confirmation before the route is removed while `hasChanges` is true. */
export function useDiscardPrompt(hasChanges: boolean): DiscardPrompt {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isExitAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isExitAllowed.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function allowExit(): void {
    isExitAllowed.current = true;
  }

  return {
    allowExit,
    closeScreen() {
      allowExit();
      if (navigation.isFocused()) navigation.goBack();
    },
    discardPrompt: blockedAction && (
      <ConfirmationSheet
        isVisible
        isDestructive
        title={t('discardChanges.title')}
        message={t('discardChanges.message')}
        confirmLabel={t('discardChanges.confirm')}
        cancelLabel={t('discardChanges.cancel')}
        onClose={() => setBlockedAction(null)}
        onConfirm={() => {
          setBlockedAction(null);
          navigation.dispatch(blockedAction);
        }}
      />
    ),
  };
}
