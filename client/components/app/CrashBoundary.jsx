import { Component } from "react";

import { RecoveryScreen } from "./RecoveryScreen";

/** Replaces `children` with the recovery screen after a render error or an uncaught exception. Uploads continue. */
export class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidMount() {
    this.unsubscribe = this.props.crashReporter.subscribeToFatalErrors(() => this.setState({ hasCrashed: true }));
  }

  componentDidCatch(error) {
    this.props.crashReporter.reportError(error);
  }

  componentWillUnmount() {
    this.unsubscribe();
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return <RecoveryScreen onRestart={() => this.setState({ hasCrashed: false })} />;
  }
}
