import type { ViewStyle } from 'react-native';

import { createStyles, floatingShadow } from '../../theme';

const useStyles = createStyles(({ colors }) => ({
  floating: {
    ...floatingShadow,
    borderWidth: 1,
    borderColor: colors.inverseBorder,
    backgroundColor: colors.surfaceRaised,
  },
}));

/** The surface of a control that floats above the map. */
export function useFloatingStyle(): ViewStyle {
  return useStyles().floating;
}
