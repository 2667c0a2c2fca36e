import { useEffect } from 'react';
import { ignoreError } from '../../domain/errors';
import { useOfflineReason } from './useOfflineReason';

/** Marks the item on screen as read, as soon as the server can be reached. */
export function useMarkRead(
  { id, read }: { id: string; read: boolean },
  markRead: (input: { id: string }) => Promise<void>,
): void {
  const isOnline = useOfflineReason() === null;
  useEffect(() => {
    if (isOnline && !read) {
      markRead({ id }).catch(ignoreError);
    }
  }, [id, read, isOnline, markRead]);
}
