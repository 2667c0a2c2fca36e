import { useRef, useState } from 'react';
import type { RequestOptions } from '../../data/httpClient';
import type { Confirmation } from '../components/ConfirmDialog';
import { useFeedback } from '../providers/FeedbackProvider';
import { useRetryKey } from './useRetryKey';

export interface ActionOptions<Result> {
  confirmation?: Confirmation;
  successText?: string;
  onSuccess?(result: Result): void;
}

/** Runs one action at a time, with an optional confirmation, and shows how it ended. */
export function useAction() {
  const { askConfirmation, showToast, showError } = useFeedback();
  const sendWithRetryKey = useRetryKey();
  const [isPending, setIsPending] = useState(false);
  // State updates too late to stop the second half of a double tap.
  const isRunningRef = useRef(false);

  async function runAction<Result>(
    action: (options: RequestOptions) => Promise<Result>,
    { confirmation, successText, onSuccess }: ActionOptions<Result> = {},
  ): Promise<void> {
    if ((confirmation && !(await askConfirmation(confirmation))) || isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsPending(true);
    try {
      const result = await sendWithRetryKey(action);
      if (successText) {
        showToast(successText);
      }
      onSuccess?.(result);
    } catch (error) {
      showError(error);
    } finally {
      isRunningRef.current = false;
      setIsPending(false);
    }
  }

  return { runAction, isPending };
}
