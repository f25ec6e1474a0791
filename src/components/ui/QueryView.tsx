import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { translateError } from '../../i18n';
import { isConnectionError } from '../../services/api/errors';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => Promise<unknown> };
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, which stays after a failed refetch, or else its error or `skeleton`. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.error) return <LoadError error={query.error} onRetry={() => void query.refetch()} />;
  return skeleton;
}

/** Replaces content that failed to load. */
export function LoadError({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const retryButton = <Button icon="refresh" label={t('retry')} onPress={onRetry} />;

  return isConnectionError(error) ? (
    <EmptyState
      icon="cloud-offline-outline"
      tone="warning"
      title={t('cannotConnect.title')}
      message={t('cannotConnect.message')}
    >
      {retryButton}
    </EmptyState>
  ) : (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={t('loadFailed')}
      message={translateError(error)}
    >
      {retryButton}
    </EmptyState>
  );
}
