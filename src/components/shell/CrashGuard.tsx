import { Component, type ReactNode } from 'react';

import { CrashScreen } from './CrashScreen';
import type { App } from '../../actions/app';
import { onCrash } from '../../actions/lifecycle';
import { useApp } from '../../contexts/AppContext';
import { eraseMessage } from '../../diagnostics/crashEvent';
import type { Unsubscribe } from '../../services/system';

/** After an error in a render, or one that nothing caught, it locks and offers a restart. */
export function CrashGuard({ children }: { children: ReactNode }): ReactNode {
  return <CrashBoundary app={useApp()}>{children}</CrashBoundary>;
}

interface CrashBoundaryProps {
  app: App;
  children: ReactNode;
}

interface CrashBoundaryState {
  hasCrashed: boolean;
}

class CrashBoundary extends Component<CrashBoundaryProps, CrashBoundaryState> {
  override state = { hasCrashed: false };
  private stopListening?: Unsubscribe;
  private editWritten?: Promise<unknown>;

  static getDerivedStateFromError(thrown: unknown): CrashBoundaryState {
    // React Native is about to write this error to the phone's log, and has no way to prevent that.
    eraseMessage(thrown);
    return { hasCrashed: true };
  }

  override componentDidMount(): void {
    this.stopListening = this.props.app.services.runtime.onUncaughtError((thrown) => {
      this.setState({ hasCrashed: true });
      this.shutDown(thrown);
    });
  }

  override componentDidCatch(thrown: unknown): void {
    this.shutDown(thrown);
  }

  override componentWillUnmount(): void {
    this.stopListening?.();
  }

  /** Runs once, because later errors only follow from the first. */
  private shutDown(thrown: unknown): void {
    this.editWritten ??= onCrash(this.props.app, thrown);
  }

  private async restart(): Promise<void> {
    await this.editWritten;
    // If the restart fails, its button is still there.
    await this.props.app.services.runtime.restart().catch(() => undefined);
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashScreen onRestart={() => this.restart()} />;
  }
}
