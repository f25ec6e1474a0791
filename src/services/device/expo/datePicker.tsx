import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { useLanguage } from '../../../i18n';
import { useTheme } from '../../../theme';
import type { DatePicker, DatePickerOptions, InlineDatePickerProps } from '../types';

function openDialog(options: DatePickerOptions): Promise<Date | null> {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      ...options,
      onValueChange: (_event, value) => resolve(value),
      onDismiss: () => resolve(null),
      onError: () => resolve(null),
    });
  });
}

function InlinePicker({ onChange, ...options }: InlineDatePickerProps): ReactElement {
  const { colors, isDark } = useTheme();
  const { language } = useLanguage();

  return (
    <DateTimePicker
      {...options}
      display={options.mode === 'date' ? 'inline' : 'spinner'}
      locale={language}
      accentColor={colors.primary}
      themeVariant={isDark ? 'dark' : 'light'}
      onValueChange={(_event, value) => onChange(value)}
    />
  );
}

export const nativeDatePicker: DatePicker =
  Platform.OS === 'android'
    ? { presentation: 'dialog', openDialog }
    : { presentation: 'inline', InlinePicker };
