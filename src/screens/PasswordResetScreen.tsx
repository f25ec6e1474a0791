import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/ui';
import { ResetConfirmationForm } from '../features/authentication/ResetConfirmationForm';
import { ResetRequestForm } from '../features/authentication/ResetRequestForm';
import type { StackScreenProps } from '../lib/routes';

export function PasswordResetScreen({ route }: StackScreenProps<'PasswordReset'>): ReactNode {
  const { t } = useTranslation('authentication');
  const [identifier, setIdentifier] = useState(route.params?.identifier ?? '');
  const [isCodeRequested, setIsCodeRequested] = useState(false);

  // Going back from the second step returns to the first, to correct a mistyped identifier.
  usePreventRemove(isCodeRequested, () => setIsCodeRequested(false));

  return (
    <Screen title={t('passwordReset.title')}>
      {isCodeRequested ? (
        <ResetConfirmationForm identifier={identifier} />
      ) : (
        <ResetRequestForm
          initialIdentifier={identifier}
          onCodeRequested={(requestedIdentifier) => {
            setIdentifier(requestedIdentifier);
            setIsCodeRequested(true);
          }}
        />
      )}
    </Screen>
  );
}
