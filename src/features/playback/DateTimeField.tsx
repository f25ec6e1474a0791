import { set } from 'date-fns/set';
import { startOfDay } from 'date-fns/startOfDay';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DatePickerDialog } from '../../components/DatePickerDialog';
import { Icon, Text, Touchable } from '../../components/ui';
import { capitalizeText } from '../../lib/formatText';
import { formatDay, formatTime } from '../../lib/formatTime';
import { getServerTime } from '../../lib/serverClock';
import { createStyles, radii, sizes, spacing } from '../../theme';
import { getLatestSelectableDate } from './period';

const PICKER_MODES = ['date', 'time'] as const;
const PICKER_ICONS = { date: 'calendar-outline', time: 'time-outline' } as const;

interface DateTimeFieldProps {
  name: 'start' | 'end';
  value: Date;
  onChange: (value: Date) => void;
}

/** The date and the time have separate buttons, because Android has no picker for both. */
export function DateTimeField({ name, value, onChange }: DateTimeFieldProps): ReactNode {
  const { t } = useTranslation('playback');
  const styles = useStyles();
  const [pickerMode, setPickerMode] = useState<(typeof PICKER_MODES)[number]>();
  const texts = {
    date: capitalizeText(formatDay(value, getServerTime())),
    time: formatTime(value),
  };

  function confirmSelection(selection: Date): void {
    const [day, time] = pickerMode === 'date' ? [selection, value] : [value, selection];
    onChange(set(startOfDay(day), { hours: time.getHours(), minutes: time.getMinutes() }));
    setPickerMode(undefined);
  }

  return (
    <View style={styles.field}>
      <Text variant="label" weight="medium">
        {t(`range.${name}.label`)}
      </Text>
      <View style={styles.buttons}>
        {PICKER_MODES.map((mode) => (
          <Touchable
            key={mode}
            aria-label={`${t(`range.${name}.${mode}`)}: ${texts[mode]}`}
            onPress={() => setPickerMode(mode)}
            style={styles.button}
          >
            <Icon name={PICKER_ICONS[mode]} size={18} color="textSecondary" />
            <Text style={styles.value}>{texts[mode]}</Text>
          </Touchable>
        ))}
      </View>
      {pickerMode && (
        <DatePickerDialog
          title={t(`range.${name}.${pickerMode}`)}
          mode={pickerMode}
          value={value}
          maximumDate={pickerMode === 'date' ? getLatestSelectableDate() : undefined}
          onConfirm={confirmSelection}
          onDismiss={() => setPickerMode(undefined)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: spacing.sm },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceVariant,
  },
  value: { flexShrink: 1 },
}));
