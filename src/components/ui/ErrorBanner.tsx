import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { translateError } from '../../i18n';
import { isConnectionError } from '../../services/api/errors';
import { Banner } from './Banner';

interface ErrorBannerProps {
  error: unknown;
  /** Offered for a connection error, the only kind that an unchanged request can overcome. */
  onRetry?: () => void;
}

/** Explains a failed request. It renders nothing without `error`. */
export function ErrorBanner({ error, onRetry }: ErrorBannerProps): ReactNode {
  const { t } = useTranslation();
  if (!error) return null;

  return isConnectionError(error) ? (
    <Banner
      tone="error"
      icon="cloud-offline-outline"
      title={t('cannotConnect.title')}
      message={t('cannotConnect.message')}
      action={onRetry && { label: t('retry'), onPress: onRetry }}
    />
  ) : (
    <Banner tone="error" icon="alert-circle-outline" title={translateError(error)} />
  );
}
