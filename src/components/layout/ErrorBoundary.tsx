import { Component, type PropsWithChildren } from 'react';

import { FailureView } from './FailureView';

export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <FailureView
        title="Something went wrong"
        message="Everything you saved is still on this phone."
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
