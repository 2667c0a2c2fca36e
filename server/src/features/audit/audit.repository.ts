import type { AuditEntry, Page, PageInput } from '@menkou/contract';
import type { Database } from '../../db/database';
import { createId } from '../../ids';

/** Who made a change. The CLI has no member. */
export interface Author {
  communityId: string;
  memberId: string | null;
  displayName: string | null;
}

export function insertAuditEntry(
  db: Database,
  author: Author,
  entry: Omit<AuditEntry, 'id' | 'actorName'>,
): void {
  const { communityId, memberId, displayName } = author;
  db.run(
    `INSERT INTO audit_entries (id, community_id, actor_member_id, actor_name, action, subject, home, changes, at)
     VALUES (@id, @communityId, @memberId, @displayName, @action, @subject, @home, @changes, @at)`,
    { ...entry, communityId, memberId, displayName, id: createId() },
  );
}

export function listAuditEntries(
  db: Database,
  communityId: string,
  page: PageInput,
): Page<AuditEntry> {
  return db.selectPage(
    `SELECT seq, id, at, actor_name AS actorName, action, subject,
            home AS "home:json", changes AS "changes:json"
     FROM audit_entries WHERE community_id = @communityId AND seq < @cursor
     ORDER BY seq DESC LIMIT @limit`,
    page,
    { communityId },
  );
}
