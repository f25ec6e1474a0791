import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { countCharacters } from '../../lib/formatText';
import { spacing } from '../../theme';
import { FieldError } from './FieldError';
import { IconButton } from './IconButton';
import { InputBox, type InputBoxProps } from './InputBox';
import { Text } from './Text';

export interface TextFieldProps extends Omit<InputBoxProps, 'isInvalid'> {
  label: string;
  /** Shown under the field while it has no error. */
  hint?: string;
  error?: string;
  /** Shows a counter. Unlike `maxLength`, it never truncates pasted text. */
  characterLimit?: number;
  /** Hides the text and adds a button that reveals it. */
  isPassword?: boolean;
}

export function TextField({
  label,
  hint,
  error,
  characterLimit,
  isPassword,
  ...inputProps
}: TextFieldProps): ReactNode {
  const Input = isPassword ? PasswordInput : InputBox;
  const characterCount = countCharacters(inputProps.value ?? '');

  return (
    <View style={styles.field}>
      <View style={styles.labelLine}>
        <Text variant="label" weight="medium" style={styles.label}>
          {label}
        </Text>
        {characterLimit !== undefined && (
          <Text
            variant="caption"
            color={characterCount > characterLimit ? 'onErrorContainer' : 'textSecondary'}
            isTabular
          >
            {`${characterCount}/${characterLimit}`}
          </Text>
        )}
      </View>
      <Input
        aria-label={label}
        accessibilityHint={error ?? hint}
        isInvalid={Boolean(error)}
        {...inputProps}
      />
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="label" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

function PasswordInput(inputProps: InputBoxProps): ReactNode {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <InputBox
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isRevealed}
      trailing={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          color="textSecondary"
          accessibilityLabel={t(isRevealed ? 'hidePassword' : 'showPassword')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
