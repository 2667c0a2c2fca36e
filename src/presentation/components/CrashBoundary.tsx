import { Component, type ReactNode } from 'react';
import { useFormatter } from '../providers/contexts';
import { Button } from './Button';
import { StateMessage } from './StateMessage';

function CrashMessage({ onRetry }: { onRetry(): void }) {
  const { t } = useFormatter();
  return (
    <StateMessage
      icon="sentiment-dissatisfied"
      tone="danger"
      title={t('common.crashed')}
      hint={t('common.crashedHint')}
    >
      <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
    </StateMessage>
  );
}

interface CrashBoundaryProps {
  onCrash?(error: unknown): void;
  children: ReactNode;
}

/** Replaces screens that throw while rendering. The session and its call keep running. */
export class CrashBoundary extends Component<CrashBoundaryProps, { hasCrashed: boolean }> {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(error: unknown): void {
    this.props.onCrash?.(error);
  }

  render(): ReactNode {
    return this.state.hasCrashed ? (
      <CrashMessage onRetry={() => this.setState({ hasCrashed: false })} />
    ) : (
      this.props.children
    );
  }
}
