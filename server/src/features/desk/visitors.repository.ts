import type { LogFilter, Page, Visitor } from '@menkou/contract';
import type { MemberActor } from '../../actor';
import type { Database } from '../../db/database';
import { buildLogCondition } from '../households/logCondition';

export function insertVisitor(
  db: Database,
  visitor: Omit<Visitor, 'home'> & { communityId: string; householdId: string; localDay: string },
): void {
  db.run(
    `INSERT INTO visitors (id, community_id, household_id, name, purpose, logged_at, local_day)
     VALUES (@id, @communityId, @householdId, @name, @purpose, @loggedAt, @localDay)`,
    visitor,
  );
}

export function listVisitors(db: Database, actor: MemberActor, filter: LogFilter): Page<Visitor> {
  const { condition, parameters } = buildLogCondition('v', actor, filter);
  return db.selectPage(
    `SELECT v.seq, v.id, h.home_json AS "home:json", v.name, v.purpose, v.logged_at AS loggedAt
     FROM visitors v JOIN households h ON h.id = v.household_id
     WHERE ${condition} AND v.seq < @cursor ORDER BY v.seq DESC LIMIT @limit`,
    filter,
    parameters,
  );
}
