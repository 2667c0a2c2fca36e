import { useStores } from '../providers/contexts';
import { useResource } from './useResource';

export function useUnreadTotal(): number {
  const { data } = useResource(useStores().inbox.unreadCounts({}));
  return data ? Object.values(data).reduce((total, count) => total + count, 0) : 0;
}
