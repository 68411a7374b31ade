import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CrashReports } from '@/adapters';
import { ErrorState } from '@/components/error-state';
import { Page } from '@/components/page';

function CrashScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <Page>
      <ErrorState title={t('crash.title')} message={t('crash.message')} onRetry={onRetry} />
    </Page>
  );
}

export class ErrorBoundary extends Component<{ crashReports: CrashReports; children: ReactNode }> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  override componentDidCatch(error: Error) {
    this.props.crashReports.report(error);
  }

  override render() {
    if (!this.state.crashed) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ crashed: false })} />;
  }
}
