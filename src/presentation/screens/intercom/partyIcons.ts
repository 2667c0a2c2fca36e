import type { Party } from '@menkou/contract';
import type { IconName } from '../../components/Icon';

export const PARTY_ICONS: Record<Party['kind'], IconName> = {
  home: 'home',
  guard: 'support-agent',
  committee: 'groups',
  outside: 'public',
  test: 'notifications-active',
  station: 'doorbell',
};
