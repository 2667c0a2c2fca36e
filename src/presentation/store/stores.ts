import type { Session } from '../../runtime/session';
import { createAccountStore } from './account.store';
import { createDoorsStore } from './doors.store';
import { createHouseholdsStore } from './households.store';
import { createInboxStore } from './inbox.store';
import { createIntercomStore } from './intercom.store';
import { createOfficeStore } from './office.store';

/** Each feature's resources (zustand stores of server data) and actions, for one session. */
export function createStores(session: Session) {
  return {
    account: createAccountStore(session),
    doors: createDoorsStore(session),
    inbox: createInboxStore(session),
    intercom: createIntercomStore(session),
    households: createHouseholdsStore(session),
    office: createOfficeStore(session),
  };
}

export type Stores = ReturnType<typeof createStores>;
