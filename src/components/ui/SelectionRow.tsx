import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { createStyles, durationsMs, radii } from '../../theme';
import { Icon } from './Icon';
import { Row, type RowProps } from './Row';

const indicatorIcons = {
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
  radio: { checked: 'checkmark-circle', unchecked: 'ellipse-outline' },
} as const;

interface SelectionRowProps extends Omit<RowProps, 'trailing'> {
  role: 'switch' | 'checkbox' | 'radio';
  isChecked: boolean;
  onPress: () => void;
}

/** A switch, checkbox or radio button whose touch target is the whole row. */
export function SelectionRow({ role, isChecked, ...rowProps }: SelectionRowProps): ReactNode {
  const isActive = isChecked && !rowProps.isDisabled;
  const inactiveColor = rowProps.isDisabled ? 'border' : 'offline';
  const indicator =
    role === 'switch' ? (
      <SwitchIndicator isChecked={isChecked} isActive={isActive} />
    ) : (
      <Icon
        name={indicatorIcons[role][isChecked ? 'checked' : 'unchecked']}
        size={24}
        color={isActive ? 'primary' : inactiveColor}
      />
    );

  return <Row {...rowProps} role={role} aria-checked={isChecked} trailing={indicator} />;
}

function SwitchIndicator({
  isChecked,
  isActive,
}: {
  isChecked: boolean;
  isActive: boolean;
}): ReactNode {
  const styles = useStyles();
  const transitionDuration = useReducedMotion() ? 0 : durationsMs.press;

  return (
    <View style={[styles.track, isActive && styles.activeTrack]}>
      <Animated.View
        style={[
          styles.thumb,
          {
            transform: [{ translateX: isChecked ? 20 : 0 }],
            transitionProperty: 'transform',
            transitionDuration,
          },
        ]}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { width: 50, padding: 3, borderRadius: radii.full, backgroundColor: colors.offline },
  activeTrack: { backgroundColor: colors.brand },
  thumb: { width: 24, height: 24, borderRadius: radii.full, backgroundColor: colors.onFill },
}));
