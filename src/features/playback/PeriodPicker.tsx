import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { subDays } from 'date-fns/subDays';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DatePickerDialog } from '../../components/DatePickerDialog';
import { OptionSheet } from '../../components/ui';
import { getServerTime } from '../../lib/serverClock';
import { buildDayPeriod, getLatestSelectableDate, type Period } from './period';
import { RangeSheet } from './RangeSheet';

const CHOICES = [
  { value: 'today', icon: 'today-outline' },
  { value: 'yesterday', icon: 'arrow-undo-outline' },
  { value: 'date', icon: 'calendar-outline' },
  { value: 'range', icon: 'time-outline' },
] as const;

type Choice = (typeof CHOICES)[number]['value'];

interface PeriodPickerProps {
  /** Shows the list of choices, which can lead on to the date picker or the range sheet. */
  isVisible: boolean;
  period: Period;
  onChange: (period: Period) => void;
  onClose: () => void;
}

export function PeriodPicker({
  isVisible,
  period,
  onChange,
  onClose,
}: PeriodPickerProps): ReactNode {
  const { t } = useTranslation('playback');
  const [editor, setEditor] = useState<'date' | 'range'>();
  const closeEditor = () => setEditor(undefined);

  function selectChoice(choice: Choice): void {
    if (choice === 'today') onChange(buildDayPeriod(getServerTime()));
    else if (choice === 'yesterday') onChange(buildDayPeriod(subDays(getServerTime(), 1)));
    else setEditor(choice);
  }

  function confirmPeriod(selectedPeriod: Period): void {
    closeEditor();
    onChange(selectedPeriod);
  }

  return (
    <>
      <OptionSheet
        isVisible={isVisible}
        title={t('period.title')}
        options={CHOICES.map((choice) => ({ ...choice, title: t(`period.${choice.value}`) }))}
        selectedValue={getChoice(period)}
        onSelect={selectChoice}
        onClose={onClose}
      />
      {editor === 'date' && (
        <DatePickerDialog
          title={t('period.date')}
          mode="date"
          value={period.start}
          maximumDate={getLatestSelectableDate()}
          onConfirm={(day) => confirmPeriod(buildDayPeriod(day))}
          onDismiss={closeEditor}
        />
      )}
      {editor === 'range' && (
        <RangeSheet initialPeriod={period} onConfirm={confirmPeriod} onClose={closeEditor} />
      )}
    </>
  );
}

function getChoice({ kind, start }: Period): Choice {
  if (kind === 'range') return 'range';
  const daysAgo = differenceInCalendarDays(getServerTime(), start);
  if (daysAgo === 0) return 'today';
  return daysAgo === 1 ? 'yesterday' : 'date';
}
