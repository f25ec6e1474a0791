import type { PropsWithChildren, ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SubmitButton } from '../../components/SubmitButton';
import { Card, FormContent, Text, TextField } from '../../components/ui';
import { translateError } from '../../i18n';
import { fontFamilies, typography } from '../../theme';
import { parseTypedCode } from './codeLinks';
import type { CodeInputProps } from './types';

/** Manual entry of a code. `children` follow the field. */
export function CodeForm(props: PropsWithChildren<CodeInputProps>): ReactNode {
  const { kind, instruction, isPending, error, onSubmit, onReset, children } = props;
  const { t } = useTranslation('codes');
  const form = useForm({ defaultValues: { text: '' } });

  const submitCode = form.handleSubmit(({ text }) => {
    const accessCode = parseTypedCode(text, kind);
    if (!accessCode) form.setError('text', { message: t('form.wrongLength') });
    else if (!isPending) onSubmit(accessCode);
  });

  return (
    <FormContent
      footer={<SubmitButton label={t('form.submit')} isPending={isPending} onPress={submitCode} />}
    >
      <Card>
        <Text color="textSecondary">{instruction}</Text>
        <Controller
          control={form.control}
          name="text"
          rules={{ onChange: () => error && onReset() }}
          render={({ field, fieldState }) => (
            <TextField
              autoFocus
              label={t(`form.labels.${kind}`)}
              hint={t('form.hint')}
              error={fieldState.error?.message ?? (error ? translateError(error) : undefined)}
              autoCapitalize="characters"
              autoComplete="off"
              autoCorrect={false}
              keyboardType="ascii-capable"
              returnKeyType="go"
              value={field.value}
              onChangeText={field.onChange}
              onSubmitEditing={submitCode}
              style={styles.input}
            />
          )}
        />
      </Card>
      {children}
    </FormContent>
  );
}

const styles = StyleSheet.create({
  input: {
    fontFamily: fontFamilies.semibold,
    fontSize: typography.title.fontSize,
    letterSpacing: 4,
  },
});
