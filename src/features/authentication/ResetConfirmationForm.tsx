import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { Banner, Button, Card, ErrorBanner, FormContent, FormTextField } from '../../components/ui';
import { useFormMutation } from '../../components/useFormMutation';
import { formatPhone } from '../../lib/formatPhone';
import { typography } from '../../theme';
import { NewPasswordField } from './fields';
import { isEmail } from './identifiers';
import { ResendCodeButton } from './ResendCodeButton';
import { newPasswordSchema, resetCodeSchema } from './schemas';
import { useSessionRequests } from './useSessionRequests';

const confirmationSchema = z.object({ code: resetCodeSchema, newPassword: newPasswordSchema });

export function ResetConfirmationForm({ identifier }: { identifier: string }): ReactNode {
  const { t } = useTranslation('authentication');
  const { resetPassword } = useSessionRequests();
  const form = useForm({
    resolver: zodResolver(confirmationSchema),
    defaultValues: { code: '', newPassword: '' },
  });
  const { submitForm, isPending, error } = useFormMutation(form, (values) =>
    resetPassword({ identifier, ...values }),
  );
  const isSentByMail = isEmail(identifier);

  return (
    <FormContent
      footer={
        <>
          <ErrorBanner error={error} onRetry={submitForm} />
          <Button label={t('passwordReset.submit')} isPending={isPending} onPress={submitForm} />
        </>
      }
    >
      <Banner
        tone="primary"
        icon={isSentByMail ? 'mail-outline' : 'chatbubble-outline'}
        title={t(isSentByMail ? 'passwordReset.mailSent' : 'passwordReset.smsSent')}
        message={t('passwordReset.sentMessage', {
          identifier: isSentByMail ? identifier : formatPhone(identifier),
        })}
      />
      <Card>
        <FormTextField
          control={form.control}
          name="code"
          label={t('fields.code')}
          keyboardType="number-pad"
          autoComplete="one-time-code"
          autoFocus
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('newPassword')}
          style={styles.code}
        />
        <NewPasswordField
          control={form.control}
          name="newPassword"
          returnKeyType="go"
          onSubmitEditing={submitForm}
        />
      </Card>
      <ResendCodeButton identifier={identifier} />
    </FormContent>
  );
}

const styles = StyleSheet.create({
  code: {
    fontFamily: typography.title.fontFamily,
    fontSize: typography.title.fontSize,
    letterSpacing: 6,
  },
});
