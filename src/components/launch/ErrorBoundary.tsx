import * as SplashScreen from "expo-splash-screen";
import { Component, type ReactNode } from "react";

import type { CrashReporter } from "@/src/services/crash-reporting/crashReporter";

import { FailureView } from "./FailureView";

type ErrorBoundaryProps = { crashReporter: CrashReporter; children: ReactNode };
type ErrorBoundaryState = { hasError: boolean };

/** Restart mounts the children again, which reloads the stores from the database and resets navigation. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(error: unknown) {
    SplashScreen.hide();
    this.props.crashReporter.reportError(error, "render");
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <FailureView
        title="Something went wrong"
        message="Your progress and your patches are safe. Restart to pick up where you left off."
        actionLabel="Restart Earshape"
        onAction={() => this.setState({ hasError: false })}
      />
    );
  }
}
