import { Fragment, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createStyles, radii, spacing, type ColorName } from '../../theme';
import { Dot } from './Dot';
import { COMPACT_FONT_SCALE_LIMIT, Text } from './Text';
import { Touchable } from './Touchable';

const NARROW_SCREEN_WIDTH = 360;

const singleLineProps = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: COMPACT_FONT_SCALE_LIMIT,
};

export interface Statistic {
  label: string;
  value: string;
  valueColor?: ColorName;
  dotColor?: ColorName;
  /** Shown before the value, such as a heading arrow. */
  leading?: ReactNode;
  /** Share of the row's width, relative to the default of 1. */
  flex?: number;
  onPress?: () => void;
  isSelected?: boolean;
}

interface StatisticsRowProps {
  statistics: Statistic[];
  /** True on the navy panel. */
  isInverse?: boolean;
}

export function StatisticsRow({ statistics, isInverse = false }: StatisticsRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.row, isInverse && styles.inverseRow]}>
      {statistics.map((statistic, index) => (
        <Fragment key={statistic.label}>
          {index > 0 && <View style={[styles.divider, isInverse && styles.inverseDivider]} />}
          <StatisticCell {...statistic} isInverse={isInverse} />
        </Fragment>
      ))}
    </View>
  );
}

function StatisticCell({
  label,
  value,
  valueColor,
  dotColor,
  leading,
  flex = 1,
  onPress,
  isSelected,
  isInverse,
}: Statistic & { isInverse: boolean }): ReactNode {
  const styles = useStyles();
  const isNarrow = useWindowDimensions().width < NARROW_SCREEN_WIDTH;
  const Container = onPress ? Touchable : View;

  return (
    <Container
      accessible
      aria-label={`${label}: ${value}`}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.cell, { flex }, isSelected && styles.selectedCell]}
    >
      <View style={styles.valueLine}>
        {dotColor && <Dot color={dotColor} />}
        {leading}
        <Text
          {...singleLineProps}
          variant={isNarrow ? 'label' : 'heading'}
          weight="semibold"
          color={valueColor ?? (isInverse ? 'inverseText' : 'text')}
          isTabular
          style={styles.value}
        >
          {value}
        </Text>
      </View>
      <Text
        {...singleLineProps}
        variant="caption"
        color={isInverse ? 'inverseTextSecondary' : 'textSecondary'}
      >
        {label}
      </Text>
    </Container>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', borderRadius: radii.card, backgroundColor: colors.background },
  inverseRow: { backgroundColor: colors.inverseSurfaceVariant },
  divider: { width: 1, marginVertical: spacing.md, backgroundColor: colors.border },
  inverseDivider: { backgroundColor: colors.inverseBorder },
  cell: {
    alignItems: 'center',
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  selectedCell: { backgroundColor: colors.inverseBorder },
  valueLine: { flexDirection: 'row', alignItems: 'center', gap: 5, maxWidth: '100%' },
  value: { flexShrink: 1 },
}));
