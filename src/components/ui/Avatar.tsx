import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatInitials } from '../../lib/formatText';
import { createStyles, radii } from '../../theme';
import { Text } from './Text';

export function Avatar({ name, size = 44 }: { name: string; size?: number }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      <Text
        weight="semibold"
        color="primary"
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size / 2 }}
      >
        {formatInitials(name)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.primaryContainer,
  },
}));
