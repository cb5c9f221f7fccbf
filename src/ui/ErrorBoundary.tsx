import Bug from 'lucide-react-native/icons/bug';
import { Component, type ReactNode } from 'react';

import { errorMessage } from '@/core/error-message';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface Props {
  onLeave?: () => void;
  children: ReactNode;
}

/** Keeps a fault in one screen from ending the app. The user's work lives in the stores. */
export class ErrorBoundary extends Component<Props, { failure: string | null }> {
  override state = { failure: null };

  static getDerivedStateFromError(cause: unknown) {
    return { failure: errorMessage(cause) };
  }

  override render() {
    const { failure } = this.state;
    const { onLeave, children } = this.props;
    if (failure === null) return children;
    return (
      <EmptyState icon={Bug} title="This screen stopped working. Your SQL is kept." hint={failure}>
        <Button label="Try again" variant="main" onPress={() => this.setState({ failure: null })} />
        {onLeave && <Button label="Go back" onPress={onLeave} />}
      </EmptyState>
    );
  }
}
