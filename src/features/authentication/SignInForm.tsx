import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { Banner, Button, ErrorBanner } from '../../components/ui';
import { useFormMutation } from '../../components/useFormMutation';
import { useServices } from '../../context/services';
import { spacing } from '../../theme';
import { useLinkedCode } from '../codes/linkedCode';
import { UnsentCallWarning } from '../sos/UnsentCallWarning';
import { CurrentPasswordField, IdentifierField } from './fields';
import { buildIdentifierSchema, currentPasswordSchema } from './schemas';
import { useSessionRequests } from './useSessionRequests';

interface SignInFormProps {
  onForgotPassword: (typedIdentifier: string) => void;
}

export function SignInForm({ onForgotPassword }: SignInFormProps): ReactNode {
  const { t } = useTranslation('authentication');
  const { defaultCountry } = useServices().settings;
  const { signIn } = useSessionRequests();
  const { linkedCode } = useLinkedCode();
  const form = useForm({
    resolver: zodResolver(
      z.object({
        identifier: buildIdentifierSchema(defaultCountry),
        password: currentPasswordSchema,
      }),
    ),
    defaultValues: { identifier: '', password: '' },
  });
  const { submitForm, isPending, error } = useFormMutation(form, signIn);

  return (
    <View style={styles.form}>
      <UnsentCallWarning />
      {linkedCode && (
        <Banner
          tone="primary"
          icon="qr-code-outline"
          title={t(`signIn.linkedCodeTitles.${linkedCode.kind}`)}
          message={t('signIn.linkedCodeMessage')}
        />
      )}
      <IdentifierField
        control={form.control}
        name="identifier"
        icon="person-outline"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <CurrentPasswordField
        control={form.control}
        name="password"
        icon="lock-closed-outline"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <Button
        variant="text"
        isCompact
        label={t('signIn.forgotPassword')}
        onPress={() => onForgotPassword(form.getValues('identifier'))}
        style={styles.forgotPassword}
      />
      <ErrorBanner error={error} onRetry={submitForm} />
      <Button label={t('signIn.submit')} isPending={isPending} onPress={submitForm} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.xxl,
  },
  forgotPassword: { alignSelf: 'flex-end', marginVertical: -14 },
});
