import { messageKindSchema, noticeKindSchema } from '@menkou/contract';
import { useEffect } from 'react';
import { useStores } from '../providers/contexts';
import { useMember } from './useIdentity';

/** Keeps the offline lists current while the app is open, so they can be read without ever having been opened. */
export function useOfflineCopies(): void {
  const stores = useStores();
  const hasHome = useMember().home !== null;
  useEffect(() => {
    const resources = [
      ...noticeKindSchema.options.map(kind => stores.notices.list({ kind })),
      ...messageKindSchema.options.map(kind => stores.inbox.messages({ kind })),
      stores.votes.list({}),
      stores.bills.ownBills({}),
      stores.schedules.list({}),
      stores.doors.stations({}),
    ];
    const releases = hasHome ? resources.map(resource => resource.retain()) : [];
    return () => releases.forEach(release => release());
  }, [stores, hasHome]);
}
