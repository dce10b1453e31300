import { Component, type ReactNode } from 'react';
import { AppErrorScreen } from './AppErrorScreen';

/** Replaces the app with `AppErrorScreen` after a render error. Recovery mounts the app again. */
export class AppErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    return this.state.hasError ? (
      <AppErrorScreen onRecover={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
