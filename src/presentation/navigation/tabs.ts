import type { MemberRole } from '@menkou/contract';
import type { ParseKeys } from 'i18next';
import type { IconName } from '../components/Icon';
import type { TabRootName } from './screenParams';

export const TABS: Record<TabRootName, { icon: IconName; labelKey: ParseKeys }> = {
  Home: { icon: 'home', labelKey: 'home.title' },
  Intercom: { icon: 'phone-in-talk', labelKey: 'calls.title' },
  Inbox: { icon: 'inbox', labelKey: 'inbox.title' },
  Office: { icon: 'business-center', labelKey: 'office.title' },
  Desk: { icon: 'support-agent', labelKey: 'desk.title' },
  Log: { icon: 'history', labelKey: 'desk.log' },
  Account: { icon: 'person', labelKey: 'account.title' },
};

export const TABS_BY_ROLE: Record<MemberRole, [TabRootName, ...TabRootName[]]> = {
  resident: ['Home', 'Intercom', 'Inbox', 'Account'],
  admin: ['Home', 'Intercom', 'Inbox', 'Office', 'Account'],
  guard: ['Desk', 'Intercom', 'Log', 'Account'],
};
