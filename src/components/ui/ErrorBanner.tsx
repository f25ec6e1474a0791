import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { translateError } from '../../i18n';
import { ApiError, isConnectionError } from '../../services/api/errors';
import { Banner } from './Banner';

interface ErrorBannerProps {
  error: unknown;
  /** Offered for connection and server errors, after which an unchanged request can succeed. */
  onRetry?: () => void;
}

/** Explains a failed request. It renders nothing without `error`. */
export function ErrorBanner({ error, onRetry }: ErrorBannerProps): ReactNode {
  const { t } = useTranslation();
  if (!error) return null;
  const retryAction = onRetry && { label: t('retry'), onPress: onRetry };
  const isServerError = error instanceof ApiError && error.status >= 500;

  return isConnectionError(error) ? (
    <Banner
      tone="error"
      icon="cloud-offline-outline"
      title={t('cannotConnect.title')}
      message={t('cannotConnect.message')}
      action={retryAction}
    />
  ) : (
    <Banner
      tone="error"
      icon="alert-circle-outline"
      title={translateError(error)}
      action={isServerError ? retryAction : undefined}
    />
  );
}
