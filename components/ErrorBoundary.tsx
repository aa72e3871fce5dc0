import {Component} from 'react';
import type {ReactNode} from 'react';

interface ErrorBoundaryProps {
  /** Shown in the children's place. `retry` mounts them afresh. */
  fallback?: (error: unknown, retry: () => void) => ReactNode;
  onError?: () => void;
  children: ReactNode;
}

interface Caught {
  failure?: {error: unknown};
}

/** Stops a throw in a render or an effect, which would close the app. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, Caught> {
  override state: Caught = {};

  static getDerivedStateFromError(error: unknown): Caught {
    return {failure: {error}};
  }

  override componentDidCatch(): void {
    this.props.onError?.();
  }

  override render(): ReactNode {
    const {failure} = this.state;
    const retry = () => this.setState({failure: undefined});
    return failure
      ? this.props.fallback?.(failure.error, retry)
      : this.props.children;
  }
}
