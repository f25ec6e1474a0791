import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SubmitButton } from '../components/SubmitButton';
import {
  Card,
  ErrorBanner,
  FormContent,
  FormTextField,
  Screen,
  showToast,
  useDiscardPrompt,
} from '../components/ui';
import { useFormMutation } from '../components/useFormMutation';
import { useCurrentUser } from '../context/authentication';
import { useServices } from '../context/services';
import { ProfileCard } from '../features/account/ProfileCard';
import { buildProfileSchema, hasIdentifierChange } from '../features/account/profileSchema';
import { useAccountRequests } from '../features/account/useAccountRequests';
import { CurrentPasswordField, NameField } from '../features/authentication/fields';
import { formatPhone } from '../lib/formatPhone';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation('account', { keyPrefix: 'profile' });
  const user = useCurrentUser();
  const { defaultCountry } = useServices().settings;
  const { updateProfile } = useAccountRequests();
  const form = useForm({
    resolver: zodResolver(buildProfileSchema(user, defaultCountry)),
    defaultValues: {
      name: user.name,
      phone: formatPhone(user.phone ?? ''),
      email: user.email ?? '',
      password: '',
    },
  });
  const { control } = form;
  const [phone, email] = useWatch({ control, name: ['phone', 'email'] });
  const needsPassword = hasIdentifierChange(user, phone, email, defaultCountry);
  const { discardPrompt, closeScreen } = useDiscardPrompt(form.formState.isDirty);
  const { submitForm, isPending, error } = useFormMutation(form, async (profile) => {
    await updateProfile(needsPassword ? profile : { name: profile.name });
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
        <ProfileCard />
        <Card>
          <NameField
            control={control}
            name="name"
            returnKeyType="next"
            onSubmitEditing={() => form.setFocus('phone')}
          />
          <FormTextField
            control={control}
            name="phone"
            label={t('phone')}
            placeholder={t('phonePlaceholder')}
            hint={user.companyId ? t('phoneHint') : undefined}
            keyboardType="phone-pad"
            autoComplete="tel"
            returnKeyType="next"
            onSubmitEditing={() => form.setFocus('email')}
          />
          <FormTextField
            control={control}
            name="email"
            label={t('email')}
            placeholder={t('emailPlaceholder')}
            keyboardType="email-address"
            autoCapitalize="none"
            autoComplete="email"
            autoCorrect={false}
            returnKeyType={needsPassword ? 'next' : 'done'}
            onSubmitEditing={needsPassword ? () => form.setFocus('password') : submitForm}
          />
          {needsPassword && (
            <CurrentPasswordField
              control={control}
              name="password"
              hint={t('passwordHint')}
              returnKeyType="done"
              onSubmitEditing={submitForm}
            />
          )}
        </Card>
      </FormContent>
      {discardPrompt}
    </Screen>
  );
}
