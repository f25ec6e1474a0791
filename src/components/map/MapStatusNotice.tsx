import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MapInsets, MapStatus } from '../../services/device/map';
import { radii, spacing } from '../../theme';
import { COMPACT_FONT_SCALE_LIMIT, Icon, Text } from '../ui';
import { useFloatingStyle } from './floatingStyles';

/** The height of the logo and attribution row. */
const ATTRIBUTION_HEIGHT = 40;

interface MapStatusNoticeProps {
  status: Exclude<MapStatus, 'ready'>;
  insets: MapInsets;
  isCompact: boolean;
}

export function MapStatusNotice({ status, insets, isCompact }: MapStatusNoticeProps): ReactNode {
  const { t } = useTranslation('map');
  const floatingStyle = useFloatingStyle();

  if (status === 'tilesFailed') {
    return (
      <View style={[styles.pill, floatingStyle, { bottom: insets.bottom + ATTRIBUTION_HEIGHT }]}>
        <Icon name="map-outline" size={14} color="textSecondary" />
        <Text variant="caption" weight="medium" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
          {t('tilesFailed')}
        </Text>
      </View>
    );
  }

  return (
    <View style={[styles.placeholder, insets]}>
      <Icon name="map-outline" size={isCompact ? 24 : 40} color="textSecondary" />
      <Text weight="semibold">{t('tokenMissing.title')}</Text>
      {!isCompact && (
        <Text variant="label" color="textSecondary" align="center">
          {t('tokenMissing.message')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    left: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
    pointerEvents: 'none',
  },
  placeholder: {
    position: 'absolute',
    right: 72,
    left: 72,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
