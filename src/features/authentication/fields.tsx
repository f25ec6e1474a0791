import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField, type FormTextFieldProps } from '../../components/ui';
import { passwordLimits } from './schemas';

type FieldProps<Values extends FieldValues, Output> = Omit<
  FormTextFieldProps<Values, Output>,
  'label'
> & { label?: string };

export function NameField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
): ReactNode {
  const { t } = useTranslation('authentication', { keyPrefix: 'fields' });
  return (
    <FormTextField
      label={t('name')}
      placeholder={t('namePlaceholder')}
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
      {...props}
    />
  );
}

export function IdentifierField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
): ReactNode {
  const { t } = useTranslation('authentication', { keyPrefix: 'fields' });
  return (
    <FormTextField
      label={t('identifier')}
      placeholder={t('identifierPlaceholder')}
      keyboardType="email-address"
      autoCapitalize="none"
      autoComplete="username"
      autoCorrect={false}
      {...props}
    />
  );
}

export function CurrentPasswordField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
): ReactNode {
  const { t } = useTranslation('authentication', { keyPrefix: 'fields' });
  return (
    <FormTextField
      isPassword
      label={t('password')}
      placeholder={t('passwordPlaceholder')}
      autoComplete="current-password"
      {...props}
    />
  );
}

export function NewPasswordField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
): ReactNode {
  const { t } = useTranslation('authentication', { keyPrefix: 'fields' });
  return (
    <FormTextField
      isPassword
      label={t('newPassword')}
      placeholder={t('newPasswordPlaceholder')}
      hint={t('newPasswordHint', passwordLimits)}
      autoComplete="new-password"
      {...props}
    />
  );
}
