import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';

import { useTheme, type ColorName } from '../../theme';

type IoniconName = keyof typeof Ionicons.glyphMap;

/** A name that both icon sets define resolves to Ionicons. */
export type IconName = IoniconName | keyof typeof MaterialCommunityIcons.glyphMap;

/** Icon fonts to preload with `useFonts`. */
export const iconFonts = { ...Ionicons.font, ...MaterialCommunityIcons.font };

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

function isIoniconName(name: IconName): name is IoniconName {
  return name in Ionicons.glyphMap;
}

/** A decorative icon, hidden from screen readers. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactNode {
  const { colors } = useTheme();
  const glyphProps = { size, color: colors[color], 'aria-hidden': true };
  return isIoniconName(name) ? (
    <Ionicons name={name} {...glyphProps} />
  ) : (
    <MaterialCommunityIcons name={name} {...glyphProps} />
  );
}
