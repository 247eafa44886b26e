import { Component } from 'react';

import { CrashScreen } from './CrashScreen';

/** Catches render errors of its children, which React logs, and offers to mount the children again. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (this.state.hasError) return <CrashScreen onRetry={() => this.setState({ hasError: false })} />;
    return this.props.children;
  }
}
