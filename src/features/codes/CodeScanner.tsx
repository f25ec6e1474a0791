import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Banner, IconButton } from '../../components/ui';
import { useServices } from '../../context/services';
import { translateError } from '../../i18n';
import { getServerTime } from '../../lib/serverClock';
import { createStyles, radii, spacing, useTheme } from '../../theme';
import { parseCodeLink } from './codeLinks';
import type { CodeInputProps } from './types';

/** A QR code that returns after this time out of view counts as a new scan. */
const RESCAN_DELAY_MS = 3_000;
const TARGET_SIZE = 220;
const TARGET_CORNERS_PATH =
  'M2 22V12A10 10 0 0 1 12 2H22M78 2H88A10 10 0 0 1 98 12V22M98 78V88A10 10 0 0 1 88 98H78M22 98H12A10 10 0 0 1 2 88V78';

interface CodeScannerProps extends CodeInputProps {
  onCameraError: () => void;
}

/** The camera's viewfinder. It submits each QR code once, although the camera reports every frame. */
export function CodeScanner(props: CodeScannerProps): ReactNode {
  const { isPending, error, onSubmit, onReset, onCameraError } = props;
  const { t } = useTranslation('codes');
  const styles = useStyles();
  const { colors } = useTheme();
  const { qrScanner } = useServices();
  const isFocused = useIsFocused();
  const frameTimesRef = useRef(new Map<string, number>());
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isForeignCode, setIsForeignCode] = useState(false);
  const failure = isForeignCode ? t('scanner.foreignCode') : error && translateError(error);

  function handleScan(text: string): void {
    const previousFrameTime = frameTimesRef.current.get(text) ?? -Infinity;
    const frameTime = getServerTime();
    frameTimesRef.current.set(text, frameTime);
    if (isPending || frameTime - previousFrameTime < RESCAN_DELAY_MS) return;
    const accessCode = parseCodeLink(text);
    setIsForeignCode(accessCode === null);
    if (accessCode) onSubmit(accessCode);
  }

  function restartScan(): void {
    frameTimesRef.current.clear();
    setIsForeignCode(false);
    onReset();
  }

  return (
    <View style={styles.frame}>
      {isFocused && (
        <qrScanner.Viewfinder
          isTorchOn={isTorchOn}
          onScan={handleScan}
          onError={onCameraError}
          style={StyleSheet.absoluteFill}
        />
      )}
      <Svg width={TARGET_SIZE} height={TARGET_SIZE} viewBox="0 0 100 100">
        <Path
          d={TARGET_CORNERS_PATH}
          fill="none"
          stroke={failure ? colors.inverseError : colors.inverseText}
          strokeWidth={2}
          strokeLinecap="round"
        />
      </Svg>
      <IconButton
        variant={isTorchOn ? 'primary' : 'inverse'}
        icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
        accessibilityLabel={t(isTorchOn ? 'scanner.torchOff' : 'scanner.torchOn')}
        onPress={() => setIsTorchOn(!isTorchOn)}
        style={styles.torch}
      />
      {failure && (
        <Banner
          tone="error"
          icon="alert-circle-outline"
          title={failure}
          action={{ label: t('scanner.scanAgain'), onPress: restartScan }}
          style={styles.failure}
        />
      )}
      {isPending && (
        <ActivityIndicator
          size="large"
          color={colors.inverseText}
          aria-label={t('scanner.checking')}
          style={styles.progress}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    flexGrow: 1,
    minHeight: 380,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.panel,
    backgroundColor: colors.inverseSurface,
  },
  torch: { position: 'absolute', bottom: spacing.xl },
  failure: { position: 'absolute', top: spacing.md, right: spacing.md, left: spacing.md },
  progress: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
}));
