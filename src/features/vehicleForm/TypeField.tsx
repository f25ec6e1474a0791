import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Icon, Text, Touchable } from '../../components/ui';
import { createStyles, radii, spacing } from '../../theme';
import type { VehicleType } from '../vehicles/types';
import { vehicleTypeIcons } from '../vehicles/vehicleAppearance';
import type { VehicleFieldProps } from './formValues';

/** Pairs wrap as a unit, so the four options form one row or a two-by-two grid. */
const TYPE_PAIRS: VehicleType[][] = [
  ['sweeper', 'compactor'],
  ['tanker', 'other'],
];
/** The width of the longest label, so that the options are equally wide. */
const LABEL_WIDTH = 66;

export function TypeField({ control }: VehicleFieldProps): ReactNode {
  const { t } = useTranslation(['vehicleForm', 'vehicles']);
  const styles = useStyles();
  const { field } = useController({ control, name: 'type' });
  const minWidth = LABEL_WIDTH * useWindowDimensions().fontScale;

  function renderOption(type: VehicleType): ReactNode {
    const isSelected = type === field.value;
    const color = isSelected ? 'primary' : 'textSecondary';
    return (
      <Touchable
        key={type}
        role="radio"
        aria-checked={isSelected}
        onPress={() => field.onChange(type)}
        style={[styles.option, isSelected && styles.selectedOption]}
      >
        <Icon name={vehicleTypeIcons[type]} size={24} color={color} />
        <Text variant="caption" weight="medium" color={color} align="center" style={{ minWidth }}>
          {t(`vehicles:types.${type}`)}
        </Text>
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" aria-label={t('type')} style={styles.group}>
      {TYPE_PAIRS.map((pair) => (
        <View key={pair[0]} style={styles.pair}>
          {pair.map(renderOption)}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  pair: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  option: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 64,
    paddingVertical: spacing.sm,
    borderWidth: 1.5,
    borderColor: colors.surfaceVariant,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceVariant,
  },
  selectedOption: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
}));
