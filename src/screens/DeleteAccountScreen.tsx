import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { SubmitButton } from '../components/SubmitButton';
import {
  Card,
  ConfirmationSheet,
  ErrorBanner,
  FormContent,
  Screen,
  showToast,
} from '../components/ui';
import { useFormMutation } from '../components/useFormMutation';
import { DeletionSummary } from '../features/account/DeletionSummary';
import { useAccountRequests } from '../features/account/useAccountRequests';
import { CurrentPasswordField } from '../features/authentication/fields';
import { currentPasswordSchema } from '../features/authentication/schemas';

const deletionSchema = z.object({ password: currentPasswordSchema });

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation('account', { keyPrefix: 'deletion' });
  const { deleteAccount } = useAccountRequests();
  const [isConfirming, setIsConfirming] = useState(false);
  const form = useForm({ resolver: zodResolver(deletionSchema), defaultValues: { password: '' } });
  const { submitForm, isPending, error } = useFormMutation(form, async (confirmation) => {
    await deleteAccount(confirmation);
    showToast(t('deleted'));
  });
  const requestConfirmation = (): void => void form.handleSubmit(() => setIsConfirming(true))();

  return (
    <Screen title={t('title')}>
      <FormContent
        footer={
          <>
            <ErrorBanner error={error} />
            <SubmitButton
              variant="danger"
              label={t('title')}
              isPending={isPending}
              onPress={requestConfirmation}
            />
          </>
        }
      >
        <DeletionSummary />
        <Card>
          <CurrentPasswordField
            control={form.control}
            name="password"
            label={t('passwordLabel')}
            returnKeyType="done"
            onSubmitEditing={requestConfirmation}
          />
        </Card>
      </FormContent>
      <ConfirmationSheet
        isVisible={isConfirming}
        isDestructive
        title={t('confirmTitle')}
        message={t('confirmMessage')}
        confirmLabel={t('confirm')}
        cancelLabel={t('cancel')}
        onConfirm={() => {
          setIsConfirming(false);
          submitForm();
        }}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
