import { min } from 'date-fns/min';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, FieldError, Sheet, Text } from '../../components/ui';
import { getServerTime } from '../../lib/serverClock';
import { DateTimeField } from './DateTimeField';
import { findRangeError, MAX_RANGE_DAYS, type Period } from './period';

interface RangeSheetProps {
  initialPeriod: Period;
  onConfirm: (period: Period) => void;
  onClose: () => void;
}

export function RangeSheet({ initialPeriod, onConfirm, onClose }: RangeSheetProps): ReactNode {
  const { t } = useTranslation('playback');
  const [range, setRange] = useState(() => buildInitialRange(initialPeriod));
  const error = findRangeError(range);

  return (
    <Sheet isVisible title={t('range.title')} onClose={onClose}>
      <DateTimeField
        name="start"
        value={range.start}
        onChange={(start) => setRange({ ...range, start })}
      />
      <DateTimeField name="end" value={range.end} onChange={(end) => setRange({ ...range, end })} />
      {error ? (
        <FieldError message={t(`range.${error}`, { dayCount: MAX_RANGE_DAYS })} />
      ) : (
        <Text variant="label" color="textSecondary">
          {t('range.hint', { dayCount: MAX_RANGE_DAYS })}
        </Text>
      )}
      <Button
        label={t('range.confirm')}
        isDisabled={error !== undefined}
        onPress={() => onConfirm(range)}
      />
    </Sheet>
  );
}

/** Whole minutes, so that hidden seconds cannot make a range that looks valid too long. */
function buildInitialRange({ start, end }: Period): Period {
  return {
    kind: 'range',
    start: roundToNearestMinutes(start, { roundingMethod: 'floor' }),
    end: roundToNearestMinutes(min([end, getServerTime()]), { roundingMethod: 'ceil' }),
  };
}
