import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { SubmitButton } from '../components/SubmitButton';
import {
  Banner,
  Card,
  ErrorBanner,
  FormContent,
  Screen,
  showToast,
  useDiscardPrompt,
} from '../components/ui';
import { useFormMutation } from '../components/useFormMutation';
import { useAccountRequests } from '../features/account/useAccountRequests';
import { CurrentPasswordField, NewPasswordField } from '../features/authentication/fields';
import { currentPasswordSchema, newPasswordSchema } from '../features/authentication/schemas';

const passwordChangeSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});

export function ChangePasswordScreen(): ReactNode {
  const { t } = useTranslation('account', { keyPrefix: 'password' });
  const { changePassword } = useAccountRequests();
  const form = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const { discardPrompt, closeScreen } = useDiscardPrompt(form.formState.isDirty);
  const { submitForm, isPending, error } = useFormMutation(form, async (passwords) => {
    await changePassword(passwords);
    showToast(t('saved'));
    closeScreen();
  });

  return (
    <Screen title={t('title')}>
      <FormContent
        footer={
          <>
            <ErrorBanner error={error} />
            <SubmitButton label={t('submit')} isPending={isPending} onPress={submitForm} />
          </>
        }
      >
        <Card>
          <CurrentPasswordField
            control={form.control}
            name="currentPassword"
            label={t('current')}
            returnKeyType="next"
            onSubmitEditing={() => form.setFocus('newPassword')}
          />
          <NewPasswordField
            control={form.control}
            name="newPassword"
            returnKeyType="done"
            onSubmitEditing={submitForm}
          />
        </Card>
        <Banner tone="primary" icon="shield-checkmark-outline" title={t('consequence')} />
      </FormContent>
      {discardPrompt}
    </Screen>
  );
}
