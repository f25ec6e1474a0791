import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import {
  Badge,
  Button,
  ButtonRow,
  Card,
  EmptyState,
  showToast,
  Skeleton,
  Text,
} from '../../components/ui';
import { useConnectivity } from '../../context/connectivity';
import { useServices } from '../../context/services';
import { formatDuration } from '../../lib/formatTime';
import { useServerTime } from '../../lib/serverClock';
import { createStyles, radii, sizes, spacing, useTheme } from '../../theme';
import { type AccessCode, buildCodeLink } from './codeLinks';
import { CodeText } from './CodeText';

const QR_CODE_SIZE = 184;
/** Scanners need a light margin around the code, in the dark theme too. */
const QUIET_ZONE_SIZE = spacing.lg;
const QR_FRAME_SIZE = QR_CODE_SIZE + 2 * QUIET_ZONE_SIZE;

interface CodeCardProps extends AccessCode {
  expiresAt: string;
  /** What the code lets its holder do. */
  description: string;
  onRenew: () => void;
  isRenewing: boolean;
}

/** Shows a code as a QR code and as text, with its remaining time. */
export function CodeCard(props: CodeCardProps): ReactNode {
  const { kind, code, expiresAt, description, onRenew, isRenewing } = props;
  const { t } = useTranslation('codes');
  const styles = useStyles();
  const { colors } = useTheme();
  const { clipboard } = useServices();
  const { isOnline } = useConnectivity();
  const remainingSeconds = (Date.parse(expiresAt) - useServerTime(1_000)) / 1_000;
  const isExpired = remainingSeconds <= 0;

  async function copyCode(): Promise<void> {
    await clipboard.copyText(code);
    showToast(t('card.copied'));
  }

  return (
    <Card>
      {isExpired ? (
        <EmptyState
          icon="time-outline"
          tone="warning"
          title={t('card.expired')}
          message={t('card.expiredMessage')}
        />
      ) : (
        <View style={styles.code}>
          <Text variant="label" color="textSecondary" align="center" style={styles.description}>
            {description}
          </Text>
          <View accessible role="img" aria-label={t('card.qrCode')} style={styles.frame}>
            <QRCode
              value={buildCodeLink({ kind, code })}
              size={QR_CODE_SIZE}
              color={colors.qrForeground}
              backgroundColor={colors.qrBackground}
            />
          </View>
          <CodeText code={code} />
          <Badge
            icon="time-outline"
            label={t('card.expiresIn', { duration: formatDuration(remainingSeconds) })}
          />
        </View>
      )}
      <ButtonRow>
        <Button
          variant={isExpired ? 'primary' : 'secondary'}
          icon="refresh"
          label={t('card.renew')}
          isPending={isRenewing}
          isDisabled={!isOnline}
          onPress={onRenew}
        />
        {!isExpired && <Button icon="copy-outline" label={t('card.copy')} onPress={copyCode} />}
      </ButtonRow>
    </Card>
  );
}

/** The placeholder for a `CodeCard`, inside a `SkeletonGroup`. */
export function CodeCardSkeleton(): ReactNode {
  const styles = useStyles();

  return (
    <Card style={styles.skeleton}>
      <Skeleton width="70%" />
      <Skeleton width={QR_FRAME_SIZE} height={QR_FRAME_SIZE} radius={radii.card} />
      <Skeleton width="50%" height={24} />
      <Skeleton height={sizes.control} radius={radii.control} />
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  skeleton: { alignItems: 'center', gap: spacing.xl, paddingTop: spacing.xxl },
  description: { maxWidth: 300, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  code: { alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.xs },
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    width: QR_FRAME_SIZE,
    height: QR_FRAME_SIZE,
    borderRadius: radii.card,
    backgroundColor: colors.qrBackground,
  },
}));
