import * as contract from '@menkou/contract';
import type { HttpClient } from '../../data/httpClient';
import { createService } from './service';

/** One service for each feature, typed by its endpoints in the contract. */
export function createServices(client: HttpClient) {
  return {
    account: createService(client, contract.accountEndpoints),
    calls: createService(client, contract.callEndpoints),
    directory: createService(client, contract.directoryEndpoints),
    doors: createService(client, contract.doorEndpoints),
    inbox: createService(client, contract.inboxEndpoints),
    audit: createService(client, contract.auditEndpoints),
    households: createService(client, contract.householdEndpoints),
    imports: createService(client, contract.importEndpoints),
    memberships: createService(client, contract.membershipEndpoints),
    stations: createService(client, contract.stationEndpoints),
    attachments: createService(client, contract.attachmentEndpoints),
    notices: createService(client, contract.noticeEndpoints),
    schedules: createService(client, contract.scheduleEndpoints),
    desk: createService(client, contract.deskEndpoints),
    overview: createService(client, contract.overviewEndpoints),
    votes: createService(client, contract.voteEndpoints),
    gas: createService(client, contract.gasEndpoints),
    issues: createService(client, contract.issueEndpoints),
    bills: createService(client, contract.billEndpoints),
    treasury: createService(client, contract.treasuryEndpoints),
    phone: createService(client, contract.phoneEndpoints),
    nearby: createService(client, contract.nearbyEndpoints),
    fallback: createService(client, contract.fallbackEndpoints),
  };
}
