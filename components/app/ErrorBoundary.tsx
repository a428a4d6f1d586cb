import { Component, type ReactNode } from 'react';
import type { CrashReporter } from '@/services/crash/crash-reporter';
import { FailureScreen } from './FailureScreen';

interface ErrorBoundaryProps {
  crashReporter: CrashReporter;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.crashReporter.reportError(error, 'render');
  }

  override render() {
    if (!this.state.hasFailed) return this.props.children;
    return <FailureScreen cause="error" onRetry={() => this.setState({ hasFailed: false })} />;
  }
}
