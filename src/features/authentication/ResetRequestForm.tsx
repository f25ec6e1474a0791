import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Banner, Button, Card, ErrorBanner, FormContent } from '../../components/ui';
import { useFormMutation } from '../../components/useFormMutation';
import { useServices } from '../../context/services';
import { hasErrorCode } from '../../services/api/errors';
import { IdentifierField } from './fields';
import { isEmail } from './identifiers';
import { buildIdentifierSchema } from './schemas';
import { useSessionRequests } from './useSessionRequests';

interface ResetRequestFormProps {
  initialIdentifier: string;
  onCodeRequested: (identifier: string) => void;
}

export function ResetRequestForm({
  initialIdentifier,
  onCodeRequested,
}: ResetRequestFormProps): ReactNode {
  const { t } = useTranslation('authentication', { keyPrefix: 'passwordReset' });
  const { defaultCountry } = useServices().settings;
  const { requestResetCode } = useSessionRequests();
  const [channel, setChannel] = useState<'sms' | 'mail'>('sms');
  const form = useForm({
    resolver: zodResolver(z.object({ identifier: buildIdentifierSchema(defaultCountry) })),
    defaultValues: { identifier: initialIdentifier },
  });
  const { submitForm, isPending, error } = useFormMutation(form, async ({ identifier }) => {
    setChannel(isEmail(identifier) ? 'mail' : 'sms');
    await requestResetCode(identifier);
    onCodeRequested(identifier);
  });

  return (
    <FormContent
      footer={
        <>
          {hasErrorCode(error, 'channel_unavailable') ? (
            <Banner
              icon="alert-circle-outline"
              title={t(`${channel}Unavailable`)}
              message={t(`${channel}UnavailableMessage`)}
            />
          ) : (
            <ErrorBanner error={error} onRetry={submitForm} />
          )}
          <Button label={t('sendCode')} isPending={isPending} onPress={submitForm} />
        </>
      }
    >
      <Banner
        tone="primary"
        icon="key-outline"
        title={t('requestTitle')}
        message={t('requestMessage')}
      />
      <Card>
        <IdentifierField
          control={form.control}
          name="identifier"
          autoFocus
          returnKeyType="send"
          onSubmitEditing={submitForm}
        />
      </Card>
    </FormContent>
  );
}
