import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { makeStyles } from '../lib/theme';
import { ErrorState } from './ErrorState';

/** Rendered outside the navigator, which `Screen` requires. */
function CrashScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <ErrorState
          title={t('common.crash.title')}
          message={t('common.crash.message')}
          onRetry={onRetry}
        />
      </ScrollView>
    </SafeAreaView>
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

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
}));
