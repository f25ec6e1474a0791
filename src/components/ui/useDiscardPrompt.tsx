import {
  StackActions,
  useNavigation,
  usePreventRemove,
  useRoute,
  type NavigationAction,
} from '@react-navigation/native';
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
  const route = useRoute();
  const isExitAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isExitAllowed.current) return navigation.dispatch(data.action);
    // An action can remove several routes, and only the focused one can show a sheet.
    if (!navigation.isFocused()) navigation.dispatch(StackActions.popTo(route.name, route.params));
    setBlockedAction(data.action);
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
          allowExit();
          navigation.dispatch(blockedAction);
        }}
      />
    ),
  };
}
