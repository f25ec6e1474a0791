import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  Button,
  Card,
  ErrorBanner,
  FormContent,
  Row,
  RowGroup,
  Screen,
  SectionHeader,
  useDiscardPrompt,
} from '../components/ui';
import { useFormMutation } from '../components/useFormMutation';
import { useServices } from '../context/services';
import { IdentifierField, NameField, NewPasswordField } from '../features/authentication/fields';
import {
  buildIdentifierSchema,
  nameSchema,
  newPasswordSchema,
} from '../features/authentication/schemas';
import { useSessionRequests } from '../features/authentication/useSessionRequests';

export function RegisterScreen(): ReactNode {
  const { t } = useTranslation('authentication');
  const { defaultCountry } = useServices().settings;
  const { registerAccount } = useSessionRequests();
  const form = useForm({
    resolver: zodResolver(
      z.object({
        name: nameSchema,
        identifier: buildIdentifierSchema(defaultCountry),
        password: newPasswordSchema,
      }),
    ),
    defaultValues: { name: '', identifier: '', password: '' },
  });
  const { discardPrompt } = useDiscardPrompt(form.formState.isDirty);
  const { submitForm, isPending, error } = useFormMutation(form, registerAccount);

  return (
    <Screen title={t('register.title')}>
      <FormContent
        footer={
          <>
            <ErrorBanner error={error} onRetry={submitForm} />
            <Button label={t('register.submit')} isPending={isPending} onPress={submitForm} />
          </>
        }
      >
        <Card>
          <NameField
            control={form.control}
            name="name"
            returnKeyType="next"
            onSubmitEditing={() => form.setFocus('identifier')}
          />
          <IdentifierField
            control={form.control}
            name="identifier"
            returnKeyType="next"
            onSubmitEditing={() => form.setFocus('password')}
          />
          <NewPasswordField
            control={form.control}
            name="password"
            label={t('fields.password')}
            returnKeyType="go"
            onSubmitEditing={submitForm}
          />
        </Card>
        <SectionHeader title={t('register.nextSteps')} />
        <RowGroup>
          <Row
            icon="truck-outline"
            title={t('register.driverTitle')}
            subtitle={t('register.driverMessage')}
          />
          <Row
            icon="heart-outline"
            title={t('register.familyTitle')}
            subtitle={t('register.familyMessage')}
          />
          <Row
            icon="shield-checkmark-outline"
            title={t('register.staffTitle')}
            subtitle={t('register.staffMessage')}
          />
        </RowGroup>
      </FormContent>
      {discardPrompt}
    </Screen>
  );
}
