import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme, type ColorName } from '../../theme';

export function Dot({ color }: { color: ColorName }): ReactNode {
  const { colors } = useTheme();
  return <View style={{ width: 8, height: 8, borderRadius: 4, backgroundColor: colors[color] }} />;
}
