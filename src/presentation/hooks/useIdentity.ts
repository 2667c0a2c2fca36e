import type { Identity, Membership } from '@menkou/contract';
import { useStore } from 'zustand';
import { useSession } from '../providers/contexts';

export function useIdentity(): Identity {
  return useStore(useSession().identity);
}

export function useMember(): Membership {
  const { member } = useIdentity();
  if (!member) {
    throw new Error('useMember was called in a door panel session');
  }
  return member;
}

export function useIsAdmin(): boolean {
  return useMember().role === 'admin';
}
