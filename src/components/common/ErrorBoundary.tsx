import { Component, type ReactNode } from 'react';
import { logError } from '../../services/common/logger';
import { PillButton } from './PillButton';
import { StatusMessage } from './StatusMessage';

interface ErrorBoundaryProps {
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces its children after a render error; Try again mounts them anew. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    logError('render', error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <StatusMessage hasGutter title="Something went wrong" message="Your saved faces are safe.">
        <PillButton label="Try again" onPress={() => this.setState({ hasError: false })} />
      </StatusMessage>
    );
  }
}
