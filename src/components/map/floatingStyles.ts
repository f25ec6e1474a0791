import type { ViewStyle } from 'react-native';

import { createStyles, floatingShadow, spacing } from '../../theme';

/** For a banner that follows a header above the map. */
export const floatingBannerStyle: ViewStyle = {
  ...floatingShadow,
  marginTop: spacing.sm,
  marginHorizontal: spacing.lg,
};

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
