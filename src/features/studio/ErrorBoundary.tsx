// Catches a failed render, saves the user's work before anything else, and offers to carry on.
import { Component, type ReactNode } from 'react';
import { EmptyState } from '../controls/EmptyState';
import { Screen } from '../controls/Screen';
import { BarFigure } from './BarFigure';

const MESSAGES = {
  saving: 'Saving your work.',
  saved: 'Your work is saved, and you can carry on from where you were.',
  unsaved: 'Your latest changes could not be saved yet. Keep Tactus open, and it will try again.',
} as const;

type ErrorBoundaryProps = Readonly<{
  /** Resolves with whether everything was written. */
  saveWork: () => Promise<boolean>;
  children: ReactNode;
}>;
type ErrorBoundaryState = Readonly<{ recovery: keyof typeof MESSAGES | undefined }>;

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { recovery: undefined };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { recovery: 'saving' };
  }

  override componentDidCatch(): void {
    void this.props.saveWork().then((isSaved) => this.setState({ recovery: isSaved ? 'saved' : 'unsaved' }));
  }

  override render(): ReactNode {
    const { recovery } = this.state;
    if (!recovery) return this.props.children;
    return (
      <Screen>
        <EmptyState
          figure={<BarFigure />}
          title="Something went wrong"
          message={MESSAGES[recovery]}
          action={{
            label: 'Carry on',
            note: 'Returns to Projects',
            isBusy: recovery === 'saving',
            onPress: () => this.setState({ recovery: undefined }),
          }}
        />
      </Screen>
    );
  }
}
