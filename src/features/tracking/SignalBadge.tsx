import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, type IconName } from '../../components/ui';
import type { Tone } from '../../theme';
import type { Signal } from './signal';

const appearances: Record<Signal, { icon: IconName; tone: Tone }> = {
  live: { icon: 'radio-outline', tone: 'success' },
  connecting: { icon: 'sync', tone: 'neutral' },
  stale: { icon: 'time', tone: 'warning' },
  offline: { icon: 'cloud-offline', tone: 'warning' },
  none: { icon: 'ellipsis-horizontal', tone: 'neutral' },
};

export function SignalBadge({ signal }: { signal: Signal }): ReactNode {
  const { t } = useTranslation('tracking');
  return <Badge {...appearances[signal]} label={t(`signal.${signal}`)} />;
}
