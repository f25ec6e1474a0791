import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import type { ReactElement } from 'react';

import type { InlineDatePickerProps } from '../../src/services/device/types';
import { fontFamilies, radii, spacing, typography, useTheme } from '../../src/theme';

const INPUT_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function BrowserDatePicker(props: InlineDatePickerProps): ReactElement {
  const { mode, value, minimumDate, maximumDate, onChange } = props;
  const { colors, isDark } = useTheme();
  const pattern = INPUT_PATTERNS[mode];
  const formatLimit = (limit?: Date) => (limit && mode === 'date' ? format(limit, pattern) : '');

  return (
    <input
      type={mode}
      data-testid="date-picker"
      defaultValue={format(value, pattern)}
      min={formatLimit(minimumDate)}
      max={formatLimit(maximumDate)}
      onChange={({ target }) => {
        if (!target.value || !target.validity.valid) return;
        const date = parse(target.value, pattern, value);
        // Like the native pickers, a new date keeps the time of day.
        if (mode === 'date') date.setHours(value.getHours(), value.getMinutes());
        onChange(date);
      }}
      style={{
        alignSelf: 'stretch',
        padding: spacing.lg,
        border: 'none',
        borderRadius: radii.control,
        background: colors.surfaceVariant,
        color: colors.text,
        colorScheme: isDark ? 'dark' : 'light',
        fontFamily: fontFamilies.medium,
        fontSize: typography.body.fontSize,
      }}
    />
  );
}
