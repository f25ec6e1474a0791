import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { COMPACT_FONT_SCALE_LIMIT, Icon, Text, Touchable } from '../../components/ui';
import { capitalizeText } from '../../lib/formatText';
import { formatDay } from '../../lib/formatTime';
import { getServerTime } from '../../lib/serverClock';
import { sizes, spacing } from '../../theme';
import type { Period } from './period';

/** On a narrower screen, the icon would cut off a 10-character plate. */
const MIN_WIDTH_FOR_ICON = 375;

export function PeriodButton({
  period,
  onPress,
}: {
  period: Period;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation('playback');
  const { width, fontScale } = useWindowDimensions();
  const label =
    period.kind === 'day'
      ? capitalizeText(formatDay(period.start, getServerTime()))
      : t('period.custom');

  return (
    <Touchable
      aria-label={t('period.change', { period: label })}
      onPress={() => onPress()}
      style={styles.button}
    >
      {width / fontScale >= MIN_WIDTH_FOR_ICON && (
        <Icon name="calendar-outline" size={18} color="primary" />
      )}
      <Text
        variant="label"
        weight="medium"
        color="primary"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
      >
        {label}
      </Text>
      <Icon name="chevron-down" size={16} color="primary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    height: sizes.touchTarget,
  },
});
