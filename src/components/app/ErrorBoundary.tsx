import { Component, type PropsWithChildren } from 'react';
import { CrashScreen } from '../../screens/launch/CrashScreen';

interface ErrorBoundaryProps extends PropsWithChildren {
  onError(error: unknown): void;
}

export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  { hasError: boolean }
> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  render() {
    return this.state.hasError ? (
      <CrashScreen onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
