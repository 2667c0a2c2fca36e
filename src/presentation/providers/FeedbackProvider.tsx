import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { describeError } from '../../i18n/formatter';
import { ConfirmDialog, type Confirmation } from '../components/ConfirmDialog';
import { Toast, type ToastMessage } from '../components/Toast';
import { useFormatter } from './contexts';
import { createRequiredContext } from './createRequiredContext';

const TOAST_DURATION_MS = 5000;

interface Feedback {
  /** Resolves true when the person confirms. */
  askConfirmation(confirmation: Confirmation): Promise<boolean>;
  showToast(text: string): void;
  showError(error: unknown): void;
}

const [FeedbackContext, useFeedback] = createRequiredContext<Feedback>('FeedbackContext');
export { useFeedback };

type PendingConfirmation = Confirmation & { resolve(isConfirmed: boolean): void };

export function FeedbackProvider({ children }: { children: ReactNode }) {
  const { t } = useFormatter();
  const [pending, setPending] = useState<PendingConfirmation | null>(null);
  const [toast, setToast] = useState<ToastMessage | null>(null);

  useEffect(() => {
    const timer = toast ? setTimeout(() => setToast(null), TOAST_DURATION_MS) : undefined;
    return () => clearTimeout(timer);
  }, [toast]);

  const feedback = useMemo<Feedback>(
    () => ({
      askConfirmation: confirmation =>
        new Promise(resolve => setPending({ ...confirmation, resolve })),
      showToast: text => setToast({ text, tone: 'good' }),
      showError: error => setToast({ text: describeError(t, error), tone: 'danger' }),
    }),
    [t],
  );

  function resolveConfirmation(isConfirmed: boolean): void {
    pending?.resolve(isConfirmed);
    setPending(null);
  }

  return (
    <FeedbackContext value={feedback}>
      {children}
      {pending && <ConfirmDialog confirmation={pending} onResult={resolveConfirmation} />}
      {toast && <Toast {...toast} />}
    </FeedbackContext>
  );
}
