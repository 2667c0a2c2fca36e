import { useStore } from 'zustand';
import { useFormatter, useSession } from '../providers/contexts';

/** Why controls that need the server are disabled, or null when it is connected. */
export function useOfflineReason(): string | null {
  const { t } = useFormatter();
  const status = useStore(useSession().connection.store, state => state.status);
  return status === 'online' ? null : t(`common.${status}Reason`);
}
