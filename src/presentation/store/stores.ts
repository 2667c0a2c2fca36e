import type { Session } from '../../runtime/session';
import { createAccountStore } from './account.store';
import { createAttachmentsStore } from './attachments.store';
import { createBillsStore } from './bills.store';
import { createDeskStore } from './desk.store';
import { createDoorsStore } from './doors.store';
import { createGasStore } from './gas.store';
import { createHouseholdsStore } from './households.store';
import { createInboxStore } from './inbox.store';
import { createIntercomStore } from './intercom.store';
import { createIssuesStore } from './issues.store';
import { createNearbyStore } from './nearby.store';
import { createNoticesStore } from './notices.store';
import { createOfficeStore } from './office.store';
import { createOverviewStore } from './overview.store';
import { createPhoneStore } from './phone.store';
import { createSchedulesStore } from './schedules.store';
import { createTreasuryStore } from './treasury.store';
import { createVotesStore } from './votes.store';

/** Each feature's resources (zustand stores of server data) and actions, for one session. */
export function createStores(session: Session) {
  return {
    account: createAccountStore(session),
    doors: createDoorsStore(session),
    inbox: createInboxStore(session),
    intercom: createIntercomStore(session),
    households: createHouseholdsStore(session),
    office: createOfficeStore(session),
    attachments: createAttachmentsStore(session),
    notices: createNoticesStore(session),
    schedules: createSchedulesStore(session),
    desk: createDeskStore(session),
    overview: createOverviewStore(session),
    votes: createVotesStore(session),
    gas: createGasStore(session),
    issues: createIssuesStore(session),
    bills: createBillsStore(session),
    treasury: createTreasuryStore(session),
    phone: createPhoneStore(session),
    nearby: createNearbyStore(session),
  };
}

export type Stores = ReturnType<typeof createStores>;
