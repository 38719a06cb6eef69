import { Component, type ReactNode } from 'react';

import { FocusedStatusBar } from './FocusedStatusBar';
import { HeaderInset } from './HeaderInset';
import { Screen } from './Screen';
import { StateView } from './StateView';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces a tree that failed to render with a button that mounts it afresh. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;

    return (
      <Screen>
        <FocusedStatusBar />
        <HeaderInset />
        <StateView
          kind="error"
          title="Something went wrong"
          message="If you were making a payment, check Payments before you send it again."
          action={{ label: 'Reload', onPress: () => this.setState({ hasError: false }) }}
        />
      </Screen>
    );
  }
}
