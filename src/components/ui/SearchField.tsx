import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useTheme } from '../../theme';
import { IconButton } from './IconButton';
import { InputBox, type InputBoxProps } from './InputBox';

interface SearchFieldProps extends InputBoxProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessibility label. */
  placeholder: string;
  /** True on the navy panel. */
  isInverse?: boolean;
}

export function SearchField({ isInverse, boxStyle, ...inputProps }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <InputBox
      role="searchbox"
      aria-label={inputProps.placeholder}
      icon="search"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="search"
      boxStyle={[isInverse && { backgroundColor: colors.surfaceRaised }, boxStyle]}
      trailing={
        inputProps.value !== '' && (
          <IconButton
            icon="close-circle"
            color="textSecondary"
            accessibilityLabel={t('clearSearch')}
            onPress={() => inputProps.onChangeText('')}
          />
        )
      }
      {...inputProps}
    />
  );
}
