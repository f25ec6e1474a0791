import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, sizes, spacing } from '../../theme';
import { COMPACT_FONT_SCALE_LIMIT, Text, Touchable } from '../ui';
import { MapButton } from './MapButton';
import { useFloatingStyle } from './floatingStyles';

interface MapHeaderProps extends PropsWithChildren, Pick<ViewProps, 'onLayout'> {
  title: string;
  subtitle?: string;
  onBack: () => void;
  /** Makes the title a button. */
  titleAction?: { accessibilityLabel: string; onPress: () => void };
}

/**
 * A back button and a title pill that float above the map, below the status bar. It is laid out in
 * normal flow, so banners can follow it. `children` appear at the trailing edge of the pill.
 */
export function MapHeader(props: MapHeaderProps): ReactNode {
  const { title, subtitle, onBack, titleAction, onLayout, children } = props;
  const { t } = useTranslation();
  const floatingStyle = useFloatingStyle();
  const paddingTop = useSafeAreaInsets().top + spacing.sm;
  const TitleContainer = titleAction ? Touchable : View;
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: COMPACT_FONT_SCALE_LIMIT };

  return (
    <View style={[styles.header, { paddingTop }]} onLayout={onLayout}>
      <MapButton icon="chevron-back" accessibilityLabel={t('back')} onPress={onBack} />
      <View style={[styles.pill, floatingStyle]}>
        <TitleContainer
          aria-label={titleAction?.accessibilityLabel}
          onPress={titleAction?.onPress}
          style={styles.titles}
        >
          <Text {...textProps} role="heading" weight="semibold">
            {title}
          </Text>
          {subtitle ? (
            <Text {...textProps} variant="label" color="textSecondary">
              {subtitle}
            </Text>
          ) : null}
        </TitleContainer>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  pill: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    borderRadius: radii.full,
  },
  titles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    alignSelf: 'stretch',
    columnGap: spacing.sm,
    marginRight: spacing.xs,
    paddingVertical: 6,
  },
});
