import { StatusBar } from 'expo-status-bar';
import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createStyles } from '../theme';
import { Button, EmptyState } from './ui';

interface ErrorBoundaryProps extends PropsWithChildren {
  onError: () => void;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces a tree that threw during rendering with a screen that can mount it again. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(): void {
    this.props.onError();
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRestart={() => this.setState({ hasError: false })} />;
  }
}

function CrashScreen({ onRestart }: { onRestart: () => void }): ReactNode {
  const { t } = useTranslation('navigation');
  const styles = useStyles();

  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={t('crash.title')}
      message={t('crash.message')}
      style={styles.screen}
    >
      <StatusBar style="auto" />
      <Button icon="refresh" label={t('crash.restart')} onPress={onRestart} />
    </EmptyState>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { backgroundColor: colors.background },
}));
