import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, tones, useTheme, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({ icon, tone = 'primary', size = 44, isRound }: IconTileProps): ReactNode {
  const { colors } = useTheme();
  const { container, content } = tones[tone];

  return (
    <View
      style={[
        styles.tile,
        isRound && styles.round,
        { width: size, height: size, backgroundColor: colors[container] },
      ]}
    >
      <Icon name={icon} size={Math.max(16, Math.round(size * 0.52))} color={content} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.control },
  round: { borderRadius: radii.full },
});
