import { Component, type PropsWithChildren, type ReactNode } from "react";
import { logError, messageOf } from "../utils/device/errorLog";
import { FailedScreen } from "../views/start/FailedScreen";

/** A screen that fails to draw is logged and offered again, while shots in flight carry on. */
export class CrashGuard extends Component<PropsWithChildren, { cause?: string }> {
  override state: { cause?: string } = {};

  static getDerivedStateFromError(error: unknown): { cause: string } {
    return { cause: messageOf(error) };
  }

  override componentDidCatch(error: unknown): void {
    logError("Drawing a screen", error);
  }

  override render(): ReactNode {
    const { cause } = this.state;
    if (cause === undefined) return this.props.children;
    const retry = (): void => this.setState({ cause: undefined });
    return <FailedScreen title="This screen stopped working" cause={cause} onRetry={retry} />;
  }
}
