import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FailurePage } from './failure_page';

function CrashPage({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <FailurePage
      title={t('common.crash.title')}
      message={t('common.crash.message')}
      onRetry={onRetry}
    />
  );
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Recovers by mounting the screens again. The services, which hold the data, live above it. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <CrashPage onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
