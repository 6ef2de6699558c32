import { Component, type ReactNode } from 'react';
import { FailureScreen } from './FailureScreen';

/** Keeps a screen that fails to draw from closing the app. Syncing goes on meanwhile. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return (
      <FailureScreen
        title="Something went wrong"
        message="This screen could not be shown. Everything you saved is safe."
        onRetry={() => this.setState({ failed: false })}
      />
    );
  }
}
