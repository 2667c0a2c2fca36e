import {
  formatHome,
  type AuditChange,
  type AuditEntry,
  type Home,
  type HomeAddress,
} from '@menkou/contract';
import { getTimestamp } from '../../clock';
import type { Context } from '../../context';
import { mapConstraintError } from '../../db/sqliteErrors';
import type { Author } from '../audit/audit.repository';
import { listChanges, recordAudit } from '../audit/audit.service';
import * as households from './households.repository';
import { getMemberRow } from './members.repository';

function recordHomeChange(
  context: Context,
  author: Author,
  action: AuditEntry['action'],
  home: Home,
  changes?: AuditChange[],
): void {
  recordAudit(context, author, action, { home, changes });
  context.connections.publish('households', { type: 'community', id: author.communityId });
}

export function addHousehold(
  context: Context,
  author: Author,
  address: HomeAddress,
): households.HouseholdRow {
  const { db, clock } = context;
  const id = mapConstraintError('UNIQUE', 'homeExists', () =>
    households.insertHousehold(db, author.communityId, address, getTimestamp(clock)),
  );
  const household = households.getHousehold(db, author.communityId, id);
  recordHomeChange(context, author, 'householdAdded', household.home);
  return household;
}

export function changeAddress(
  context: Context,
  author: Author,
  household: households.HouseholdRow,
  address: Partial<HomeAddress>,
): void {
  const home = { ...household.home, ...address };
  const changes = listChanges(
    ['home'],
    { home: formatHome(household.home, 'en') },
    { home: formatHome(home, 'en') },
  );
  if (changes.length > 0) {
    mapConstraintError('UNIQUE', 'homeExists', () => households.updateAddress(context.db, home));
    recordHomeChange(context, author, 'householdChanged', home, changes);
    context.connections.publish('session', { type: 'occupancy', id: household.occupancyId });
  }
}

export function setVoter(
  context: Context,
  author: Author,
  household: households.HouseholdRow,
  memberId: string | null,
): void {
  const subject = memberId
    ? getMemberRow(context.db, author.communityId, memberId).displayName
    : '';
  households.updateVoter(context.db, household.id, memberId);
  recordAudit(context, author, 'voterChanged', { home: household.home, subject });
  context.connections.publishToHomeAndStaff('members', household);
}

export function removeHousehold(
  context: Context,
  author: Author,
  household: households.HouseholdRow,
): void {
  mapConstraintError('FOREIGNKEY', 'homeInUse', () =>
    households.deleteHousehold(context.db, household.id),
  );
  recordHomeChange(context, author, 'householdDeleted', household.home);
}
