import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from './ErrorState';
import { Screen } from './Screen';

function CrashScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ErrorState
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        onRetry={onRetry}
      />
    </Screen>
  );
}

interface ErrorBoundaryProps {
  onError: () => void;
  children: ReactNode;
}

/** Replaces a screen that threw with a way to start again. Nothing is reported anywhere. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override componentDidCatch(): void {
    this.props.onError();
  }

  override render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ failed: false })} />;
  }
}
