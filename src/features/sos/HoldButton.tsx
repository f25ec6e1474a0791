import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { type ColorFormat, CountdownCircleTimer } from 'react-native-countdown-circle-timer';

import { COMPACT_FONT_SCALE_LIMIT, Text } from '../../components/ui';
import { useServices } from '../../context/services';
import { createStyles, radii, useTheme } from '../../theme';

const HOLD_DURATION_SECONDS = 3;
const RING_SIZE = 232;
const RING_WIDTH = 8;
const BUTTON_SIZE = 192;
/** A finger that slips in a moving vehicle does not cancel the hold. */
const PRESS_RETENTION_OFFSET = 80;

interface HoldButtonProps {
  isHolding: boolean;
  onHoldChange: (isHolding: boolean) => void;
  onComplete: () => void;
}

export function HoldButton({ isHolding, onHoldChange, onComplete }: HoldButtonProps): ReactNode {
  const { t } = useTranslation('sos');
  const styles = useStyles();
  const { colors } = useTheme();
  const { haptics } = useServices();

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
        size={RING_SIZE}
        strokeWidth={RING_WIDTH}
        strokeLinecap={isHolding ? 'round' : 'butt'}
        colors={colors.inverseText as ColorFormat}
        trailColor={colors.inverseBorder as ColorFormat}
        onUpdate={playCountdownFeedback}
        onComplete={completeHold}
      >
        {({ remainingTime }) => (
          <View style={[styles.button, isHolding && styles.pressedButton]}>
            <Text variant="display" color="onFill" allowFontScaling={false} style={styles.label}>
              {t('button.label')}
            </Text>
            <Text
              variant="label"
              weight="medium"
              color="onFill"
              align="center"
              isTabular
              maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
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
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.error,
  },
  pressedButton: { transform: [{ scale: 0.96 }] },
  label: { fontSize: 48, lineHeight: 56, letterSpacing: 2 },
}));
