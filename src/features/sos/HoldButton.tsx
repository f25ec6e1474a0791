import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { type ColorFormat, CountdownCircleTimer } from 'react-native-countdown-circle-timer';

import { COMPACT_FONT_SCALE_LIMIT, Text } from '../../components/ui';
import { useServices } from '../../context/services';
import { createStyles, radii, useTheme } from '../../theme';

const HOLD_DURATION_SECONDS = 3;
const RING_WIDTH = 8;
const REGULAR_SIZES = { ring: 232, button: 192, fontScaleLimit: COMPACT_FONT_SCALE_LIMIT };
const SMALL_SIZES = { ring: 184, button: 152, fontScaleLimit: 1 };
/** A finger that slips in a moving vehicle does not cancel the hold. */
const PRESS_RETENTION_OFFSET = 80;

interface HoldButtonProps {
  isHolding: boolean;
  isSmall: boolean;
  onHoldChange: (isHolding: boolean) => void;
  onComplete: () => void;
}

export function HoldButton(props: HoldButtonProps): ReactNode {
  const { isHolding, isSmall, onHoldChange, onComplete } = props;
  const { t } = useTranslation('sos');
  const styles = useStyles();
  const { colors } = useTheme();
  const { haptics } = useServices();
  const sizes = isSmall ? SMALL_SIZES : REGULAR_SIZES;

  function completeHold(): void {
    haptics.playFeedback('warning');
    onHoldChange(false);
    onComplete();
  }

  function playCountdownFeedback(remainingSeconds: number): void {
    if (isHolding && remainingSeconds > 0) haptics.playFeedback('impact');
  }

  return (
    <Pressable
      role="button"
      aria-label={t('button.label')}
      accessibilityHint={t('button.hint')}
      // A screen reader's double tap replaces the hold: an action on Android, a tap event on iOS.
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={completeHold}
      onAccessibilityTap={completeHold}
      pressRetentionOffset={PRESS_RETENTION_OFFSET}
      onPressIn={() => onHoldChange(true)}
      onPressOut={() => onHoldChange(false)}
      style={styles.touchTarget}
    >
      <CountdownCircleTimer
        // A new key resets the timer.
        key={String(isHolding)}
        isPlaying={isHolding}
        isGrowing
        // With `isGrowing`, this value makes the arc grow clockwise.
        rotation="counterclockwise"
        duration={HOLD_DURATION_SECONDS}
        size={sizes.ring}
        strokeWidth={RING_WIDTH}
        strokeLinecap={isHolding ? 'round' : 'butt'}
        colors={colors.inverseText as ColorFormat}
        trailColor={colors.inverseBorder as ColorFormat}
        onUpdate={playCountdownFeedback}
        onComplete={completeHold}
      >
        {({ remainingTime }) => (
          <View style={[styles.button, { width: sizes.button }, isHolding && styles.pressedButton]}>
            <Text variant="display" color="onFill" allowFontScaling={false} style={styles.label}>
              {t('button.label')}
            </Text>
            <Text
              variant="label"
              weight="medium"
              color="onFill"
              align="center"
              isTabular
              maxFontSizeMultiplier={sizes.fontScaleLimit}
            >
              {isHolding ? t('button.holding', { seconds: remainingTime }) : t('button.idle')}
            </Text>
          </View>
        )}
      </CountdownCircleTimer>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // The timer remounts during the press, and a touch whose target unmounts reports no release.
  touchTarget: { pointerEvents: 'box-only', borderRadius: radii.full },
  button: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.error,
  },
  pressedButton: { transform: [{ scale: 0.96 }] },
  label: { fontSize: 48, lineHeight: 56, letterSpacing: 2 },
}));
