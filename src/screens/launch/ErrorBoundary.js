import { Component } from "react";
import { FailureScreen } from "./FailureScreen";

export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <FailureScreen
        title="Something went wrong"
        message="That screen stopped working. Everything you saved is safe."
        retryTitle="Back to Spadework"
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
